import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { formatDistance, formatNumber } from '../../i18n/format';
import { type Hour, worstOf } from '../../lib/badge/hour';
import { type Measure, shownAmount } from '../../lib/badge/rules';
import { type Amount, temperatureIn, type UnitName, type Units } from '../../lib/units/convert';
import type { WaterTemp } from '../../lib/water/temperature';
import { useUnits } from '../../store/preferences';
import { useTextScale } from '../../theme/textScale';
import { RADIUS, SPACE, TYPE } from '../../theme/tokens';
import { useContentWidth } from '../../theme/useContentWidth';
import { usePalette } from '../../theme/usePalette';
import { Panel } from '../../ui/Panel';
import { Tappable } from '../../ui/Tappable';
import { AppText } from '../../ui/AppText';
import { compassPoint, figureText, heightText } from '../badge/phrases';
import { WindArrow } from '../forecast/HourBars';

type Props = { hour: Hour | undefined; waterTemp: WaterTemp | null; isWaterLoading: boolean };
type Reading = {
  id: 'wind' | 'air' | 'water';
  amount: Amount<UnitName | null> | null;
  /** A word to show in place of a dash when there is no amount. */
  instead?: string;
  notes: (string | false)[];
};

// NWS's own bands of sky cover.
const SKIES = [
  { upToPct: 5, name: 'clear' },
  { upToPct: 25, name: 'mostlyClear' },
  { upToPct: 50, name: 'partlyCloudy' },
  { upToPct: 87, name: 'mostlyCloudy' },
] as const;
const THREE_ACROSS_WIDTH = 260;

function skyText(skyPct: number): string {
  return t(`weather.skies.${SKIES.find(({ upToPct }) => skyPct <= upToPct)?.name ?? 'overcast'}`);
}

function readingsOf({ hour, waterTemp, isWaterLoading }: Props, units: Units): Reading[] {
  const { findings = [], windFromDeg = null, skyPct = null, waveFt = null } = hour ?? {};
  const amountOf = (measure: Measure): Reading['amount'] => {
    const worst = worstOf(findings, measure);
    return worst ? shownAmount(measure, worst.value, units) : null;
  };
  return [
    {
      id: 'wind',
      amount: amountOf('wind'),
      notes: [
        windFromDeg !== null && t('weather.from', { direction: compassPoint(windFromDeg) }),
        t('measure.gust.reason', { value: figureText(findings, 'gust', units) }),
      ],
    },
    {
      id: 'air',
      amount: amountOf('air'),
      notes: [
        skyPct === null ? t('common.missing') : skyText(skyPct),
        t('weather.uv', { value: figureText(findings, 'uv', units) }),
      ],
    },
    {
      id: 'water',
      amount: waterTemp && temperatureIn(waterTemp.tempF, units),
      instead: t(isWaterLoading ? 'weather.checking' : 'weather.unknown'),
      notes: [
        waterTemp ? t('weather.away', { distance: formatDistance(waterTemp.miles, units) }) : t('weather.mayBeCold'),
        waveFt !== null && t('weather.waves', { height: heightText(waveFt, units) }),
      ],
    },
  ];
}

/** This hour's wind, air and water, in three boxes that open Forecast. */
export const Readings = memo(function Readings(props: Props): ReactElement {
  const navigation = useNavigation();
  const { text } = usePalette();
  const units = useUnits();
  const isAcross = useContentWidth() >= THREE_ACROSS_WIDTH * useTextScale().wanted;
  const fromDeg = props.hour?.windFromDeg ?? null;
  return (
    <Tappable
      accessibilityHint={t('forecast.title')}
      onPress={() => navigation.navigate('Forecast')}
      style={[styles.boxes, isAcross && styles.across]}
      testID="weather.card"
    >
      {readingsOf(props, units).map(({ id, amount, instead, notes }) => (
        <Panel key={id} style={[styles.box, isAcross && styles.fill]} testID={`weather.${id}`}>
          <AppText kind="label" muted>
            {t(`weather.${id}`)}
          </AppText>
          <View style={styles.amount}>
            {id === 'wind' && fromDeg !== null && <WindArrow fromDeg={fromDeg} size={18} color={text} />}
            <AppText kind={!amount && instead ? 'bold' : 'value'}>
              {amount ? formatNumber(amount.value) : (instead ?? t('common.missing'))}
              {amount?.unit && <AppText kind="captionStrong" muted>{` ${t(`unit.${amount.unit}`)}`}</AppText>}
            </AppText>
          </View>
          {notes.map(
            (note) =>
              note && (
                <AppText key={note} kind="caption" muted centered>
                  {note}
                </AppText>
              ),
          )}
        </Panel>
      ))}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  boxes: { gap: SPACE.sm },
  across: { flexDirection: 'row' },
  fill: { flex: 1 },
  box: { alignItems: 'center', gap: 0, paddingVertical: SPACE.sm, paddingHorizontal: 2, borderRadius: RADIUS.control },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TYPE.value.lineHeight },
});
