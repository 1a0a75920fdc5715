import { useState } from 'react';

import { useSubmission } from '@/components/fields/useSubmission';
import { saveCommission } from '@/core/account/setup';
import { toTypedCommission } from '@/core/account/typed-commission';
import { commission, type Commission } from '@/core/model/entry';
import type { DeviceValue } from '@/core/model/journal';
import { Banner, Screen, Text } from '@/design';
import { useSignOut } from '@/features/account/auth/useSignOut';
import { useSession } from '@/providers/account';
import { useDeviceValue } from '@/providers/journal';

import { CommissionForm } from '../commissions/CommissionForm';
import { RulesStep } from '../commissions/RulesStep';

/** Waits here while the notary reads the rules, so that the state can still be changed and a restart loses nothing. */
const ENTERED: DeviceValue<Commission> = { name: 'setup-commission', schema: commission };

export function CommissionSteps() {
  const { journal, email } = useSession();
  const signOut = useSignOut();
  const entered = useDeviceValue(ENTERED);
  const [typed, setTyped] = useState(() => toTypedCommission(entered));
  const [editing, setEditing] = useState(false);
  const accept = useSubmission(async () => {
    if (entered) await saveCommission(journal, entered);
    await journal.device.write(ENTERED, undefined);
  });

  if (!entered || editing) {
    return (
      <Screen narrow title="Your commission" subtitle="Step 1 of 3">
        <Text ink="secondary">These details go on every entry. You can update them when you renew.</Text>
        <CommissionForm
          typed={typed}
          onChange={setTyped}
          submitLabel="Continue"
          onSubmit={(read) => journal.device.write(ENTERED, read).then(() => setEditing(false))}
        />
        <Banner
          tone="neutral"
          icon="mail-outline"
          message={`Signed in as ${email}. Password resets go there, so check the spelling.`}
          action={{ label: 'Sign out', onPress: signOut }}
        />
      </Screen>
    );
  }

  return (
    <RulesStep state={entered.state} subtitle="Step 2 of 3" accept={accept} onBack={() => setEditing(true)} />
  );
}
