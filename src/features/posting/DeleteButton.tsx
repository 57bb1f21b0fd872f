import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { reloadLists, reloadPost } from '../../hooks/usePosts';
import { t } from '../../i18n';
import { deletePost, type PostKind } from '../../services/backend/posts';
import { explain, mayHaveWorked } from '../../services/backend/request';
import { asUser } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { showToast } from '../../ui/Toast';

type Props = { kind: PostKind; id: string };

function explainFailure(error: unknown): string {
  return mayHaveWorked(error) ? t('posting.maybeDeleted', { reason: explain(error) }) : explain(error);
}

export function DeleteButton({ kind, id }: Props): ReactElement {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: () => asUser((token) => deletePost(kind, token, id)),
    onSuccess: () => {
      setAsking(false);
      showToast(t(`${kind.name}.deleted`));
      if (navigation.isFocused()) navigation.goBack();
      reloadLists(kind);
    },
  });
  const close = (): void => {
    setAsking(false);
    deletion.reset();
    if (!mayHaveWorked(deletion.error)) return;
    // Only now, because reloading takes this button and its dialog off the screen.
    reloadPost(id);
    reloadLists(kind);
  };
  return (
    <>
      <ActionButton look="outlined" label={t('posting.delete')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t(`${kind.name}.deleteTitle`)}
          body={t('posting.deleteBody')}
          confirmLabel={t('posting.delete')}
          busy={deletion.isPending}
          error={deletion.isError ? explainFailure(deletion.error) : undefined}
          onConfirm={() => deletion.mutate()}
          onCancel={close}
        />
      )}
    </>
  );
}
