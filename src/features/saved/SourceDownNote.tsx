import type { ReactElement } from 'react';

import { useSavedSource } from '../../hooks/useSavedSource';
import { t } from '../../i18n';
import { conditions } from '../../store/conditions';
import { Panel } from '../../ui/Panel';
import { Unavailable } from '../../ui/Trouble';
import { StaleBanner } from './StaleBanner';

type Props = { source: 'tides' | 'water' };

/** Goes above a saved card whose source is down while the others are up, since the page's banner does not speak for it. */
export function SourceDownNote({ source }: Props): ReactElement | null {
  if (useSavedSource(source)?.because !== 'sourceDown') return null;
  return (
    <Panel title={t(`${source}.title`)}>
      <StaleBanner source={source} />
      <Unavailable
        source={t(`${source}.title`)}
        onRetry={() => void conditions.retry(source)}
        testID={`${source}.retry`}
      />
    </Panel>
  );
}
