import type { ReactElement } from 'react';

import { WithView } from '../features/sources/SourceStates';
import { TideTable } from '../features/tides/TideTable';
import { Page } from '../ui/Page';

export function TidesScreen(): ReactElement {
  return (
    <Page testID="tides.screen">
      <WithView offlineTestID="tides.offline">{(view) => <TideTable view={view} />}</WithView>
    </Page>
  );
}
