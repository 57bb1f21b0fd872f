import { ROUTES } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AccountRow, DeleteAccountRow, SignOutRow } from '../features/account/AccountRows';
import { showWebPage } from '../features/links/WebLink';
import { SubscriptionRow } from '../features/paywall/PaywallRows';
import { UnitsCard } from '../features/settings/UnitsCard';
import { t } from '../i18n';
import { BACKEND_URL } from '../services/addresses';
import { useSession } from '../store/session';
import { Page } from '../ui/Page';
import { LinkRow, RowList } from '../ui/Rows';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  return (
    <Page title={t('settings.title')} testID="settings.screen">
      <UnitsCard />
      <RowList>
        <SubscriptionRow />
        <AccountRow />
        {session && <SignOutRow session={session} />}
        <DeleteAccountRow />
      </RowList>
      <RowList testID="settings.rows">
        <LinkRow
          icon="lifebuoy"
          label={t('settings.safety')}
          hint={t('settings.safetyHint')}
          onPress={() => navigation.navigate('Safety')}
        />
        <LinkRow
          icon="information-outline"
          label={t('credits.title')}
          hint={t('settings.creditsHint')}
          onPress={() => navigation.navigate('Credits')}
        />
        <LinkRow
          icon="lock-outline"
          label={t('settings.privacy')}
          hint={t('common.opensBrowser')}
          trailing="open-in-new"
          onPress={() => showWebPage(`${BACKEND_URL}${ROUTES.privacy.path}`)}
        />
      </RowList>
    </Page>
  );
}
