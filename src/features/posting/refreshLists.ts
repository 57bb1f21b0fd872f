import type { PostKind } from '../../services/backend/posts';
import { queryClient } from '../../services/backend/queryClient';

/** Drops what the lists hold, so that none shows an item as it was before a save or a delete. */
export function refreshLists(kind: PostKind): void {
  void queryClient.resetQueries({ queryKey: ['nearby', kind.name] });
  void queryClient.resetQueries({ queryKey: ['contributions'] });
}
