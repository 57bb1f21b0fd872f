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
  return factLine(
    t('hazards.unverified'),
    t('hazards.reported', { age: age(hazard.createdAt) }),
    hazard.confirmations > 0 &&
      t('hazards.confirmed', { count: hazard.confirmations, age: age(hazard.lastConfirmedAt) }),
    // By its owner, or before an edit cleared the count.
    hazard.confirmations === 0 &&
      hazard.lastConfirmedAt !== hazard.createdAt &&
      t('hazards.renewed', { age: age(hazard.lastConfirmedAt) }),
    hazard.status === 'hidden' && t('posting.hidden'),
    hazard.status === 'expired' && t('hazards.expired', { days: HAZARD_LIFE_DAYS }),
  );
}

export function hazardPhotoUrls(hazard: Hazard | undefined): string[] {
  return hazard?.photoUrl ? [hazard.photoUrl] : [];
}

export function HazardCaveat(): ReactElement {
  return <IconLine icon="information-outline" kind="captionStrong" text={t('safety.hazards')} />;
}
