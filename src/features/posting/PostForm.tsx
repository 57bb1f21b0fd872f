import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { type FieldError, FormProvider, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';

import { useSignInGate } from '../../hooks/useSignInGate';
import { t } from '../../i18n';
import { type FormOf, type KindName, photoUrlsOf, type PostKind, type PostOf } from '../../services/backend/posts';
import { useSession } from '../../store/session';
import { SPACE } from '../../theme/tokens';
import { ActionButton } from '../../ui/ActionButton';
import { Page } from '../../ui/Page';
import { Panel } from '../../ui/Panel';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { LeaveGuard } from './LeaveGuard';
import { PhotosField } from './PhotosField';
import { PinField } from './PinField';
import { usePhotoDraft } from './usePhotoDraft';
import { useSavePost } from './useSavePost';

type Props<Name extends KindName> = PropsWithChildren<{
  kind: PostKind<Name>;
  form: UseFormReturn<FormOf<Name>>;
  /** Set for an edit. */
  post: PostOf<Name> | undefined;
  onSaved: (post: PostOf<Name>) => void;
}>;

/** What the launch and hazard forms share: the pin, the photos and saving. Its children are the other fields. */
export function PostForm<Name extends KindName>(props: Props<Name>): ReactElement {
  const { kind, form, post, onSaved, children } = props;
  const { isDirty, errors } = useFormState({ control: form.control });
  const isSignedOut = useSession() === null;
  const { run } = useSignInGate();
  const { base, save, cancel, isPending, saved, mayBeSaved, failure } = useSavePost(kind, form, post);
  const draft = usePhotoDraft(base ? photoUrlsOf(base) : [], kind.photosMax);

  // A message above Save, or Cancel below it, makes the page longer. Scrolling keeps all of them in view.
  const scrollRef = useRef<ScrollView>(null);
  const showButtons = (): void => void requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
  useEffect(() => {
    if (isPending || failure !== undefined) showButtons();
  }, [isPending, failure]);

  const submit = (): void =>
    void form.handleSubmit(
      (fields) => {
        Keyboard.dismiss();
        save({ fields, photos: draft.photos });
      },
      (invalid) => {
        // The form moves the cursor to a bad text field, which scrolls there instead.
        const takesCursor = Object.values(invalid as Record<string, FieldError>).some(({ ref = {} }) => 'focus' in ref);
        if (!takesCursor) showButtons();
      },
    )();

  // In an effect, so that LeaveGuard has seen the save succeed before the screen is left.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved !== undefined) leave(saved);
  }, [saved]);

  const message = Object.keys(errors).length > 0 ? t('posting.checkFields') : failure;
  const hasUnsaved = (isDirty || draft.isChanged) && saved === undefined;
  return (
    <Page scrollRef={scrollRef} testID={`${kind.name}.form`}>
      <Panel style={[styles.fields, isPending && styles.frozen]}>
        <FormProvider {...form}>
          {/* It keeps its own text, so a newer version of the post needs a new one. */}
          <PinField key={base?.version} isNew={base === undefined} />
          {children}
        </FormProvider>
        <PhotosField draft={draft} isPostHidden={base?.status === 'hidden'} />
      </Panel>
      {message !== undefined && <ErrorMessage message={message} testID="form.problem" />}
      <ActionButton
        label={t(isSignedOut ? 'posting.signInToSave' : `${kind.name}.save`)}
        busy={isPending}
        disabled={isPending || draft.isPicking}
        onPress={() => run(submit)}
      />
      {isPending && <ActionButton look="outlined" label={t('posting.stop')} onPress={cancel} />}
      <LeaveGuard hasUnsaved={hasUnsaved} isSaving={isPending} mayBeSaved={mayBeSaved} />
    </Page>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg },
  // A change made during a slow upload would be lost when it ends.
  frozen: { pointerEvents: 'none' },
});
