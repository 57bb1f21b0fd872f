import type { ReactElement, ReactNode } from 'react';

import { t } from '../../i18n';
import type { Evidence } from '../../lib/badge/hour';
import { type ConditionsView, reloadByUser, useIsBusy } from '../../store/conditions';
import { useIsSubscriber } from '../../store/tier';
import { ActionButton } from '../../ui/ActionButton';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { AppText } from '../../ui/AppText';
import { failureText, levelWord } from '../badge/phrases';
import { canRetry } from '../badge/summary';
import { PlaceName, SourceNote, WithView } from '../sources/SourceStates';
import { StaleBanner } from '../sources/StaleBanner';

type Props = { children: (evidence: Evidence, view: ConditionsView) => ReactNode };

const FREE_DAYS = 3;
const SUBSCRIBER_DAYS = 7;

export function useForecastDays(): number {
  return useIsSubscriber() ? SUBSCRIBER_DAYS : FREE_DAYS;
}

function Forecast({ view, children }: Props & { view: ConditionsView }): ReactElement {
  const { outlook, now } = view;
  const isBusy = useIsBusy();
  if (outlook.state === 'noForecast') {
    return (
      <Panel title={levelWord(null)}>
        <AppText>{failureText(outlook.failure, now)}</AppText>
        <SourceNote view={view} source="forecast" title={t('forecast.title')} loading={t('badge.checking')} />
      </Panel>
    );
  }
  // Today can be Red before every check is in, but no other day's color is known yet.
  if (outlook.state !== 'judged' || outlook.today.gaps.includes('checking'))
    return <Spinner label={t('badge.checking')} />;
  return (
    <>
      {outlook.saved && <StaleBanner view={view} saved={outlook.saved} />}
      {children(outlook.evidence, view)}
      {canRetry(outlook) && (
        <ActionButton
          look="outlined"
          label={t('common.retry')}
          busy={isBusy}
          disabled={false}
          onPress={reloadByUser}
          testID="forecast.retry"
        />
      )}
    </>
  );
}

/** Gives its children what the days are judged on, and shows every other state itself. */
export function WithForecast({ children }: Props): ReactElement {
  return (
    <WithView offlineTestID="forecast.offline">
      {(view) => (
        <>
          <PlaceName view={view} />
          <Forecast view={view}>{children}</Forecast>
        </>
      )}
    </WithView>
  );
}
