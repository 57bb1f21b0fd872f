import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useSession } from '../../store/session';
import { LinkRow } from '../../ui/Rows';
import { useSignedIn } from './useSignedIn';

export function AccountRow(): ReactElement {
  const session = useSession();
  const { open } = useSignedIn();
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
