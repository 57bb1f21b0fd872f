import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { useShown } from '../../hooks/useShown';
import { t } from '../../i18n';
import { nearestGauge } from '../../lib/water/report';
import type { Place } from '../../store/place';
import { Panel } from '../../ui/Panel';
import { Readings } from '../../ui/Readings';
import { Words } from '../../ui/Words';
import { WaitingCard } from '../home/WaitingCard';
import { gaugeText, readingWords } from './wording';

type Props = { place: Place };

/** Nothing where no gauge reports. */
export function WaterCard({ place }: Props): ReactElement | null {
  const shown = useShown(place, (state) => state.water);
  const local = useLocalTime();
  if (shown.state !== 'ready') return <WaitingCard source="water" state={shown.state} />;
  const gauge = nearestGauge(shown.value, local.now);
  if (gauge === null) return null;
  return (
    <Panel title={t('water.title')} testID="water.card">
      <Readings
        readings={gauge.readings.map((reading) => ({
          ...readingWords(reading, local.units),
          testID: `water.${reading.parameter}`,
        }))}
      />
      <Words kind="caption" muted testID="water.gauge">
        {gaugeText(gauge, local)}
      </Words>
    </Panel>
  );
}
