import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { IconLine } from '../../ui/IconLine';

export function HazardCaveat(): ReactElement {
  return <IconLine icon="information-outline" kind="captionStrong" text={t('safety.hazards')} />;
}
