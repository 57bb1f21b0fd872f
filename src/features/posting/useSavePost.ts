import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { reloadLists, reloadPost, showLatestPost } from '../../hooks/usePosts';
import { t } from '../../i18n';
import {
  type DraftPhotos,
  type FormOf,
  type KindName,
  type PostKind,
  type PostOf,
  savePost,
} from '../../services/backend/posts';
import { BackendError, explain, failedWith, mayHaveWorked } from '../../services/backend/request';
import { useIsOnline } from '../../store/conditions';
import { asUser, useSession } from '../../store/session';
import { showToast } from '../../ui/Toast';

type Attempt<Fields> = { fields: Fields; photos: DraftPhotos };

type Options<Name extends KindName> = {
  kind: PostKind<Name>;
  /** Set for an edit. */
  id: string | undefined;
  /** Called in place of showing a failure, for each field whose value the server refused. */
  onBadField: (name: string, message: string) => void;
};

type Saving<Name extends KindName> = {
  save: (attempt: Attempt<FormOf<Name>>) => void;
  cancel: () => void;
  isPending: boolean;
  saved: PostOf<Name> | undefined;
  /** Some attempt went unanswered, so the post may be on the server. */
  mayBeSaved: boolean;
  failure: string | undefined;
};

function badFields(error: unknown, sent: object = {}): [name: string, message: string][] {
  return error instanceof BackendError ? Object.entries(error.fields).filter(([name]) => name in sent) : [];
}

function describeFailure(error: unknown, mayBeSaved: boolean): string {
  const reason = explain(error);
  if (!mayBeSaved) return t('posting.notSaved', { reason });
  return t(mayHaveWorked(error) ? 'posting.maybeSaved' : 'posting.maybeSavedEarlier', { reason });
}

/** Saves one form. All of its attempts share a key, so that they make at most one post. */
export function useSavePost<Name extends KindName>({ kind, id, onBadField }: Options<Name>): Saving<Name> {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const session = useSession();
  const [idempotencyKey] = useState(randomUUID);
  const [mayBeSaved, setMayBeSaved] = useState(false);
  const underWay = useRef<AbortController>(undefined);

  const saving = useMutation({
    onMutate: () => ({ wasOnline: isOnline }),
    mutationFn: (attempt: Attempt<FormOf<Name>>) => {
      const controller = new AbortController();
      underWay.current = controller;
      return asUser((token) => savePost(kind, token, { ...attempt, id, idempotencyKey }, controller.signal));
    },
    onSuccess: async (post) => {
      await showLatestPost(post);
      showToast(t(`${kind.name}.saved`));
      reloadLists(kind);
    },
    onError: (error, { fields }, start) => {
      // A phone with no connection at all cannot have sent anything.
      const isInDoubt = mayHaveWorked(error) && start?.wasOnline === true;
      if (isInDoubt) {
        setMayBeSaved(true);
        reloadLists(kind);
        if (id !== undefined) reloadPost(id);
      }
      for (const [name, message] of badFields(error, fields)) onBadField(name, message);
      if (navigation.isFocused()) return;
      showToast(isInDoubt || mayBeSaved ? t('posting.checkContributions') : describeFailure(error, false));
    },
  });

  const { error, variables } = saving;
  const isSignedInAgain = failedWith(error, 'signed_out') && Boolean(session);
  const isShown = saving.isError && !isSignedInAgain && badFields(error, variables?.fields).length === 0;
  return {
    save: saving.mutate,
    cancel: () => underWay.current?.abort(),
    isPending: saving.isPending,
    saved: saving.data,
    mayBeSaved,
    failure: isShown ? describeFailure(error, mayBeSaved) : undefined,
  };
}
