import type { Session } from '@paddling/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useSignInGate } from '../../hooks/useSignInGate';
import { t } from '../../i18n';
import { closeSession, deleteAccount } from '../../services/backend/account';
import { explain, failedWith } from '../../services/backend/request';
import { asUser, forgetSession, useSession, useSessionStore } from '../../store/session';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { LinkRow } from '../../ui/Rows';
import { showToast } from '../../ui/Toast';

export function AccountRow(): ReactElement {
  const session = useSession();
  const { open } = useSignInGate();
  return (
    <LinkRow
      icon="account-outline"
      label={t(session ? 'account.contributions' : 'account.signIn')}
      hint={t(session ? 'account.contributionsHint' : 'account.signInHint')}
      onPress={() => open('MyContributions')}
      testID="account.row"
    />
  );
}

/** The phone drops its session before telling the server, so that signing out works with no signal. */
async function signOut(token: string): Promise<void> {
  showToast(t('account.signedOut'));
  await forgetSession();
  await closeSession(token).catch((error: unknown) => {
    if (!failedWith(error, 'signed_out')) showToast(t('account.signedOutHere'));
  });
}

export function SignOutRow({ session }: { session: Session }): ReactElement {
  return (
    <LinkRow
      icon="logout"
      label={t('account.signOut')}
      hint={t('account.signedInAs', { email: session.email })}
      onPress={() => void signOut(session.token)}
    />
  );
}

export function DeleteAccountRow(): ReactElement {
  const session = useSession();
  const { run } = useSignInGate();
  // The dialog is tied to one session, so that it does not stay open for whoever signs in next.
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
    setAskedOf(useSessionStore.getState().session);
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
        <ConfirmDialog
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
