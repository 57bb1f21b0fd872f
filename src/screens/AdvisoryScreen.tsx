import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AdvisoryDetail } from '../features/advisories/AdvisoryDetail';
import { LocationPrompt } from '../features/location/LocationPrompt';
import { useActivePlace } from '../store/place';
import { Page } from '../ui/Page';

type Props = StaticScreenProps<{ event: string; start: number }>;

export function AdvisoryScreen({ route }: Props): ReactElement {
  const place = useActivePlace();
  return (
    <Page testID="advisory.screen">
      {place === null ? <LocationPrompt /> : <AdvisoryDetail place={place} {...route.params} />}
    </Page>
  );
}
