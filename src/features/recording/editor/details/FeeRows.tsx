import { ChipRow } from '@/components/fields/ChipRow';
import { LIMITS } from '@/core/limits';
import { formatMoney } from '@/core/model/display';
import { stateMaximumCents } from '@/core/rules/draft/fees';
import { usualFeeCents } from '@/core/rules/draft/habits';
import { countActs } from '@/core/rules/draft/parts';
import { entrySlot } from '@/core/rules/draft/slots';
import { Chip } from '@/design';

import { useDraft, useEditing } from '../editing';
import { useFees } from './useFees';
import { AmountRow } from '../inputs/AmountRow';

const JOB_FEE = entrySlot('jobFee');
const NOTARIAL_FEE = entrySlot('fee');
const OTHER_FEE = entrySlot('otherFee');
const TRAVEL_FEE = entrySlot('travelFee');

/** Fees that are one tap away once there is an act, the likeliest first. */
export function useFeeOffers(): { label: string; cents: number }[] {
  const { commission, habits } = useEditing();
  const acts = useDraft(countActs);
  const maximum = useDraft((draft) => stateMaximumCents(draft, commission.state));
  if (acts === 0) return [];
  const usual = usualFeeCents(habits, acts);
  const offer = (name: string, cents?: number) =>
    cents && cents <= LIMITS.feeCents ? [{ label: `${name} ${formatMoney(cents)}`, cents }] : [];
  return [
    ...offer('Usual', usual),
    ...(maximum === usual ? [] : offer('State maximum', maximum)),
    { label: 'No charge', cents: 0 },
  ];
}

const workedOut = (cents?: number) => (cents === undefined ? undefined : formatMoney(cents));

/** The job's fee is typed once. Its two parts show as they were worked out, and either can be typed over. */
export function FeeRows({ required }: { required: boolean }) {
  const { commission, edit } = useEditing();
  const { totalCents, notarialCents, otherCents, split, error } = useFees();
  const offers = useFeeOffers();
  const maximum = useDraft((draft) => stateMaximumCents(draft, commission.state));
  const tooHigh = maximum !== undefined && (notarialCents ?? 0) > maximum;
  return (
    <>
      <AmountRow
        slot={JOB_FEE}
        amount="feeCents"
        label="Fee for the job"
        required={required}
        placeholder={workedOut(totalCents)}
        hint={split}
      />
      {totalCents === undefined && !error && offers.length > 0 && (
        <ChipRow>
          {offers.map(({ label, cents }) => (
            <Chip key={label} label={label} onPress={() => edit(JOB_FEE.write(formatMoney(cents)))} />
          ))}
        </ChipRow>
      )}
      <AmountRow
        slot={NOTARIAL_FEE}
        amount="feeCents"
        placeholder={workedOut(notarialCents)}
        hint={tooHigh ? `This is above the state maximum of ${formatMoney(maximum)}.` : undefined}
      />
      <AmountRow slot={OTHER_FEE} amount="otherFeeCents" placeholder={workedOut(otherCents)} />
      <AmountRow slot={TRAVEL_FEE} amount="travelFeeCents" placeholder="On top of the fee" />
    </>
  );
}
