import { valibotResolver } from '@hookform/resolvers/valibot';
import { CODE_LIFE_MINUTES, signInRequestSchema } from '@paddling/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { t } from '../../i18n';
import { openSession, requestCode } from '../../services/backend/account';
import { explain } from '../../services/backend/request';
import { keepSession } from '../../store/session';
import { ActionButton } from '../../ui/ActionButton';
import { Panel } from '../../ui/Panel';
import { showToast } from '../../ui/Toast';
import { ErrorMessage } from '../../ui/ErrorMessage';
import { AppText } from '../../ui/AppText';
import { FormText } from '../forms/FormText';

type Props = { email: string; onSignedIn: () => void; onOtherEmail: () => void };

export function CodeStep({ email, onSignedIn, onOtherEmail }: Props): ReactElement {
  const form = useForm({ resolver: valibotResolver(signInRequestSchema), defaultValues: { email, code: '' } });
  const signingIn = useMutation({
    mutationFn: openSession,
    onSuccess: (session) => {
      // This toast is shown first, so that a warning from the keychain replaces it.
      showToast(t('account.signedIn'));
      return keepSession(session);
    },
  });
  const resending = useMutation({
    mutationFn: requestCode,
    onSuccess: () => {
      form.reset();
      showToast(t('account.resent'));
    },
  });
  const error = signingIn.error ?? resending.error;
  const signIn = (): void => {
    if (signingIn.isPending) return;
    resending.reset();
    void form.handleSubmit((values) => signingIn.mutate(values, { onSuccess: onSignedIn }))();
  };
  const resend = (): void => {
    signingIn.reset();
    resending.mutate({ email });
  };
  return (
    <>
      <AppText>{t('account.codeSent', { email, minutes: CODE_LIFE_MINUTES })}</AppText>
      <Panel>
        <FormText
          control={form.control}
          name="code"
          label={t('account.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={signIn}
        />
      </Panel>
      {error && <ErrorMessage message={explain(error)} />}
      <ActionButton label={t('account.signIn')} busy={signingIn.isPending} onPress={signIn} />
      <ActionButton look="outlined" label={t('account.resend')} busy={resending.isPending} onPress={resend} />
      <ActionButton look="outlined" label={t('account.otherEmail')} onPress={onOtherEmail} />
    </>
  );
}
