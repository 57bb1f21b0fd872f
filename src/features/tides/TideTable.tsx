import type { ReactElement } from 'react';

import { useLocalTime } from '../../hooks/useLocalTime';
import { useOutlook } from '../../hooks/useOutlook';
import { useIsOffline } from '../../hooks/useSavedSource';
import { useTides } from '../../hooks/useTides';
import { t } from '../../i18n';
import { formatDay, formatDistance } from '../../i18n/format';
import { TIDE_STATION_REACH_MI, tideDays } from '../../lib/tides/report';
import type { Place } from '../../store/place';
import { Blank } from '../../ui/Blank';
import { Panel } from '../../ui/Panel';
import { Words } from '../../ui/Words';
import { NoConnection } from '../badge/NoConnection';
import { WaitingCard } from '../home/WaitingCard';
import { SourceDownNote } from '../saved/SourceDownNote';
import { StaleBanner } from '../saved/StaleBanner';
import { TideRow } from './TideRow';
import { tideText } from './wording';

type Props = { place: Place };

export function TideTable({ place }: Props): ReactElement {
  const outlook = useOutlook(place);
  const isOffline = useIsOffline();
  const shown = useTides(place);
  const { now, zone, units, isPhoneZone } = useLocalTime();
  if (outlook.state === 'offline') return <NoConnection testID="tides.offline" />;
  if (shown.state !== 'ready') return <WaitingCard source="tides" state={shown.state} />;
  const { station } = shown.value;
  if (station === null) {
    const distance = formatDistance(TIDE_STATION_REACH_MI, units);
    return <Blank icon="waves" title={t('tides.none')} body={t('tides.noneBody', { distance })} />;
  }
  const distance = formatDistance(station.miles, units);
  return (
    <>
      {isOffline ? <StaleBanner source="tides" /> : <SourceDownNote source="tides" />}
      <Panel tone="neutral" title={t('tides.station')} testID="tides.station">
        <Words kind="heading">{station.name}</Words>
        <Words>
          {place.name === undefined ? t('tides.away', { distance }) : t('tides.from', { distance, place: place.name })}
        </Words>
        {isPhoneZone && <Words kind="caption">{t('time.phoneZone')}</Words>}
      </Panel>
      {tideDays(shown.value, now, zone).map(({ start, tides, isWhole }) => (
        <Panel key={start} title={formatDay(start, now, zone)} testID="tides.day">
          {tides.map((tide) => (
            <TideRow key={tide.time} tide={tide} text={tideText(tide, zone)} />
          ))}
          {(!isWhole || tides.length === 0) && <Words muted>{t(isWhole ? 'tides.emptyDay' : 'tides.partDay')}</Words>}
        </Panel>
      ))}
      <Words kind="caption" muted>
        {t('tides.datum')}
      </Words>
    </>
  );
}
