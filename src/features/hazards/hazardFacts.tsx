import { type Hazard, HAZARD_LIFE_DAYS } from '@paddling/contract';
import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { formatAge } from '../../i18n/format';
import { IconLine } from '../../ui/IconLine';
import { factLine } from '../nearby/wording';

export function hazardName({ type }: Hazard): string {
  return t(`hazards.type.${type}`);
}

/** "Unverified · Reported 3 days ago · Confirmed 2 h ago". */
export function hazardStanding(hazard: Hazard, now: number): string {
  const age = (instant: string): string => formatAge(Date.parse(instant), now);
  const { confirmations, lastConfirmedAt, lastCountedAt = lastConfirmedAt } = hazard;
  return factLine(
    t('hazards.unverified'),
    t('hazards.reported', { age: age(hazard.createdAt) }),
    confirmations > 0 && t('hazards.confirmed', { count: confirmations, age: age(lastCountedAt) }),
    // The latest "still there" was the owner's, which is not counted.
    lastConfirmedAt !== lastCountedAt && t('hazards.renewed', { age: age(lastConfirmedAt) }),
    hazard.status === 'hidden' && t('posting.hidden'),
    hazard.status === 'expired' && t('hazards.expired', { days: HAZARD_LIFE_DAYS }),
  );
}

export function HazardCaveat(): ReactElement {
  return <IconLine icon="information-outline" kind="captionStrong" text={t('safety.hazards')} />;
}
