import type { ReactElement } from 'react';

import { LocationPrompt } from '../features/location/LocationPrompt';
import { t } from '../i18n';
import { useActivePlace } from '../store/place';
import { Page } from '../ui/Page';

export function HomeScreen(): ReactElement {
  const place = useActivePlace();
  return (
    <Page title={t('home.title')} testID="home.screen">
      {place === null && <LocationPrompt />}
    </Page>
  );
}
