import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { billing, purchase } from '../../store/tier';
import { ActionButton } from '../../ui/ActionButton';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { showToast } from '../../ui/Toast';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { AppText } from '../../ui/AppText';

export function Plans(): ReactElement {
  const navigation = useNavigation();
  const plans = useQuery({ queryKey: ['plans'], queryFn: billing.loadPlans, gcTime: 0 });
  const buying = useMutation({
    mutationFn: purchase,
    onSuccess: (isBought) => {
      showToast(t(isBought ? 'paywall.purchased' : 'paywall.canceled'));
      if (isBought && navigation.isFocused()) navigation.goBack();
    },
  });
  if (plans.isPending) return <Spinner />;
  if (plans.isError) return <ErrorMessage message={t('paywall.plansFailed')} onRetry={() => void plans.refetch()} />;
  return (
    <>
      {plans.data.map(({ id, price, trialDays: days }) => (
        <Panel key={id} title={t(`paywall.${id}.name`)}>
          <AppText kind="value">{t(`paywall.${id}.price`, { price })}</AppText>
          {days > 0 && <AppText>{t('paywall.trial', { days })}</AppText>}
          {buying.isError && buying.variables === id && <ErrorMessage message={t('paywall.failed')} />}
          <ActionButton
            look={id === 'annual' ? 'filled' : 'outlined'}
            label={days > 0 ? t('paywall.startTrial', { days }) : t(`paywall.${id}.action`)}
            disabled={buying.isPending}
            onPress={() => buying.mutate(id)}
            testID={`paywall.${id}`}
          />
        </Panel>
      ))}
    </>
  );
}
