import { valibotResolver } from '@hookform/resolvers/valibot';
import { codeRequestSchema } from '@paddling/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { t } from '../../i18n';
import { requestCode } from '../../services/backend/account';
import { explain } from '../../services/backend/request';
import { ActionButton } from '../../ui/ActionButton';
import { Panel } from '../../ui/Panel';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { AppText } from '../../ui/AppText';
import { FormText } from '../forms/FormText';

type Props = { email: string; onContinue: (email: string) => void };

export function EmailStep({ email, onContinue }: Props): ReactElement {
  const form = useForm({ resolver: valibotResolver(codeRequestSchema), defaultValues: { email } });
  const sending = useMutation({ mutationFn: requestCode, onSuccess: (_reply, sent) => onContinue(sent.email) });
  const send = (): void => {
    // A second code would void the first.
    if (!sending.isPending) void form.handleSubmit((values) => sending.mutate(values))();
  };
  const skipSending = (): void => void form.handleSubmit((values) => onContinue(values.email))();
  return (
    <>
      <AppText>{t('account.signInWhy')}</AppText>
      <Panel>
        <FormText
          control={form.control}
          name="email"
          label={t('account.email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={send}
        />
      </Panel>
      {sending.isError && <ErrorMessage message={explain(sending.error)} />}
      <ActionButton label={t('account.sendCode')} busy={sending.isPending} onPress={send} />
      <ActionButton look="outlined" label={t('account.haveCode')} onPress={skipSending} />
      <AppText kind="caption" muted>
        {t('account.stored')}
      </AppText>
    </>
  );
}
