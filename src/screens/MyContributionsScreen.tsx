import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteAccountRow } from '../features/account/DeleteAccountRow';
import { OwnPosts } from '../features/account/OwnPosts';
import { SignOutRow } from '../features/account/SignOutRow';
import { t } from '../i18n';
import { useSession } from '../store/session';
import { ActionButton } from '../ui/ActionButton';
import { Blank } from '../ui/Blank';
import { Page } from '../ui/Page';
import { RowList } from '../ui/Rows';
import { SectionTitle } from '../ui/SectionTitle';

export function MyContributionsScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  return (
    <Page testID="contributions.screen">
      {session && (
        <>
          <OwnPosts />
          <SectionTitle title={t('account.title')} />
          <RowList>
            <SignOutRow session={session} />
            <DeleteAccountRow />
          </RowList>
        </>
      )}
      {session === null && (
        <Blank icon="account-outline" title={t('account.signedOutTitle')}>
          <ActionButton label={t('account.signIn')} onPress={() => navigation.navigate('SignIn', {})} />
        </Blank>
      )}
    </Page>
  );
}
