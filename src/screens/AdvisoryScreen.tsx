import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AdvisoryDetail } from '../features/advisories/AdvisoryDetail';
import { WithView } from '../features/sources/SourceStates';
import { Page } from '../ui/Page';

type Props = StaticScreenProps<{ event: string; start: number; isElsewhere: boolean }>;

export function AdvisoryScreen({ route }: Props): ReactElement {
  return (
    <Page testID="advisory.screen">
      <WithView offlineTestID="advisory.offline">{(view) => <AdvisoryDetail view={view} {...route.params} />}</WithView>
    </Page>
  );
}
