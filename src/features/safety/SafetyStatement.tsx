import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { IconLine } from '../../ui/IconLine';

export function SafetyStatement(): ReactElement {
  return (
    <>
      <IconLine icon="information-outline" kind="strong" text={t('safety.reference')} />
      <IconLine icon="radio-tower" text={t('safety.verify')} />
      <IconLine icon="lifebuoy" text={t('safety.lifeJacket')} />
      <IconLine icon="map-marker-alert-outline" text={t('safety.hazards')} />
    </>
  );
}
