import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { useIsSubscriber } from '../../store/tier';
import { LinkRow, RowList } from '../../ui/Rows';

export function LockedDaysRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <RowList>
      <LinkRow
        icon="lock-outline"
        label={t('paywall.locked')}
        hint={t('paywall.lockedHint')}
        onPress={() => navigation.navigate('Paywall')}
        testID="forecast.locked"
      />
    </RowList>
  );
}

export function SubscriptionRow(): ReactElement {
  const navigation = useNavigation();
  const hint = t(useIsSubscriber() ? 'paywall.rowActive' : 'paywall.rowFree');
  return (
    <LinkRow
      icon="star-outline"
      label={t('paywall.title')}
      hint={hint}
      onPress={() => navigation.navigate('Paywall')}
      testID="settings.subscription"
    />
  );
}
