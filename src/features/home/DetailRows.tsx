// The rest of Home, a row for each subject. Each fails alone.
import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatAge, formatClock, formatDistance, formatDuration, formatRange } from '../../i18n/format';
import { daylightLeftMs, goldenHours, sunOn } from '../../lib/sun/daylight';
import { nextTides } from '../../lib/tides/report';
import { localDay } from '../../lib/time/zone';
import type { ConditionsView } from '../../store/conditions';
import { SPACE } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../../ui/Icon';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import { measureText } from '../badge/phrases';
import { isOutsideCoverage, noticesOnCard } from '../badge/summary';
import { AdvisoryLink } from '../badge/SummaryLines';
import { useForecastDays } from '../forecast/WithForecast';
import { SourceNote } from '../sources/SourceStates';
import { comingTideText, stationText, tideHeightText } from '../tides/wording';
import { gaugeText, readingText } from '../water/wording';

type Props = { view: ConditionsView };

type RowProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  onPress?: () => void;
  /** Controls of its own, which go under the part that is pressed. */
  footer?: ReactNode;
  testID: string;
}>;

function Row({ icon, title, onPress, footer, testID, children }: RowProps): ReactElement {
  const { border } = usePalette();
  const content = (
    <View style={styles.fill}>
      <IconLine icon={icon} kind="strong" text={title}>
        {children}
      </IconLine>
    </View>
  );
  return (
    <View style={[styles.row, { borderColor: border }]} testID={testID}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.line}>
          {content}
          <Icon name="chevron-right" />
        </Tappable>
      ) : (
        <View accessible style={styles.line}>
          {content}
        </View>
      )}
      {footer}
    </View>
  );
}

function Note({ children, testID }: PropsWithChildren<{ testID?: string }>): ReactElement {
  return (
    <AppText kind="caption" muted testID={testID}>
      {children}
    </AppText>
  );
}

function ForecastRow({ view }: Props): ReactElement {
  const navigation = useNavigation();
  const count = useForecastDays();
  const title = t('forecast.title');
  if (view.outlook.state === 'noForecast') {
    const note = <SourceNote view={view} source="forecast" title={title} loading={t('badge.checking')} />;
    return <Row icon="calendar-outline" title={title} footer={note} testID="home.forecast" />;
  }
  const open = (): void => navigation.navigate('Forecast');
  return <Row icon="calendar-outline" title={t('forecast.days', { count })} onPress={open} testID="home.forecast" />;
}

function AdvisoriesRow({ view }: Props): ReactElement | null {
  const local = useLocalTime();
  const { outlook, sources } = view;
  const onCard = noticesOnCard(outlook, local.now);
  const others = outlook.notices.filter((notice) => !onCard.includes(notice));
  const { state } = sources.advisories;
  if (state === 'live' && others.length === 0 && onCard.length > 0) return null;
  // "None" is not said while a badge is awaited, since the list on show may be the old one.
  const isNone =
    outlook.notices.length === 0 && outlook.state !== 'checking' && (state === 'live' || state === 'saved');
  const none = t(state === 'saved' ? 'advisories.noneSaved' : 'advisories.none');
  const footer = (
    <>
      {others.map((notice) => (
        <AdvisoryLink key={`${notice.event} ${notice.start}`} notice={notice} local={local} testID="advisory.chip" />
      ))}
      <SourceNote view={view} source="advisories" title={t('advisories.title')} loading={t('advisories.checking')} />
    </>
  );
  if (state === 'saved' && sources.advisories.because === 'offline' && !isNone && others.length === 0) return null;
  const title = t(others.length > 0 ? 'advisories.later' : 'advisories.title');
  return <Row icon="bell-outline" title={isNone ? none : title} footer={footer} testID="advisories.card" />;
}

function TideRow({ view }: Props): ReactElement {
  const navigation = useNavigation();
  const local = useLocalTime();
  const status = view.sources.tides;
  const footer = <SourceNote view={view} source="tides" title={t('tides.title')} loading={t('tides.loading')} />;
  if (!('value' in status)) return <Row icon="waves" title={t('tides.title')} footer={footer} testID="tides.card" />;
  const coming = nextTides(status.value, local.now);
  const [next] = coming;
  const open = (): void => navigation.navigate('Tides');
  const withoutTides = t(status.value.station === null ? 'tides.none' : 'tides.runOut');
  return (
    <Row
      icon="waves"
      title={next ? t(`tides.to${next.type}`) : withoutTides}
      onPress={open}
      footer={footer}
      testID="tides.card"
    >
      {coming.map((tide) => (
        <AppText key={tide.type} testID="tides.row">
          {`${comingTideText(tide, local)} · ${tideHeightText(tide, local.units)}`}
        </AppText>
      ))}
      {next && <Note>{stationText(status.value, local.units)}</Note>}
      {next && local.isPhoneZone && <Note>{t('time.phoneZone')}</Note>}
    </Row>
  );
}

/** Nothing where no gauge reports. */
function GaugeRow({ view }: Props): ReactElement | null {
  const local = useLocalTime();
  const { gauge, sources } = view;
  if (gauge === null && 'value' in sources.water) return null;
  const title = t('water.title');
  const footer = <SourceNote view={view} source="water" title={title} loading={t('water.loading')} />;
  return (
    <Row icon="gauge" title={title} footer={footer} testID="water.card">
      {gauge && (
        <>
          <AppText testID="water.readings">
            {gauge.readings.map((each) => readingText(each, local.units)).join(' · ')}
          </AppText>
          <Note testID="water.gauge">{gaugeText(gauge, local)}</Note>
        </>
      )}
    </Row>
  );
}

/** Only when its failure is why the water's temperature is unknown. */
function ThermometerRow({ view }: Props): ReactElement | null {
  if (view.waterTemp !== null || view.sources.thermometer.state !== 'failed') return null;
  const title = t('water.thermometer');
  const footer = <SourceNote view={view} source="thermometer" title={title} loading={t('common.loading')} />;
  return <Row icon="thermometer-water" title={title} footer={footer} testID="thermometer.card" />;
}

function MeasuredWindRow({ view: { station } }: Props): ReactElement | null {
  const { now, units } = useLocalTime();
  if (station === null) return null;
  const { name, miles, measuredAt, windMph, gustMph } = station;
  const readings = [
    windMph !== null && t('weather.measuredWind', { value: measureText('wind', windMph, units) }),
    gustMph !== null && t('weather.measuredGust', { value: measureText('gust', gustMph, units) }),
  ];
  return (
    <Row
      icon="windsock"
      title={t('weather.measured', { readings: readings.filter(Boolean).join(', ') })}
      testID="weather.measured"
    >
      <Note>
        {t('weather.station', { name, distance: formatDistance(miles, units), age: formatAge(measuredAt, now) })}
      </Note>
    </Row>
  );
}

function SunRow({ view: { place } }: Props): ReactElement {
  const { now, zone, isPhoneZone } = useLocalTime();
  const sun = sunOn(localDay(now, zone), place.point);
  const times = (['sunrise', 'sunset'] as const).flatMap((name) => {
    const instant = sun[name];
    return instant === null ? [] : t(`sun.${name}`, { time: formatClock(instant, zone) });
  });
  const golden = Object.values(goldenHours(sun)).flatMap((span) => (span ? formatRange(span, zone) : []));
  const leftMs = daylightLeftMs(sun, now);
  const left = leftMs === null ? t('sun.allDay') : formatDuration(leftMs);
  const title = times.join(' · ') || t(sun.daylight === null ? 'sun.polarNight' : 'sun.polarDay');
  return (
    <Row icon="weather-sunset" title={title} testID="sun.card">
      <AppText testID="sun.left">{t(now < (sun.sunrise ?? 0) ? 'sun.untilSunset' : 'sun.left', { left })}</AppText>
      {golden.length > 0 && <Note testID="sun.golden">{t('sun.golden', { spans: golden.join(t('sun.and')) })}</Note>}
      {isPhoneZone && <Note>{t('time.phoneZone')}</Note>}
    </Row>
  );
}

const UnhurriedRows = memo(function UnhurriedRows({ view }: Props): ReactElement {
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
        <UnhurriedRows view={lagging} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  // Hides the first row's line.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, paddingVertical: SPACE.xs, gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  fill: { flex: 1 },
});
