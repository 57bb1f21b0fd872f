import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { type FormOf, type KindName, type PostKind, type PostOf, savePost } from '../../services/backend/posts';
import { explain, failedWith } from '../../services/backend/request';
import { asUser, useSession } from '../../store/session';
import { SPACE } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { TapShield } from '../../ui/TapShield';
import { showToast } from '../../ui/Toast';
import { Trouble } from '../../ui/Trouble';
import { useSignedIn } from '../account/useSignedIn';
import { LeaveGuard } from './LeaveGuard';
import { PhotosField } from './PhotosField';
import { PinField } from './PinField';
import { refreshLists } from './refreshLists';
import { usePhotoDraft } from './usePhotoDraft';

type Props<Name extends KindName> = PropsWithChildren<{
  kind: PostKind<Name>;
  form: UseFormReturn<FormOf<Name>>;
  /** Set for an edit. */
  id?: string;
  photoUrls: string[];
  /** Called even if the form was left while it saved. */
  onStored: (post: PostOf<Name>) => void;
  onSaved: (post: PostOf<Name>) => void;
}>;

const notSaved = (error: unknown): string => t('posting.notSaved', { reason: explain(error) });

/** What the launch and hazard forms share: the pin, the photos and saving. Its children are the other fields. */
export function PostForm<Name extends KindName>(props: Props<Name>): ReactElement {
  const { kind, form, id, photoUrls, onStored, onSaved, children } = props;
  const navigation = useNavigation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const isSignedOut = useSession() === null;
  const { run } = useSignedIn();
  const draft = usePhotoDraft(photoUrls, kind.photosMax);
  const [idempotencyKey] = useState(randomUUID);
  const saving = useMutation({
    mutationFn: (fields: FormOf<Name>) =>
      asUser((token) => savePost(kind, token, { id, idempotencyKey, fields, photos: draft.photos })),
    onSuccess: (post) => {
      onStored(post);
      showToast(t(`${kind.name}.saved`));
      refreshLists(kind);
    },
    onError: (error) => navigation.isFocused() || showToast(notSaved(error)),
  });

  const save = form.handleSubmit((fields) => {
    Keyboard.dismiss();
    saving.mutate(fields);
  });

  // In an effect, so that the guard has stood down before the screen is left.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saving.data !== undefined) leave(saving.data);
  }, [saving.data]);

  const problem = (): string | null => {
    if (Object.keys(errors).length > 0) return t('posting.checkFields');
    const isMended = failedWith(saving.error, 'signed_out') && !isSignedOut;
    return saving.isError && !isMended ? notSaved(saving.error) : null;
  };
  const message = problem();

  return (
    <Page testID={`${kind.name}.form`}>
      <Panel style={[styles.fields, saving.isPending && styles.frozen]}>
        <FormProvider {...form}>
          <PinField isNew={id === undefined} />
          {children}
        </FormProvider>
        <PhotosField draft={draft} />
        <TapShield />
      </Panel>
      {message !== null && <Trouble message={message} testID="form.problem" />}
      <ActionButton
        label={t(isSignedOut ? 'posting.signInToSave' : `${kind.name}.save`)}
        busy={saving.isPending}
        disabled={draft.isPicking}
        onPress={() => run(() => void save())}
      />
      <LeaveGuard hasUnsaved={(isDirty || draft.isChanged) && !saving.isSuccess} isSaving={saving.isPending} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg },
  // A change made during a slow upload would be lost when it ends.
  frozen: { pointerEvents: 'none' },
});
