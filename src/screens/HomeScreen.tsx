import { type ReactElement, useState } from 'react';

import { AdBanner } from '../features/ads/AdBanner';
import { placeLabel } from '../features/badge/phrases';
import { HomeCards } from '../features/home/HomeCards';
import { PlaceChip } from '../features/search/PlaceChip';
import { WithView } from '../features/sources/SourceStates';
import { useLocalTime } from '../hooks/useLocalTime';
import { t } from '../i18n';
import { formatClockAndDay, unbroken } from '../i18n/format';
import { sunOn } from '../lib/sun/daylight';
import { localDay } from '../lib/time/timeZone';
import { conditions, type ConditionsView, reloadByUser, useIsBusy, useView } from '../store/conditions';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';

function subtitleOf(view: ConditionsView | null): string {
  if (view === null || view.outlook.state === 'offline') return '';
  const { outlook, place, site, now } = view;
  const checked =
    outlook.state === 'judged' &&
    t('badge.checked', { time: unbroken(formatClockAndDay(outlook.checkedAt, now, outlook.evidence.timeZone)) });
  return [placeLabel(place.name, site), checked].filter(Boolean).join(' · ');
}

function RefreshButton(): ReactElement {
  const isBusy = useIsBusy();
  return (
    <IconButton icon="refresh" label={t('home.refresh')} busy={isBusy} onPress={reloadByUser} testID="home.refresh" />
  );
}

export function HomeScreen(): ReactElement {
  const view = useView();
  const { now, timeZone } = useLocalTime();
  const sunset = view && sunOn(localDay(now, timeZone), view.place.point).sunset;
  // The pull's own spinner moves the page, so a timed reload must not raise it.
  const [isPulled, setPulled] = useState(false);
  const onPull = (): void => {
    setPulled(true);
    void conditions.reload(true).finally(() => setPulled(false));
  };
  return (
    <Page
      title={t(sunset !== null && now >= sunset ? 'home.tonight' : 'home.title')}
      caption={subtitleOf(view)}
      action={<RefreshButton />}
      pull={{ refreshing: isPulled, onRefresh: onPull }}
      footer={<AdBanner />}
      isDense
      testID="home.screen"
    >
      <PlaceChip />
      <WithView offlineTestID="badge.card">{(shown) => <HomeCards view={shown} />}</WithView>
    </Page>
  );
}
