// The foot of Home: a row for each other subject. Each fails alone.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatAge, formatDistance } from '../../i18n/format';
import type { ConditionsView } from '../../store/conditions';
import { Panel } from '../../ui/Panel';
import { AdvisoriesRow } from '../advisories/AdvisoriesRow';
import { stationWindText } from '../badge/phrases';
import { isOutsideCoverage } from '../badge/summary';
import { useForecastDays } from '../forecast/WithForecast';
import { SourceNote } from '../sources/SourceStates';
import { GaugeRow, ThermometerRow } from '../water/WaterRows';
import { DetailRow, RowNote } from './DetailRow';
import { SunRow } from './SunRow';
import { TideRow } from './TideRow';

type Props = { view: ConditionsView };

function ForecastRow({ view }: Props): ReactElement {
  const navigation = useNavigation();
  const count = useForecastDays();
  const title = t('forecast.title');
  if (view.outlook.state === 'noForecast') {
    const note = <SourceNote view={view} source="forecast" title={title} loading={t('badge.checking')} />;
    return <DetailRow icon="calendar-outline" title={title} footer={note} testID="home.forecast" />;
  }
  const open = (): void => navigation.navigate('Forecast');
  return (
    <DetailRow icon="calendar-outline" title={t('forecast.days', { count })} onPress={open} testID="home.forecast" />
  );
}

function MeasuredWindRow({ view: { station } }: Props): ReactElement | null {
  const { now, units } = useLocalTime();
  if (station === null) return null;
  const { name, miles, time } = station;
  const title = t('weather.measured', { readings: stationWindText(station, units) });
  return (
    <DetailRow icon="windsock" title={title} testID="weather.measured">
      <RowNote>
        {t('weather.station', { name, distance: formatDistance(miles, units), age: formatAge(time, now) })}
      </RowNote>
    </DetailRow>
  );
}

const DeferredRows = memo(function DeferredRows({ view }: Props): ReactElement {
  return (
    <>
      <TideRow view={view} />
      <GaugeRow view={view} />
      <ThermometerRow view={view} />
      <MeasuredWindRow view={view} />
      <SunRow view={view} />
    </>
  );
});

/** `lagging` is the view as it was a moment ago. It serves the rows that say nothing of the verdict. */
export function DetailRows({ view, lagging }: Props & { lagging: ConditionsView }): ReactElement {
  return (
    <Panel style={styles.card}>
      <View style={styles.rows}>
        {!isOutsideCoverage(view.outlook) && (
          <>
            <ForecastRow view={view} />
            <AdvisoriesRow view={view} />
          </>
        )}
        <DeferredRows view={lagging} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  // Hides the first row's line.
  rows: { marginTop: -1 },
});
