import type { ReactElement } from 'react';

import { SafetyStatement } from '../features/safety/SafetyStatement';
import { t } from '../i18n';
import { Page } from '../ui/Page';
import { Panel } from '../ui/Panel';

export function SafetyScreen(): ReactElement {
  return (
    <Page testID="safety.screen">
      <Panel title={t('safety.title')}>
        <SafetyStatement />
      </Panel>
    </Page>
  );
}
