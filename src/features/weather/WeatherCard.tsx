import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatAge, formatDistance, formatWind } from '../../i18n/format';
import type { Outlook } from '../../lib/badge/outlook';
import type { StationWind } from '../../lib/weather/model';
import { conditions } from '../../store/conditions';
import { LinkPanel } from '../../ui/LinkPanel';
import { Panel } from '../../ui/Panel';
import { Readings } from '../../ui/Readings';
import { Spinner } from '../../ui/Spinner';
import { Unavailable } from '../../ui/Trouble';
import { Words } from '../../ui/Words';
import { compassPoint, skyText, temperatureTile, tile, windTile } from './tiles';

function MeasuredWind({ name, miles, measuredAt, windMph, gustMph }: StationWind): ReactElement {
  const { now, units } = useLocalTime();
  const readings = [
    windMph !== null && t('weather.measuredWind', { value: formatWind(windMph, units) }),
    gustMph !== null && t('weather.measuredGust', { value: formatWind(gustMph, units) }),
  ];
  return (
    <View testID="weather.measured">
      <Words kind="strong">{t('weather.measured', { readings: readings.filter(Boolean).join(', ') })}</Words>
      <Words kind="caption" muted>
        {t('weather.station', { name, distance: formatDistance(miles, units), age: formatAge(measuredAt, now) })}
      </Words>
    </View>
  );
}

type Props = { outlook: Outlook };

export function WeatherCard({ outlook }: Props): ReactElement {
  const navigation = useNavigation();
  const { units } = useLocalTime();
  const title = t('weather.title');
  const readings = outlook.state === 'judged' ? outlook.today.hours[0]?.readings : undefined;
  if (outlook.state !== 'judged' || readings === undefined) {
    return (
      <Panel title={title} testID="weather.card">
        {outlook.state === 'checking' ? (
          <Spinner />
        ) : (
          <Unavailable source={title} onRetry={() => void conditions.retry('forecast')} testID="weather.retry" />
        )}
      </Panel>
    );
  }
  const { windMph, gustMph, windFromDeg, tempF, skyPct, precipPct, uv } = readings;
  const { station } = outlook.evidence;
  return (
    <LinkPanel
      title={title}
      leadsTo={t('forecast.title')}
      onPress={() => navigation.navigate('Forecast')}
      testID="weather.card"
    >
      <Readings
        readings={[
          windTile('wind', windMph, units),
          windTile('gust', gustMph, units),
          tile('direction', windFromDeg === null ? null : compassPoint(windFromDeg)),
          temperatureTile('air', tempF, units),
          tile('precipitation', precipPct, '%'),
          tile('uv', uv, t('weather.estimate')),
        ]}
      />
      <Words testID="weather.sky">
        {t('weather.skyIs', { sky: skyPct === null ? t('common.missing') : skyText(skyPct) })}
      </Words>
      {station && <MeasuredWind {...station} />}
    </LinkPanel>
  );
}
