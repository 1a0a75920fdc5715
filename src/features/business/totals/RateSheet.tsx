import { useState } from 'react';

import { useDiscardQuestion } from '@/components/fields/useDiscardQuestion';
import type { Profile } from '@/core/model/settings';
import { IRS_RATES_PAGE, parseRate, toTypedRate } from '@/core/rules/business/mileage-rates';
import { Button, Sheet, TextField } from '@/design';
import { useBrowse } from '@/providers/useBrowse';
import { useChangeSetting } from '@/providers/useChangeSetting';

export function RateSheet({ year, profile, onClose }: { year: string; profile: Profile; onClose(): void }) {
  const changeProfile = useChangeSetting('profile');
  const mayDiscard = useDiscardQuestion();
  const browse = useBrowse();
  const savedRate = profile.mileageRates[year];
  const [opened] = useState(savedRate ? toTypedRate(savedRate) : '');
  const [typed, setTyped] = useState(opened);
  const [tried, setTried] = useState(false);
  const { value: rate, error } = parseRate(typed);

  async function save() {
    setTried(true);
    if (error) return;
    if (typed === opened) return onClose();
    const saved = await changeProfile((current = profile) => {
      const { [year]: _replaced, ...others } = current.mileageRates;
      return { ...current, mileageRates: rate ? { ...others, [year]: rate } : others };
    });
    if (saved) onClose();
  }

  async function leave() {
    if (typed === opened || (await mayDiscard())) onClose();
  }

  return (
    <Sheet
      title={`Mileage rate for ${year}`}
      onClose={leave}
      footer={
        <>
          <Button label="Save" onPress={save} />
          <Button
            label="Look it up at irs.gov"
            icon="open-outline"
            variant="text"
            onPress={() => browse(IRS_RATES_PAGE)}
          />
        </>
      }
    >
      <TextField
        autoFocus
        label="Cents per mile"
        inputMode="decimal"
        hint="The IRS standard rate for business driving"
        value={typed}
        error={tried ? error : undefined}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
