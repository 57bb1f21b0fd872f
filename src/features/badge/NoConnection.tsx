import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { refresh } from '../../store/conditions/refresh';
import { ActionButton } from '../../ui/ActionButton';
import { Blank } from '../../ui/Blank';
import { Panel } from '../../ui/Panel';

type Props = { testID: string };

export function NoConnection({ testID }: Props): ReactElement {
  return (
    <Panel tone="neutral" testID={testID}>
      <Blank icon="wifi-off" title={t('badge.offline')} body={t('badge.offlineBody')}>
        <ActionButton look="outlined" label={t('common.retry')} onPress={() => void refresh()} />
      </Blank>
    </Panel>
  );
}
