import type { Session } from '@paddling/contract';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { closeSession } from '../../services/backend/account';
import { failedWith } from '../../services/backend/request';
import { forgetSession } from '../../store/session';
import { LinkRow } from '../../ui/Rows';
import { showToast } from '../../ui/Toast';

type Props = { session: Session };

/** The phone forgets first, so that signing out works with no signal. */
async function signOut(token: string): Promise<void> {
  showToast(t('account.signedOut'));
  await forgetSession();
  await closeSession(token).catch((error: unknown) => {
    if (!failedWith(error, 'signed_out')) showToast(t('account.signedOutHere'));
  });
}

export function SignOutRow({ session }: Props): ReactElement {
  return (
    <LinkRow
      icon="logout"
      label={t('account.signOut')}
      hint={t('account.signedInAs', { email: session.email })}
      onPress={() => void signOut(session.token)}
    />
  );
}
