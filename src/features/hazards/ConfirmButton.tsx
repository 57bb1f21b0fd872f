import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { reloadPost, showLatestPost } from '../../hooks/usePosts';
import { useSignInGate } from '../../hooks/useSignInGate';
import { t } from '../../i18n';
import { confirmHazard } from '../../services/backend/posts';
import { explain, failedWith } from '../../services/backend/request';
import { asUser } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { showToast } from '../../ui/Toast';
import { ErrorMessage } from '../../ui/ErrorMessage';

type Props = { id: string };

export function ConfirmButton({ id }: Props): ReactElement {
  const { run } = useSignInGate();
  const confirming = useMutation({
    mutationFn: () => asUser((token) => confirmHazard(token, id)),
    onSuccess: async ({ hazard, counted }) => {
      await showLatestPost(hazard);
      showToast(t(counted ? 'hazards.confirmCounted' : 'hazards.confirmRepeated'));
    },
    // It may be gone, or have been confirmed though the reply was lost.
    onError: () => reloadPost(id),
  });
  return (
    <>
      {confirming.isError && !failedWith(confirming.error, 'signed_out') && (
        <ErrorMessage message={explain(confirming.error)} />
      )}
      <ActionButton label={t('hazards.confirm')} busy={confirming.isPending} onPress={() => run(confirming.mutate)} />
    </>
  );
}
