import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { Button, Column, Screen, Text } from '@/design';

import { EmailField } from './EmailField';
import { ResetCodeForm } from './ResetCodeForm';
import { useResetRequest } from './useResetRequest';

export function ResetPasswordScreen() {
  const typedBefore = useLocalSearchParams().email;
  const [email, setEmail] = useState(typeof typedBefore === 'string' ? typedBefore : '');
  const { sentTo, request, haveCode, startOver } = useResetRequest(email);

  if (sentTo) {
    return (
      <Screen narrow title="Check your email" onBack={startOver}>
        <Text ink="secondary">If {sentTo} has a Sealbook account, a code is on its way there.</Text>
        <ResetCodeForm email={sentTo} />
      </Screen>
    );
  }
  return (
    <Screen narrow title="Reset your password" onBack={() => router.dismissTo('/sign-in')}>
      <Text ink="secondary">
        We’ll email you a code. To open your journal afterward, you’ll also need your recovery key, your
        previous password or a phone that is still signed in.
      </Text>
      <Column gap="sm">
        <Form submitLabel="Email me a code" submission={request}>
          <EmailField
            value={email}
            error={request.errorAt('email') ?? haveCode.errorAt('email')}
            enterKeyHint="send"
            onChangeText={setEmail}
            onSubmitEditing={request.submit}
          />
        </Form>
        <Button label="I already have a code" variant="text" onPress={haveCode.submit} />
      </Column>
    </Screen>
  );
}
