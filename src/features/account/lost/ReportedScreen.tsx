import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { Button, Card, MessageScreen, Sheet, SPACE, Text } from '@/design';
import { useSession } from '@/providers/account';

import { PasswordField } from '../auth/PasswordField';
import { RecoveryKeyField } from '../auth/RecoveryKeyForm';
import { ResumeForm } from '../auth/ResumeForm';
import { SupportRows } from '../support/SupportRows';

const DISPUTE = 'I didn’t report a phone';

export function ReportedScreen() {
  const [disputing, setDisputing] = useState(false);
  return (
    <MessageScreen
      icon="lock-closed"
      title="A phone was reported lost"
      message="Enter your current password to show that this one is still yours. Nothing on it was erased."
    >
      <Card style={{ paddingBottom: SPACE.xs }}>
        <ResumeForm />
      </Card>
      <Button label={DISPUTE} variant="text" onPress={() => setDisputing(true)} />
      {disputing && (
        <Sheet title={DISPUTE} onClose={() => setDisputing(false)}>
          <DisputeForm />
          <SupportRows />
        </Sheet>
      )}
    </MessageScreen>
  );
}

function DisputeForm() {
  const { disputeReport } = useSession();
  const [password, setPassword] = useState('');
  const [key, setKey] = useState('');
  const dispute = useSubmission(() => disputeReport(password, key), [password, key]);
  return (
    <Form submitLabel="Open this phone’s copy" submission={dispute}>
      <Text ink="secondary">
        Someone else may have taken over your account. Open the journal on this phone with the password and
        recovery key that you had, export an archive, and contact support.
      </Text>
      <PasswordField
        label="Earlier password"
        value={password}
        error={dispute.errorAt('password')}
        onChangeText={setPassword}
        onSubmitEditing={dispute.submit}
      />
      <RecoveryKeyField value={key} onChangeText={setKey} onSubmitEditing={dispute.submit} />
    </Form>
  );
}
