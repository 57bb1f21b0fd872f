import type { ReactElement } from 'react';

import { useOutlook } from '../../hooks/useOutlook';
import { useIsOffline } from '../../hooks/useSavedSource';
import { t } from '../../i18n';
import type { Place } from '../../store/place';
import { IconLine } from '../../ui/IconLine';
import { AdvisoryChips } from '../advisories/AdvisoryChips';
import { BadgeCard } from '../badge/BadgeCard';
import { HourStrip } from '../badge/HourStrip';
import { NoConnection } from '../badge/NoConnection';
import { SourceDownNote } from '../saved/SourceDownNote';
import { StaleBanner } from '../saved/StaleBanner';
import { SunCard } from '../sun/SunCard';
import { TideCard } from '../tides/TideCard';
import { WaterCard } from '../water/WaterCard';
import { WeatherCard } from '../weather/WeatherCard';

type Props = { place: Place };

export function ConditionCards({ place }: Props): ReactElement {
  const outlook = useOutlook(place);
  const isOffline = useIsOffline();
  if (outlook.state === 'offline') return <NoConnection testID="badge.card" />;
  const judged = outlook.state === 'judged' ? outlook : null;
  const isCovered = !(outlook.state === 'noForecast' && outlook.cause === 'outsideCoverage');
  return (
    <>
      <StaleBanner source="forecast" />
      <BadgeCard outlook={outlook} placeName={place.name} />
      {judged && !judged.isEarly && <HourStrip judged={judged} />}
      <IconLine icon="radio-tower" kind="caption" text={t('home.verify')} testID="home.verify" />
      {isCovered && <AdvisoryChips notices={outlook.notices} isOffline={isOffline} />}
      {isCovered && <WeatherCard outlook={outlook} />}
      <SourceDownNote source="tides" />
      <TideCard place={place} />
      <SourceDownNote source="water" />
      <WaterCard place={place} />
      <SunCard point={place.point} />
    </>
  );
}
