import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { CodeStep } from '../features/account/CodeStep';
import { EmailStep } from '../features/account/EmailStep';
import type { AfterSignIn } from '../hooks/useSignInGate';
import { Page } from '../ui/Page';

type Props = StaticScreenProps<{ next?: AfterSignIn }>;

export function SignInScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const [{ email, hasCode }, setStep] = useState({ email: '', hasCode: false });
  const { next } = route.params;
  return (
    <Page testID="signIn.screen">
      {hasCode ? (
        <CodeStep
          email={email}
          onSignedIn={() => navigation.dispatch(next ? StackActions.replace(next) : StackActions.pop())}
          onOtherEmail={() => setStep({ email, hasCode: false })}
        />
      ) : (
        <EmailStep email={email} onContinue={(typed) => setStep({ email: typed, hasCode: true })} />
      )}
    </Page>
  );
}
