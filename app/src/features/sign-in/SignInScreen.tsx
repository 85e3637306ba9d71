import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../account/use-client';
import { FormIntro } from '../../kit/FormIntro';
import { IconButton } from '../../kit/IconButton';
import { Notice } from '../../kit/Notice';
import { Screen } from '../../kit/Screen';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import type { SignInParamList } from './sign-in-params';
import type { SignInRequest } from './sign-in-request';

export function SignInScreen({ route }: NativeStackScreenProps<SignInParamList, 'SignIn'>) {
  const client = useClient();
  const { hubUrl, expiredEmail } = useStore(client.sessionStore);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [request, setRequest] = useState<SignInRequest>({
    serverAddress: hubUrl ?? '',
    email: expiredEmail ?? '',
    inviteCode: route.params?.inviteCode,
  });

  async function sendCode(nextRequest: SignInRequest) {
    await client.setServerAddress(nextRequest.serverAddress);
    await client.requestCode(nextRequest);
    setRequest(nextRequest);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return (
      <Screen
        layout="form"
        leading={<IconButton icon="back" label="Back" onPress={() => setIsCodeSent(false)} />}
      >
        <FormIntro
          icon="mail"
          title="Check your email"
          message={`Enter the code sent to ${request.email}. It works for 10 minutes.`}
        />
        <CodeForm
          onSubmit={(code) => client.verifyCode({ ...request, code })}
          onResend={() => client.requestCode(request)}
        />
      </Screen>
    );
  }

  return (
    <Screen layout="form" leading={expiredEmail ? null : undefined}>
      <FormIntro
        icon="person"
        title="Sign in"
        message="We’ll email you a 6-digit code. If you are new here, this also creates your account."
      />
      {expiredEmail ? (
        <Notice message="You were signed out. Your transfers and backups continue when you sign in again." />
      ) : null}
      <EmailForm initialRequest={request} onSubmit={sendCode} />
    </Screen>
  );
}
