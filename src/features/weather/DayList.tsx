import type { ReactElement } from 'react';

import { useOutlook } from '../../hooks/useOutlook';
import { t } from '../../i18n';
import { useNow } from '../../store/clock';
import { conditions } from '../../store/conditions';
import type { Place } from '../../store/place';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { Unavailable } from '../../ui/Trouble';
import { Words } from '../../ui/Words';
import { NoConnection } from '../badge/NoConnection';
import { causeText, levelWord } from '../badge/phrases';
import { StaleBanner } from '../saved/StaleBanner';
import { DayRow } from './DayRow';

type Props = { place: Place; days: number };

export function DayList({ place, days }: Props): ReactElement {
  const outlook = useOutlook(place);
  const now = useNow();
  if (outlook.state === 'offline') return <NoConnection testID="forecast.offline" />;
  if (outlook.state === 'checking') return <Spinner label={t('badge.checking')} />;
  if (outlook.state === 'noForecast') {
    return (
      <Panel title={levelWord(null)}>
        <Words>{causeText(outlook, now)}</Words>
        <Unavailable
          source={t('forecast.title')}
          onRetry={() => void conditions.retry('forecast')}
          testID="forecast.retry"
        />
      </Panel>
    );
  }
  return (
    <>
      <StaleBanner source="forecast" />
      {Array.from({ length: days }, (_, daysAhead) => (
        <DayRow key={daysAhead} judged={outlook} daysAhead={daysAhead} />
      ))}
    </>
  );
}
