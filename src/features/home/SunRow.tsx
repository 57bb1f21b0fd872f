import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClock, formatDuration, formatRange } from '../../i18n/format';
import { daylightLeftMs, goldenHours, sunOn } from '../../lib/sun/daylight';
import { localDay } from '../../lib/time/timeZone';
import type { ConditionsView } from '../../store/conditions';
import { AppText } from '../../ui/AppText';
import { DetailRow, RowNote } from './DetailRow';

export function SunRow({ view: { place } }: { view: ConditionsView }): ReactElement {
  const { now, timeZone, isPhoneTimeZone } = useLocalTime();
  const sun = sunOn(localDay(now, timeZone), place.point);
  const times = (['sunrise', 'sunset'] as const).flatMap((name) => {
    const instant = sun[name];
    return instant === null ? [] : t(`sun.${name}`, { time: formatClock(instant, timeZone) });
  });
  const golden = Object.values(goldenHours(sun)).flatMap((span) => (span ? formatRange(span, timeZone) : []));
  const leftMs = daylightLeftMs(sun, now);
  const left = leftMs === null ? t('sun.allDay') : formatDuration(leftMs);
  const title = times.join(' · ') || t(sun.daylight === null ? 'sun.polarNight' : 'sun.polarDay');
  return (
    <DetailRow icon="weather-sunset" title={title} testID="sun.card">
      <AppText testID="sun.left">{t(now < (sun.sunrise ?? 0) ? 'sun.untilSunset' : 'sun.left', { left })}</AppText>
      {golden.length > 0 && (
        <RowNote testID="sun.golden">{t('sun.golden', { spans: golden.join(t('sun.and')) })}</RowNote>
      )}
      {isPhoneTimeZone && <RowNote>{t('time.phoneTimeZone')}</RowNote>}
    </DetailRow>
  );
}
