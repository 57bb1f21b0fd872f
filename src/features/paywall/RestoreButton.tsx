import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { restorePurchases } from '../../store/tier';
import { ActionButton } from '../../ui/ActionButton';
import { showToast } from '../../ui/Toast';
import { Trouble } from '../../ui/Trouble';

export function RestoreButton(): ReactElement {
  const restoring = useMutation({
    mutationFn: restorePurchases,
    onSuccess: (isFound) => showToast(t(isFound ? 'paywall.restored' : 'paywall.nothingToRestore')),
  });
  return (
    <>
      {restoring.isError && <Trouble message={t('paywall.failed')} />}
      <ActionButton
        look="outlined"
        label={t('paywall.restore')}
        busy={restoring.isPending}
        onPress={() => restoring.mutate()}
      />
    </>
  );
}
