import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { fullDateLabel, phoneZone } from '../../lib/time/zone';
import type { Entitlement } from '../../services/billing/billing';
import { useNow } from '../../store/conditions';
import { Panel } from '../../ui/Panel';
import { Words } from '../../ui/Words';

export function CurrentPlan({ plan, trialEndsAt, expiresAt }: Entitlement): ReactElement {
  const now = useNow();
  const date = (instant: number): string => fullDateLabel(instant, phoneZone());
  return (
    <Panel testID="paywall.current">
      <Words kind="heading">{t('paywall.active', { plan: t(`paywall.${plan}.name`) })}</Words>
      {trialEndsAt !== null && trialEndsAt > now && (
        <Words>{t('paywall.trialUntil', { date: date(trialEndsAt) })}</Words>
      )}
      <Words>{t('paywall.runsUntil', { date: date(expiresAt) })}</Words>
    </Panel>
  );
}
