import { router } from 'expo-router';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useFormExit } from '@/components/fields/useFormExit';
import { useSubmission } from '@/components/fields/useSubmission';
import { addCommission, type EnteredCommission } from '@/core/account/commissions';
import { toTypedCommission } from '@/core/account/typed-commission';
import { commissionIn } from '@/core/model/commissions';
import { stateName } from '@/core/rules/commission';
import { Screen, Text, useConfirm } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';

import { CommissionForm } from './CommissionForm';
import { RulesStep } from './RulesStep';

export function AddStateScreen() {
  const journal = useJournal();
  const confirm = useConfirm();
  const held = useCommissions();
  const [opened] = useState(() => toTypedCommission({ fullName: commissionIn(held)?.fullName }));
  const [typed, setTyped] = useState(opened);
  const [entered, setEntered] = useState<EnteredCommission>();
  const [added, setAdded] = useState<{ closingId?: string }>();
  useFormExit({
    changed: !shallow(typed, opened),
    saved: !!added,
    onward: added?.closingId
      ? () => router.replace(`/settings/commissions/${added.closingId}/close`)
      : undefined,
  });

  const accept = useSubmission(async () => {
    if (!entered) return;
    const [other, ...more] = held.filter(({ open }) => open);
    await addCommission(journal, entered);
    const leaving =
      other &&
      more.length === 0 &&
      (await confirm({
        title: `${stateName(entered)} is added`,
        message: `If you no longer notarize in ${stateName(other)}, close that commission next. With both open, each entry shows which one it is under.`,
        confirmLabel: `I have left ${stateName(other)}`,
        cancelLabel: 'Keep both',
      }));
    setAdded({ closingId: leaving ? other.id : undefined });
  });

  const check = (commission: EnteredCommission) =>
    commissionIn(held, commission.state)?.open
      ? { state: `You already hold a commission in ${stateName(commission)}. Go back and choose Renew.` }
      : {};

  if (entered) {
    return (
      <RulesStep
        state={entered.state}
        subtitle="Step 2 of 2"
        accept={accept}
        onBack={() => setEntered(undefined)}
      />
    );
  }
  return (
    <Screen narrow title="Add a state" subtitle="Step 1 of 2" onBack={goBack}>
      <Text ink="secondary">
        It gets its own template. Your entries stay in one journal, with one run of numbers.
      </Text>
      <CommissionForm
        typed={typed}
        onChange={setTyped}
        check={check}
        submitLabel="Continue"
        onSubmit={async (commission) => setEntered(commission)}
      />
    </Screen>
  );
}
