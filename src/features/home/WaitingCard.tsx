import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { conditions } from '../../store/conditions';
import { Panel } from '../../ui/Panel';
import { Spinner } from '../../ui/Spinner';
import { Unavailable } from '../../ui/Trouble';

type Props = { source: 'tides' | 'water'; state: 'loading' | 'failed' };

/** A source's card while it has nothing to show. */
export function WaitingCard({ source, state }: Props): ReactElement {
  const title = t(`${source}.title`);
  return (
    <Panel title={title} testID={`${source}.card`}>
      {state === 'loading' ? (
        <Spinner label={t(`${source}.loading`)} />
      ) : (
        <Unavailable source={title} onRetry={() => void conditions.retry(source)} testID={`${source}.retry`} />
      )}
    </Panel>
  );
}
