import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { t } from '../../i18n';
import { formatClock, formatDuration } from '../../i18n/format';
import type { Point } from '../../lib/geo/point';
import { daylightLeftMs, goldenHours, sunOn } from '../../lib/sun/daylight';
import { localDay } from '../../lib/time/zone';
import { IconLine } from '../../ui/IconLine';
import { Panel } from '../../ui/Panel';
import { type Reading, Readings } from '../../ui/Readings';
import { Words } from '../../ui/Words';

type Props = { point: Point };

export function SunCard({ point }: Props): ReactElement {
  const { now, zone, isPhoneZone } = useLocalTime();
  const sun = sunOn(localDay(now, zone), point);
  const leftMs = daylightLeftMs(sun, now);
  const golden = Object.values(goldenHours(sun)).flatMap((span) =>
    span ? t('sun.span', { start: formatClock(span.start, zone), end: formatClock(span.end, zone) }) : [],
  );
  const clockTile = (name: 'sunrise' | 'sunset'): Reading => {
    const instant = sun[name];
    const [value = null, unit] = instant === null ? [] : formatClock(instant, zone).split(' ');
    return { label: t(`sun.${name}`), value, unit, testID: `sun.${name}` };
  };
  const left = leftMs === null ? t('sun.allDay') : formatDuration(leftMs);
  return (
    <Panel title={t('sun.title')} testID="sun.card">
      {golden.length === 0 ? (
        <Words kind="strong">{t(sun.daylight === null ? 'sun.polarNight' : 'sun.polarDay')}</Words>
      ) : (
        <>
          <Readings readings={[clockTile('sunrise'), clockTile('sunset')]} />
          <IconLine
            icon="weather-sunset"
            text={t('sun.golden', { spans: golden.join(t('sun.and')) })}
            testID="sun.golden"
          />
        </>
      )}
      <IconLine icon="timer-sand" text={t('sun.left', { left })} testID="sun.left" />
      {isPhoneZone && (
        <Words kind="caption" muted>
          {t('time.phoneZone')}
        </Words>
      )}
    </Panel>
  );
}
