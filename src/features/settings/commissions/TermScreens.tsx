import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useFormExit } from '@/components/fields/useFormExit';
import { addCommission, correctCommission, type EnteredCommission } from '@/core/account/commissions';
import {
  checkRenewal,
  readCommission,
  toTypedCommission,
  toTypedRenewal,
  type CommissionErrors,
  type TypedCommission,
} from '@/core/account/typed-commission';
import { Screen, Text, useToast } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useJournal } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { CommissionForm } from './CommissionForm';
import { forCommission, type AboutCommission } from './route-commission';

interface TermFormProps {
  title: string;
  about: string;
  done: string;
  initial: TypedCommission;
  check?(entered: EnteredCommission): CommissionErrors;
  onSave(entered: EnteredCommission, opened?: EnteredCommission): Promise<void>;
}

function TermForm({ title, about, done, initial, check, onSave }: TermFormProps) {
  const toast = useToast();
  const [opened] = useState(initial);
  const [typed, setTyped] = useState(opened);
  const [saved, setSaved] = useState(false);
  useFormExit({ changed: !shallow(typed, opened), saved });

  async function save(entered: EnteredCommission) {
    await onSave(entered, readCommission(opened).commission);
    toast(done);
    setSaved(true);
  }

  return (
    <Screen narrow title={title} subtitle={opened.state} onBack={goBack}>
      <Text ink="secondary">{about}</Text>
      <CommissionForm
        sameState
        typed={typed}
        onChange={setTyped}
        check={check}
        submitLabel="Save"
        onSubmit={save}
      />
    </Screen>
  );
}

function Renew({ commission }: AboutCommission) {
  const journal = useJournal();
  return (
    <TermForm
      title="Renew commission"
      about="Copy these from your new commission, whose number may differ. Acts before its first day stay under the old one, and your template carries over."
      done="Commission renewed"
      initial={toTypedRenewal(commission, useToday())}
      check={(entered) => checkRenewal(commission, entered)}
      onSave={(entered) => addCommission(journal, entered)}
    />
  );
}

function Correct({ commission }: AboutCommission) {
  const journal = useJournal();
  return (
    <TermForm
      title="Correct details"
      about="For a mistake or a new name. Submitted entries keep what they say, and stay under this commission. For a new term, go back and choose Renew."
      done="Commission saved"
      initial={toTypedCommission(commission)}
      onSave={(entered, opened) => correctCommission(journal, commission.id, entered, opened)}
    />
  );
}

export const RenewScreen = forCommission(Renew);
export const CorrectScreen = forCommission(Correct);
