import { router } from 'expo-router';
import { useState } from 'react';

import { DELETION_DAYS } from '@/core/formats/wire/accounts';
import { Button, ListGroup, ListRow, Screen, Section, Sheet, Text } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSession, useSessionStatus } from '@/providers/account';

import { DeletionBanner } from './DeletionBanner';
import { ForgotPassword } from '../auth/ForgotPassword';
import { PasswordCheckForm } from '../auth/PasswordCheckForm';
import { SessionEndedBanner } from '../auth/SessionEndedBanner';
import { StateDutyRow } from '../StateDutyRow';

export function DeleteAccountScreen() {
  const { deleteAt, ended } = useSessionStatus();
  const [confirming, setConfirming] = useState(false);
  const footer = !deleteAt && !ended && (
    <Button label="Delete my account" variant="danger" onPress={() => setConfirming(true)} />
  );
  return (
    <Screen narrow title="Delete account" onBack={goBack} footer={footer}>
      <SessionEndedBanner />
      <DeletionBanner />
      <Section title="Keep your journal first">
        <Text ink="secondary">Deleting your account doesn’t end your duty to keep your journal.</Text>
        <ListGroup>
          <StateDutyRow
            duty="leaving"
            label="Leaving office"
            otherwise="Ask your commissioning office how long to keep your journal."
          />
          <ListRow
            icon="archive-outline"
            label="Export archive"
            detail="A full copy that opens without Sealbook"
            onPress={() => router.navigate('/settings/archive')}
          />
        </ListGroup>
      </Section>
      <Section title="What happens">
        <ListGroup>
          <ListRow
            icon="time-outline"
            label={`You have ${DELETION_DAYS} days to change your mind`}
            detail="Sealbook works as usual until then. We’ll email you the date."
          />
          <ListRow
            icon="trash-outline"
            label="Then your account and backup are erased"
            detail="A phone keeps its own copy until you sign out there."
          />
          <ListRow
            icon="card-outline"
            label="A subscription doesn’t end by itself"
            detail="If you pay through the App Store or Google Play, cancel it there."
          />
        </ListGroup>
      </Section>
      {confirming && <ConfirmSheet onClose={() => setConfirming(false)} />}
    </Screen>
  );
}

function ConfirmSheet({ onClose }: { onClose(): void }) {
  const { requestDeletion } = useSession();
  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <ForgotPassword>
        <PasswordCheckForm
          destructive
          submitLabel={`Delete in ${DELETION_DAYS} days`}
          check={(password) => requestDeletion(password).then(onClose)}
        />
      </ForgotPassword>
    </Sheet>
  );
}
