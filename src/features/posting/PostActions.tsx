import { type ReactElement, useState } from 'react';

import { useContributions } from '../../hooks/usePosts';
import { useSignInGate } from '../../hooks/useSignInGate';
import { t } from '../../i18n';
import type { PostKind } from '../../services/backend/posts';
import { useSession } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { Pending } from '../nearby/loading';
import { DeleteButton } from './DeleteButton';
import { FlagSheet } from './FlagSheet';

type Props = { kind: PostKind; id: string; onEdit: () => void };

/** Edit and Delete for the owner; for anyone else, a flag. */
export function PostActions({ kind, id, onEdit }: Props): ReactElement {
  const session = useSession();
  const query = useContributions();
  // The gate lives here because the buttons unmount while a guest signs in.
  const { run } = useSignInGate();
  const [isFlagging, setFlagging] = useState(false);
  if (session && query.data === undefined) return <Pending query={query} failed={t('posting.ownerUnknown')} />;
  if (!query.data?.[kind.name].some((post) => post.id === id)) {
    return (
      <>
        <ActionButton look="outlined" label={t(`${kind.name}.flag`)} onPress={() => run(() => setFlagging(true))} />
        {isFlagging && <FlagSheet kind={kind} id={id} onClose={() => setFlagging(false)} />}
      </>
    );
  }
  return (
    <>
      <ActionButton look="outlined" label={t('posting.edit')} onPress={onEdit} />
      <DeleteButton kind={kind} id={id} />
    </>
  );
}
