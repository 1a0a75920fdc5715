import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TRIAL_DAYS } from '@/core/formats/wire/subscription';
import { Banner, Button, Card, Column, Screen, SealMark, SPACE, Text } from '@/design';
import { useAccount, useAccountState } from '@/providers/account';

import { CredentialsForm } from './CredentialsForm';
import { useResetAwaited } from './useResetRequest';

export function SignInScreen() {
  const account = useAccount();
  const state = useAccountState();
  const [email, setEmail] = useState('');
  const codeSentTo = useResetAwaited();
  const reset = () => router.navigate({ pathname: '/reset-password', params: { email } });
  return (
    <Screen narrow>
      <Column gap="xl" justify="center" style={styles.page}>
        <Column align="center">
          <SealMark size={72} />
          <Column gap="xs">
            <Text level={1} variant="hero" centered>
              Sealbook
            </Text>
            <Text ink="secondary" centered>
              Your notary journal, always with you.
            </Text>
          </Column>
        </Column>
        {state.status === 'signed-out' && state.setAside && (
          <Banner
            title="Sign in to restore your journal"
            message="This phone held a journal that it has no key for, as happens after a move to a new phone. That copy was set aside, not erased."
          />
        )}
        {!!codeSentTo && (
          <Banner
            icon="mail-outline"
            message={`You asked for a reset code for ${codeSentTo}.`}
            action={{ label: 'Enter the code', onPress: reset }}
          />
        )}
        <Card gap="xs" style={styles.card}>
          <CredentialsForm submitLabel="Sign in" onSubmit={account.signIn} onChangeEmail={setEmail} />
          <Button label="Forgot your password?" variant="text" onPress={reset} />
        </Card>
        <Column gap="sm">
          <Button
            label="Create an account"
            variant="tinted"
            onPress={() => router.navigate('/create-account')}
          />
          <Text variant="supporting" ink="secondary" centered>
            Free for {TRIAL_DAYS} days. No card needed.
          </Text>
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: SPACE.lg },
  card: { paddingBottom: SPACE.xs },
});
