import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatDay, formatDistance } from '../../i18n/format';
import { type Tide, TIDE_STATION_REACH_MI, tideDays } from '../../lib/tides/report';
import type { ConditionsView } from '../../store/conditions';
import { useTextScale } from '../../theme/textScale';
import { SPACE } from '../../theme/tokens';
import { EmptyView } from '../../ui/EmptyView';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { AppText } from '../../ui/AppText';
import { SourceNote } from '../sources/SourceStates';
import { isUnderBanner, StaleBanner } from '../sources/StaleBanner';
import { tideHeightText, tideText } from './wording';

// With less room than this for the words, the height moves to a line of its own.
const MIN_WORDS_WIDTH = 120;

function TideRow({ tide }: { tide: Tide }): ReactElement {
  const { timeZone, units } = useLocalTime();
  const flexBasis = MIN_WORDS_WIDTH * useTextScale().wanted;
  return (
    <View accessible style={styles.row} testID="tides.row">
      <View style={[styles.words, { flexBasis }]}>
        <IconLine icon={tide.type === 'H' ? 'arrow-up' : 'arrow-down'} kind="strong" text={tideText(tide, timeZone)} />
      </View>
      <AppText kind="value">{tideHeightText(tide, units)}</AppText>
    </View>
  );
}

function Tides({ view }: { view: ConditionsView }): ReactElement {
  const { now, timeZone, units, isPhoneTimeZone } = useLocalTime();
  const { place, sources } = view;
  const status = sources.tides;
  const note = <SourceNote view={view} source="tides" title={t('tides.title')} loading={t('tides.loading')} />;
  if (!('value' in status)) return <Panel title={t('tides.title')}>{note}</Panel>;
  const { station } = status.value;
  if (station === null) {
    const distance = formatDistance(TIDE_STATION_REACH_MI, units);
    return <EmptyView icon="waves" title={t('tides.none')} body={t('tides.noneBody', { distance })} />;
  }
  const distance = formatDistance(station.miles, units);
  return (
    <>
      <Panel tone="neutral" title={t('tides.station')} testID="tides.station">
        <AppText kind="heading">{station.name}</AppText>
        <AppText>
          {place.name === undefined ? t('tides.away', { distance }) : t('tides.from', { distance, place: place.name })}
        </AppText>
        {isPhoneTimeZone && <AppText kind="caption">{t('time.phoneTimeZone')}</AppText>}
        {note}
      </Panel>
      {tideDays(status.value, now, timeZone).map(({ start, tides, isWhole }) => (
        <Panel key={start} title={formatDay(start, now, timeZone)} testID="tides.day">
          {tides.map((tide) => (
            <TideRow key={tide.time} tide={tide} />
          ))}
          {(!isWhole || tides.length === 0) && (
            <AppText muted>{t(isWhole ? 'tides.emptyDay' : 'tides.partDay')}</AppText>
          )}
        </Panel>
      ))}
      <AppText kind="caption" muted>
        {t('tides.datum')}
      </AppText>
    </>
  );
}

export function TideTable({ view }: { view: ConditionsView }): ReactElement {
  // A saved place may have no tides, and must still be named.
  const [saved] = [view.sources.tides, view.sources.forecast].filter((status) => status.state === 'saved');
  return (
    <>
      {saved && isUnderBanner(view, saved) && <StaleBanner view={view} saved={saved} />}
      <Tides view={view} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  words: { flexGrow: 1, maxWidth: '100%' },
});
