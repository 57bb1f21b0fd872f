import type { ReactElement } from 'react';

import { CurrentPlan } from '../features/paywall/CurrentPlan';
import { LocalBillingControls } from '../features/paywall/LocalBillingControls';
import { Plans } from '../features/paywall/Plans';
import { RestoreButton } from '../features/paywall/RestoreButton';
import { t } from '../i18n';
import { billing, useTier } from '../store/tier';
import { IconLine } from '../ui/IconLine';
import { Page } from '../ui/Page';
import { Panel } from '../ui/Panel';

export function PaywallScreen(): ReactElement {
  const current = useTier(({ standing, entitlement }) => (standing === 'subscriber' ? entitlement : null));
  return (
    <Page testID="paywall.screen">
      <Panel tone="neutral">
        <IconLine icon="map-search-outline" text={t('paywall.anyPlace')} />
        <IconLine icon="calendar-week" text={t('paywall.sevenDays')} />
        <IconLine icon="cloud-off-outline" text={t('paywall.offline')} />
        <IconLine icon="advertisements-off" text={t('paywall.noAds')} />
      </Panel>
      {billing.isLocal && <IconLine icon="information-outline" kind="strong" text={t('paywall.nothingCharged')} />}
      {current === null ? <Plans /> : <CurrentPlan {...current} />}
      <RestoreButton />
      {billing.isLocal && <LocalBillingControls />}
    </Page>
  );
}
