import { FLAG_REASONS, type FlagReason } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { reloadLists, reloadPost } from '../../hooks/usePosts';
import { t } from '../../i18n';
import { flagPost, type PostKind } from '../../services/backend/posts';
import { explain, failedWith } from '../../services/backend/request';
import { asUser } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/Toast';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { OneOf } from '../forms/Choices';

type Props = { kind: PostKind; id: string; onClose: () => void };

export function FlagSheet({ kind, id, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const [reason, setReason] = useState<FlagReason>();
  const flagging = useMutation({
    mutationFn: (chosen: FlagReason) => asUser((token) => flagPost(kind, token, id, chosen)),
    onSuccess: ({ hidden }) => {
      onClose();
      showToast(t('posting.flagged'));
      if (!hidden) return;
      if (navigation.isFocused()) navigation.goBack();
      reloadLists(kind);
    },
    onError: (error) => {
      if (failedWith(error, 'not_found')) reloadPost(id);
      // The sheet would cover the sign-in screen.
      if (failedWith(error, 'signed_out')) onClose();
    },
  });
  return (
    <Sheet title={t(`${kind.name}.flag`)} onClose={() => flagging.isPending || onClose()}>
      <OneOf
        label={t('posting.flagWhy')}
        options={FLAG_REASONS}
        nameOf={(option) => t(`posting.reason.${option}`)}
        value={reason}
        onChange={setReason}
      />
      {flagging.isError && <ErrorMessage message={explain(flagging.error)} />}
      <ActionButton
        label={t('posting.flagSend')}
        disabled={reason === undefined}
        busy={flagging.isPending}
        onPress={() => reason && flagging.mutate(reason)}
      />
    </Sheet>
  );
}
