import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { showLatestHazard } from '../../hooks/useHazard';
import { t } from '../../i18n';
import { confirmHazard } from '../../services/backend/posts';
import { explain, failedWith } from '../../services/backend/request';
import { asUser } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { showToast } from '../../ui/Toast';
import { Trouble } from '../../ui/Trouble';
import { useSignedIn } from '../account/useSignedIn';

type Props = { id: string };

export function ConfirmButton({ id }: Props): ReactElement {
  const { run } = useSignedIn();
  const confirming = useMutation({
    mutationFn: () => asUser((token) => confirmHazard(token, id)),
    onSuccess: ({ hazard, counted }) => {
      showLatestHazard(hazard);
      showToast(t(counted ? 'hazards.confirmCounted' : 'hazards.confirmRepeated'));
    },
  });
  return (
    <>
      {confirming.isError && !failedWith(confirming.error, 'signed_out') && (
        <Trouble message={explain(confirming.error)} />
      )}
      <ActionButton label={t('hazards.confirm')} busy={confirming.isPending} onPress={() => run(confirming.mutate)} />
    </>
  );
}
