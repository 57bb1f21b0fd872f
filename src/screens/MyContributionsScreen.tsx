import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteAccountRow, SignOutRow } from '../features/account/AccountRows';
import { HazardRow } from '../features/hazards/HazardRow';
import { LaunchRow } from '../features/launches/LaunchRow';
import { Pending, RefreshRow, usePullToRefresh } from '../features/nearby/loading';
import { useContributions } from '../hooks/usePosts';
import { useSignInGate } from '../hooks/useSignInGate';
import { t } from '../i18n';
import { useSession } from '../store/session';
import { ActionButton } from '../ui/ActionButton';
import { EmptyView } from '../ui/EmptyView';
import { Page } from '../ui/Page';
import { RowList } from '../ui/Rows';
import { SectionTitle } from '../ui/SectionTitle';

export function MyContributionsScreen(): ReactElement {
  const navigation = useNavigation();
  const session = useSession();
  const pull = usePullToRefresh();
  return (
    <Page pull={pull} testID="contributions.screen">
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
        <EmptyView icon="account-outline" title={t('account.signedOutTitle')}>
          <ActionButton label={t('account.signIn')} onPress={() => navigation.navigate('SignIn', {})} />
        </EmptyView>
      )}
    </Page>
  );
}

function OwnPosts(): ReactElement {
  const query = useContributions();
  const { open } = useSignInGate();
  if (!query.isSuccess) return <Pending query={query} />;
  const { launches, hazards } = query.data;
  if (launches.length + hazards.length === 0) {
    return (
      <EmptyView icon="map-marker-plus-outline" title={t('account.emptyTitle')} body={t('account.emptyBody')}>
        <ActionButton label={t('launches.add')} onPress={() => open('LaunchForm')} />
        <ActionButton look="outlined" label={t('hazards.add')} onPress={() => open('HazardForm')} />
      </EmptyView>
    );
  }
  return (
    <>
      <RefreshRow text={t('account.contributionsHint')} />
      {launches.length > 0 && (
        <>
          <SectionTitle title={t('launches.tab')} />
          <RowList>
            {launches.map((launch) => (
              <LaunchRow key={launch.id} launch={launch} />
            ))}
          </RowList>
        </>
      )}
      {hazards.length > 0 && (
        <>
          <SectionTitle title={t('hazards.tab')} />
          <RowList>
            {hazards.map((hazard) => (
              <HazardRow key={hazard.id} hazard={hazard} />
            ))}
          </RowList>
        </>
      )}
    </>
  );
}
