import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { unbroken } from '../../i18n/format';
import type { ConditionsView } from '../../store/conditions';
import { AppText } from '../../ui/AppText';
import { DetailRow, RowNote } from './DetailRow';
import { hasNote, SourceNote } from '../sources/SourceStates';
import { gaugeText, readingTexts } from '../water/wording';

type Props = { view: ConditionsView };

/** Nothing where no gauge reports. One retry serves the readings and the river. */
export function GaugeRow({ view }: Props): ReactElement | null {
  const local = useLocalTime();
  const { gauge, sources } = view;
  const source = (['water', 'river'] as const).find((each) => hasNote(view, each));
  if (gauge === null && source === undefined) return null;
  const title = t('water.title');
  const footer = source && (
    <SourceNote view={view} source={source} title={title} loading={t(`water.loading.${source}`)} />
  );
  return (
    <DetailRow icon="gauge" title={title} footer={footer} testID="water.card">
      {gauge && (
        <>
          <AppText testID="water.readings">{unbroken(readingTexts(gauge, local.units).join(' · '))}</AppText>
          <RowNote testID="water.gauge">{gaugeText(gauge, local)}</RowNote>
        </>
      )}
      {source === 'river' && sources.river.state !== 'loading' && (
        <AppText kind="captionStrong">{t('water.noWeek')}</AppText>
      )}
    </DetailRow>
  );
}

/** Only for its retry: the water's box has the figure. */
export function ThermometerRow({ view }: Props): ReactElement | null {
  if (!hasNote(view, 'thermometer') || view.sources.thermometer.state === 'loading') return null;
  const title = t('unchecked.subject.thermometer');
  const footer = <SourceNote view={view} source="thermometer" title={title} loading={t('common.loading')} />;
  return <DetailRow icon="thermometer-water" title={title} footer={footer} testID="thermometer.card" />;
}
