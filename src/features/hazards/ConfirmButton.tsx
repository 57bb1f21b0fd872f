import type { Hazard } from '@paddling/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { confirmHazard } from '../../services/backend/posts';
import { explain, failedWith } from '../../services/backend/request';
import { asUser } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { showToast } from '../../ui/Toast';
import { Trouble } from '../../ui/Trouble';
import { useSignedIn } from '../account/useSignedIn';

type Props = { id: string; onConfirmed: (hazard: Hazard) => void };

export function ConfirmButton({ id, onConfirmed }: Props): ReactElement {
  const { run } = useSignedIn();
  const confirming = useMutation({
    mutationFn: () => asUser((token) => confirmHazard(token, id)),
    onSuccess: ({ counted }) => showToast(t(counted ? 'hazards.confirmCounted' : 'hazards.confirmRepeated')),
  });
  const confirm = (): void => confirming.mutate(undefined, { onSuccess: ({ hazard }) => onConfirmed(hazard) });
  return (
    <>
      {confirming.isError && !failedWith(confirming.error, 'signed_out') && (
        <Trouble message={explain(confirming.error)} />
      )}
      <ActionButton label={t('hazards.confirm')} busy={confirming.isPending} onPress={() => run(confirm)} />
    </>
  );
}
