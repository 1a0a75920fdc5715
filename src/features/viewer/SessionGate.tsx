import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Banner, Button, Card, Column, LayerHost, Row, Screen, SealMark, Text } from '@/design';
import { CredentialsForm } from '@/features/account/auth/CredentialsForm';
import { useServices } from '@/providers/services';

import { Workspace } from './later';
import { useViewerSession } from './session-store';
import { prepareSignIn, signIn } from './sign-in';

/** Stands in for any page of the journal until the notary signs in, so a link to an entry still leads there. */
export function SessionGate() {
  const services = useServices();
  const queries = useQueryClient();
  const { session, notice } = useViewerSession();
  if (session) return <Workspace />;
  return (
    <LayerHost>
      <Screen narrow>
        <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
          <Column align="center" gap="sm">
            <SealMark size={72} />
            <Text level={1} variant="hero">
              Sealbook
            </Text>
            <Text ink="secondary" centered>
              Search and print your notary journal. It is decrypted in this tab, and forgotten when you close
              it.
            </Text>
          </Column>
          {!!notice && <Banner message={notice} />}
          <Card>
            <CredentialsForm
              submitLabel="Sign in"
              onChangeEmail={() => void prepareSignIn(services)}
              onSubmit={(email, password) => signIn(services, queries, email, password)}
            />
            <Text variant="supporting" ink="secondary" centered>
              Forgot your password? Reset it in the phone app.
            </Text>
          </Card>
          <Row wrap justify="center">
            <Button
              label="Verify an archive"
              role="link"
              variant="text"
              icon="shield-checkmark-outline"
              onPress={() => router.navigate('/verify')}
            />
            <Button label="Privacy" role="link" variant="text" onPress={() => router.navigate('/privacy')} />
          </Row>
        </Column>
      </Screen>
    </LayerHost>
  );
}
