import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { Screen, Text } from '@/design';
import { useAccount } from '@/providers/account';

import { EmailField } from './EmailField';
import { ResetCodeForm } from './ResetCodeForm';

export function ResetPasswordScreen() {
  const account = useAccount();
  const typedBefore = useLocalSearchParams().email;
  const [email, setEmail] = useState(typeof typedBefore === 'string' ? typedBefore : '');
  const [sent, setSent] = useState(false);
  const request = useSubmission(() => account.requestReset(email).then(() => setSent(true)), [email]);

  if (sent) {
    return (
      <Screen narrow title="Check your email" onBack={() => setSent(false)}>
        <Text ink="secondary">If {email.trim()} has a Sealbook account, a code is on its way there.</Text>
        <ResetCodeForm email={email} />
      </Screen>
    );
  }
  return (
    <Screen narrow title="Reset your password" onBack={() => router.dismissTo('/sign-in')}>
      <Text ink="secondary">
        We’ll email you a code. To open your journal afterward, you’ll also need your recovery key, your
        previous password or a phone that is still signed in.
      </Text>
      <Form submitLabel="Email me a code" submission={request}>
        <EmailField
          value={email}
          error={request.errorAt('email')}
          enterKeyHint="send"
          onChangeText={setEmail}
          onSubmitEditing={request.submit}
        />
      </Form>
    </Screen>
  );
}
