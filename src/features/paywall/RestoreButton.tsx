import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { restorePurchases } from '../../store/tier';
import { ActionButton } from '../../ui/ActionButton';
import { showToast } from '../../ui/Toast';
import { ErrorMessage } from '../../ui/ErrorMessage';

export function RestoreButton(): ReactElement {
  const restoring = useMutation({
    mutationFn: restorePurchases,
    onSuccess: (isFound) => showToast(t(isFound ? 'paywall.restored' : 'paywall.nothingToRestore')),
  });
  return (
    <>
      {restoring.isError && <ErrorMessage message={t('paywall.failed')} />}
      <ActionButton
        look="outlined"
        label={t('paywall.restore')}
        busy={restoring.isPending}
        onPress={() => restoring.mutate()}
      />
    </>
  );
}
