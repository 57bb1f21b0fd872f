import type { ReactElement } from 'react';

import { AdBanner } from '../features/ads/AdBanner';
import { ConditionCards } from '../features/home/ConditionCards';
import { LocationPrompt } from '../features/location/LocationPrompt';
import { PlaceChip } from '../features/search/PlaceChip';
import { useRefresh } from '../hooks/useRefresh';
import { t } from '../i18n';
import { useActivePlace } from '../store/place';
import { IconButton } from '../ui/IconButton';
import { Page } from '../ui/Page';

export function HomeScreen(): ReactElement {
  const place = useActivePlace();
  const { isBusy, isPulled, press, pull } = useRefresh();
  return (
    <Page
      title={t('home.title')}
      action={
        <IconButton icon="refresh" label={t('home.refresh')} busy={isBusy} onPress={press} testID="home.refresh" />
      }
      pull={{ refreshing: isPulled, onRefresh: pull }}
      footer={<AdBanner />}
      testID="home.screen"
    >
      <PlaceChip />
      {place === null ? <LocationPrompt /> : <ConditionCards place={place} />}
    </Page>
  );
}
