import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { unbroken } from '../../i18n/format';
import type { ConditionsView } from '../../store/conditions';
import { AppText } from '../../ui/AppText';
import { DetailRow, RowNote } from '../home/DetailRow';
import { SourceNote } from '../sources/SourceStates';
import { gaugeText, readingText } from './wording';

type Props = { view: ConditionsView };

/** Nothing where no gauge reports. */
export function GaugeRow({ view }: Props): ReactElement | null {
  const local = useLocalTime();
  const { gauge, sources } = view;
  if (gauge === null && 'value' in sources.water) return null;
  const title = t('water.title');
  const footer = <SourceNote view={view} source="water" title={title} loading={t('water.loading')} />;
  return (
    <DetailRow icon="gauge" title={title} footer={footer} testID="water.card">
      {gauge && (
        <>
          <AppText testID="water.readings">
            {unbroken(gauge.readings.map((each) => readingText(each, local.units)).join(' · '))}
          </AppText>
          <RowNote testID="water.gauge">{gaugeText(gauge, local)}</RowNote>
        </>
      )}
    </DetailRow>
  );
}

/** Only when its failure is why the water's temperature is unknown. */
export function ThermometerRow({ view }: Props): ReactElement | null {
  if (view.waterTemp !== null || view.sources.thermometer.state !== 'failed') return null;
  const title = t('water.thermometer');
  const footer = <SourceNote view={view} source="thermometer" title={title} loading={t('common.loading')} />;
  return <DetailRow icon="thermometer-water" title={title} footer={footer} testID="thermometer.card" />;
}
