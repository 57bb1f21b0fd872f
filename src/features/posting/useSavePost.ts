import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';

import { reloadLists, reloadPost, showLatestPost } from '../../hooks/usePosts';
import { t } from '../../i18n';
import {
  type DraftPhotos,
  type FormOf,
  type KindName,
  loadOwnPost,
  type PostKind,
  type PostOf,
  savePost,
} from '../../services/backend/posts';
import { BackendError, explain, failedWith, mayHaveWorked } from '../../services/backend/request';
import { useIsOnline } from '../../store/conditions';
import { asUser, useSession } from '../../store/session';
import { showToast } from '../../ui/Toast';
import { mergeEdit } from './mergeEdit';

type Attempt<Fields> = { fields: Fields; photos: DraftPhotos };

type Saving<Name extends KindName> = {
  /** The version of the post that is being edited. Undefined for a new post. */
  base: PostOf<Name> | undefined;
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

/** Saves one form: an edit of `post`, or else a new post. All of its attempts share a key, so they make one post at most. */
export function useSavePost<Name extends KindName>(
  kind: PostKind<Name>,
  form: UseFormReturn<FormOf<Name>>,
  post: PostOf<Name> | undefined,
): Saving<Name> {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const session = useSession();
  const [base, setBase] = useState(post);
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  const [advice, setAdvice] = useState<string[]>([]);
  const [mayBeSaved, setMayBeSaved] = useState(false);
  const underWay = useRef<AbortController>(undefined);

  /** After a conflict, brings the newer version into the form beside the user's changes, and says what to do next. */
  const catchUp = async (): Promise<string[]> => {
    if (base === undefined) return [t('posting.editInstead')];
    const latest = await asUser((token) => loadOwnPost(kind, token, base.id)).catch(() => undefined);
    if (latest === undefined) return [t('posting.notMerged')];
    const { values, replacedTexts } = mergeEdit(base, form.getValues(), latest);
    form.reset(latest as FormOf<KindName> as FormOf<Name>);
    form.reset(values as FormOf<Name>, { keepDefaultValues: true });
    setBase(latest);
    return [t('posting.merged'), ...replacedTexts.filter(Boolean).map((text) => t('posting.replaces', { text }))];
  };

  const saving = useMutation({
    onMutate: () => {
      setAdvice([]);
      return { wasOnline: isOnline };
    },
    mutationFn: (attempt: Attempt<FormOf<Name>>) => {
      const controller = new AbortController();
      underWay.current = controller;
      return asUser((token) => savePost(kind, token, { ...attempt, base, idempotencyKey }, controller.signal));
    },
    onSuccess: async (saved) => {
      await showLatestPost(saved);
      showToast(t(`${kind.name}.saved`));
      reloadLists(kind);
    },
    onError: async (error, { fields }, start) => {
      // A phone with no connection at all cannot have sent anything.
      const isInDoubt = mayHaveWorked(error) && start?.wasOnline === true;
      const [isChanged, isDeleted] = [failedWith(error, 'conflict'), failedWith(error, 'not_found')];
      const isUnsettled = isInDoubt || (mayBeSaved && !isChanged && !isDeleted);
      setMayBeSaved(isUnsettled);
      if (isInDoubt || isChanged || isDeleted) {
        reloadLists(kind);
        if (base) reloadPost(base.id);
      }
      // The server refuses a deleted post's key for good. With a new key, saving again adds a new post.
      if (isDeleted) setIdempotencyKey(randomUUID());
      if (isChanged && navigation.isFocused()) setAdvice(await catchUp());
      for (const [name, message] of badFields(error, fields)) {
        form.setError(name as Path<FormOf<Name>>, { type: 'server', message }, { shouldFocus: true });
      }
      if (navigation.isFocused()) return;
      showToast(isUnsettled ? t('posting.checkContributions') : describeFailure(error, false));
    },
  });

  const { error, variables } = saving;
  const isSignedInAgain = failedWith(error, 'signed_out') && Boolean(session);
  const isShown = saving.isError && !isSignedInAgain && badFields(error, variables?.fields).length === 0;
  return {
    base,
    save: saving.mutate,
    cancel: () => underWay.current?.abort(),
    isPending: saving.isPending,
    saved: saving.data,
    mayBeSaved,
    failure: isShown ? [describeFailure(error, mayBeSaved), ...advice].join(' ') : undefined,
  };
}
