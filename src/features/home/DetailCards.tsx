import { memo, type ReactElement } from 'react';

import { useIsOffline } from '../../hooks/useSavedSource';
import { t } from '../../i18n';
import type { Outlook } from '../../lib/badge/outlook';
import type { Slot } from '../../lib/loading/slot';
import type { Place } from '../../store/place';
import { IconLine } from '../../ui/IconLine';
import { AdvisoryChips } from '../advisories/AdvisoryChips';
import { HourStrip } from '../badge/HourStrip';
import { isOutsideCoverage } from '../badge/summary';
import { SourceDownNote } from '../saved/SourceDownNote';
import { SunCard } from '../sun/SunCard';
import { TideCard } from '../tides/TideCard';
import { WaterCard } from '../water/WaterCard';
import { WeatherCard } from '../weather/WeatherCard';

/** All from one moment, so that a finished check never shows beside an older, empty list. */
export type Details = { place: Place; outlook: Outlook; advisories: Slot<unknown> };

/** Everything under the badge. */
export const DetailCards = memo(function DetailCards({ place, outlook, advisories }: Details): ReactElement {
  const isOffline = useIsOffline();
  const isCovered = !isOutsideCoverage(outlook);
  return (
    <>
      {outlook.state === 'judged' && !outlook.isEarly && <HourStrip judged={outlook} />}
      <IconLine icon="radio-tower" kind="caption" text={t('home.verify')} testID="home.verify" />
      {isCovered && <AdvisoryChips notices={outlook.notices} check={advisories} isOffline={isOffline} />}
      {isCovered && <WeatherCard outlook={outlook} />}
      <SourceDownNote source="tides" />
      <TideCard place={place} />
      <SourceDownNote source="water" />
      <WaterCard place={place} />
      <SunCard point={place.point} />
    </>
  );
});
