import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { fullDateLabel, phoneTimeZone } from '../../lib/time/timeZone';
import type { Entitlement } from '../../services/billing/billing';
import { useNow } from '../../store/conditions';
import { Panel } from '../../ui/Panel';
import { AppText } from '../../ui/AppText';

export function CurrentPlan({ plan, trialEndsAt, expiresAt }: Entitlement): ReactElement {
  const now = useNow();
  const date = (instant: number): string => fullDateLabel(instant, phoneTimeZone());
  return (
    <Panel testID="paywall.current">
      <AppText kind="heading">{t('paywall.active', { plan: t(`paywall.${plan}.name`) })}</AppText>
      {trialEndsAt !== null && trialEndsAt > now && (
        <AppText>{t('paywall.trialUntil', { date: date(trialEndsAt) })}</AppText>
      )}
      <AppText>{t('paywall.runsUntil', { date: date(expiresAt) })}</AppText>
    </Panel>
  );
}
