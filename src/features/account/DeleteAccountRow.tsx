import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { deleteAccount } from '../../services/backend/account';
import { explain } from '../../services/backend/request';
import { asUser, forgetSession, useSession } from '../../store/session';
import { AreYouSure } from '../../ui/AreYouSure';
import { LinkRow } from '../../ui/Rows';
import { showToast } from '../../ui/Toast';
import { useSignedIn } from './useSignedIn';

export function DeleteAccountRow(): ReactElement {
  const session = useSession();
  const { run } = useSignedIn();
  // Holding the session, so that the question is never put to whoever signs in next.
  const [askedOf, setAskedOf] = useState<typeof session>(null);
  const deletion = useMutation({
    mutationFn: () => asUser(deleteAccount),
    onSuccess: () => {
      showToast(t('account.deleted'));
      return forgetSession();
    },
  });
  const ask = (): void => {
    deletion.reset();
    setAskedOf(session);
  };
  return (
    <>
      <LinkRow
        icon="account-remove-outline"
        label={t('account.delete')}
        hint={t(session ? 'account.deleteHint' : 'account.deleteSignIn')}
        onPress={() => run(ask)}
        testID="account.delete"
      />
      {session && askedOf === session && (
        <AreYouSure
          title={t('account.deleteTitle')}
          body={t('account.deleteBody', { email: session.email })}
          confirmLabel={t('account.delete')}
          busy={deletion.isPending}
          error={deletion.isError ? explain(deletion.error) : undefined}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setAskedOf(null)}
        />
      )}
    </>
  );
}
