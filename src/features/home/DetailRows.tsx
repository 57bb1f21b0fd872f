// The foot of Home: a row for each other subject. Each fails alone.
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatAge, formatDistance } from '../../i18n/format';
import type { ConditionsView } from '../../store/conditions';
import { Panel } from '../../ui/Panel';
import { stationWindText } from '../badge/phrases';
import { isOutsideCoverage } from '../badge/summary';
import { useForecastDays } from '../forecast/WithForecast';
import { hasNote, SourceNote } from '../sources/SourceStates';
import { AdvisoriesRow } from './AdvisoriesRow';
import { DetailRow, RowNote } from './DetailRow';
import { SunRow } from './SunRow';
import { TideRow } from './TideRow';
import { GaugeRow, ThermometerRow } from './WaterRows';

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

/** Nothing where no station reports. */
function MeasuredWindRow({ view }: Props): ReactElement | null {
  const { now, units } = useLocalTime();
  const { station, sources, outlook } = view;
  const subject = t('unchecked.subject.station');
  // With no forecast the stations are not found either, and the badge's own retry asks for both.
  const hasFailed = outlook.state === 'judged' && hasNote(view, 'station') && sources.station.state !== 'loading';
  if (station === null && !hasFailed) return null;
  const title = station ? t('weather.measured', { readings: stationWindText(station, units) }) : subject;
  const footer = hasFailed && <SourceNote view={view} source="station" title={subject} loading={t('common.loading')} />;
  return (
    <DetailRow icon="windsock" title={title} footer={footer} testID="weather.measured">
      {station && (
        <RowNote>
          {t('weather.station', {
            name: station.name,
            distance: formatDistance(station.miles, units),
            age: formatAge(station.time, now),
          })}
        </RowNote>
      )}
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
