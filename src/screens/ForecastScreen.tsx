import type { ReactElement } from 'react';

import { LocationPrompt } from '../features/location/LocationPrompt';
import { LockedDaysRow } from '../features/paywall/PaywallRows';
import { PlaceName } from '../features/search/PlaceName';
import { DayList } from '../features/weather/DayList';
import { t } from '../i18n';
import { useActivePlace } from '../store/place';
import { useIsSubscriber } from '../store/tier';
import { Page } from '../ui/Page';
import { Words } from '../ui/Words';

const FREE_DAYS = 3;
const SUBSCRIBER_DAYS = 7;

export function ForecastScreen(): ReactElement {
  const place = useActivePlace();
  const isSubscriber = useIsSubscriber();
  const days = isSubscriber ? SUBSCRIBER_DAYS : FREE_DAYS;
  return (
    <Page testID="forecast.screen">
      <PlaceName />
      {place === null ? <LocationPrompt /> : <DayList place={place} days={days} />}
      {!isSubscriber && <LockedDaysRow />}
      <Words kind="caption" muted>
        {t('forecast.note')}
      </Words>
    </Page>
  );
}
