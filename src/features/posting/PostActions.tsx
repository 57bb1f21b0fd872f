import type { ReactElement } from 'react';

import { useContributions } from '../../hooks/useContributions';
import { t } from '../../i18n';
import type { PostKind } from '../../services/backend/posts';
import { useSession } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { Pending } from '../nearby/Pending';
import { DeleteButton } from './DeleteButton';
import { FlagButton } from './FlagButton';

type Props = { kind: PostKind; id: string; onEdit: () => void };

/** Edit and Delete for the owner; for anyone else, a flag. */
export function PostActions({ kind, id, onEdit }: Props): ReactElement {
  const session = useSession();
  const query = useContributions();
  if (session && query.data === undefined) return <Pending query={query} failed={t('posting.ownerUnknown')} />;
  if (!query.data?.[kind.name].some((item) => item.id === id)) return <FlagButton kind={kind} id={id} />;
  return (
    <>
      <ActionButton look="outlined" label={t('posting.edit')} onPress={onEdit} />
      <DeleteButton kind={kind} id={id} />
    </>
  );
}
