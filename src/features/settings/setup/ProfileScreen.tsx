import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useFormExit } from '@/components/fields/useFormExit';
import { saveCommission } from '@/core/account/setup';
import { toTypedCommission } from '@/core/account/typed-commission';
import type { Commission } from '@/core/model/entry';
import { Screen, Text, useToast } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSession } from '@/providers/account';
import { useSetting } from '@/providers/journal';

import { CommissionForm } from './CommissionForm';
import { useOfferPreset } from '../states/useOfferPreset';

export function ProfileScreen() {
  const { journal, email } = useSession();
  const current = useSetting('profile')?.commission;
  const [opened] = useState(current);
  const [typed, setTyped] = useState(() => toTypedCommission(opened));
  const [saved, setSaved] = useState(false);
  useFormExit({ changed: !shallow(typed, toTypedCommission(opened)), saved });
  const offerPreset = useOfferPreset();
  const toast = useToast();

  async function save(commission: Commission) {
    const moved = commission.state !== opened?.state;
    await saveCommission(journal, commission, opened);
    toast('Commission saved');
    if (moved) await offerPreset(commission.state);
    setSaved(true);
  }

  return (
    <Screen narrow title="Profile and commission" subtitle={email} onBack={goBack}>
      <Text ink="secondary">
        Changes apply to new entries. Submitted entries keep the commission they were made under.
      </Text>
      <CommissionForm typed={typed} onChange={setTyped} submitLabel="Save" onSubmit={save} />
    </Screen>
  );
}
