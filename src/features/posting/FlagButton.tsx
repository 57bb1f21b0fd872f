import { FLAG_REASONS, type FlagReason } from '@paddling/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { flagPost, type PostKind } from '../../services/backend/posts';
import { explain, failedWith } from '../../services/backend/request';
import { asUser } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/Toast';
import { Trouble } from '../../ui/Trouble';
import { useSignedIn } from '../account/useSignedIn';
import { OneOf } from '../forms/Choices';
import { refreshLists } from './refreshLists';

type Props = { kind: PostKind; id: string };

export function FlagButton({ kind, id }: Props): ReactElement {
  const navigation = useNavigation();
  const { run } = useSignedIn();
  const [isAsking, setAsking] = useState(false);
  const [reason, setReason] = useState<FlagReason>();
  const flagging = useMutation({
    mutationFn: (chosen: FlagReason) => asUser((token) => flagPost(kind, token, id, chosen)),
    onSuccess: ({ hidden }) => {
      setAsking(false);
      showToast(t('posting.flagged'));
      if (!hidden) return;
      if (navigation.isFocused()) navigation.goBack();
      refreshLists(kind);
    },
    // The sheet would cover Sign-in.
    onError: (error) => failedWith(error, 'signed_out') && setAsking(false),
  });
  const ask = (): void => {
    flagging.reset();
    setAsking(true);
  };
  return (
    <>
      <ActionButton look="outlined" label={t(`${kind.name}.flag`)} onPress={() => run(ask)} />
      {isAsking && (
        <Sheet title={t(`${kind.name}.flag`)} onClose={() => flagging.isPending || setAsking(false)}>
          <OneOf
            label={t('posting.flagWhy')}
            options={FLAG_REASONS}
            nameOf={(option) => t(`posting.reason.${option}`)}
            value={reason}
            onChange={setReason}
          />
          {flagging.isError && <Trouble message={explain(flagging.error)} />}
          <ActionButton
            label={t('posting.flagSend')}
            disabled={reason === undefined}
            busy={flagging.isPending}
            onPress={() => reason && flagging.mutate(reason)}
          />
        </Sheet>
      )}
    </>
  );
}
