import { AmountField } from '@/components/fields/AmountField';
import { LIMITS } from '@/core/limits';
import { formatMoney } from '@/core/model/display';
import { actFeesCents, parseNotarialFee, stateMaximumCents } from '@/core/rules/draft/fees';
import { usualFeeCents } from '@/core/rules/draft/habits';
import { countActs } from '@/core/rules/draft/parts';
import { entrySlot } from '@/core/rules/draft/slots';
import { toTypedMoney } from '@/core/rules/typing/amounts';
import { Chip, Row } from '@/design';

import { useDraft, useEditing } from '../editing';
import { SlotField } from '../Field';
import { useHabits } from '../useHabits';

export function NotarialFeeField({ required }: { required: boolean }) {
  const { state } = useEditing().commission;
  const maximum = useDraft((draft) => stateMaximumCents(draft, state));
  const fee = useDraft((draft) => parseNotarialFee(draft).value) ?? 0;
  const aboveMaximum = !!maximum &&
    fee > maximum && { hint: `This is above the state maximum of ${formatMoney(maximum)}.` };
  const actFees = useDraft(actFeesCents);
  const fromActs = actFees !== undefined && {
    placeholder: toTypedMoney(actFees),
    hint: `The fees per act add up to ${formatMoney(actFees)}.`,
  };
  return (
    <SlotField slot={entrySlot('fee')}>
      {(typing) => (
        <>
          <AmountField amount="feeCents" required={required} {...fromActs} {...aboveMaximum} {...typing} />
          {!typing.value && !fromActs && (
            <FeeChips maximum={maximum} onPick={(cents) => typing.onChangeText(toTypedMoney(cents))} />
          )}
        </>
      )}
    </SlotField>
  );
}

function FeeChips({ maximum, onPick }: { maximum?: number; onPick(cents: number): void }) {
  const usual = usualFeeCents(useHabits(), useDraft(countActs));
  return (
    <Row wrap>
      {!!usual && <Chip label={`Usual ${formatMoney(usual)}`} onPress={() => onPick(usual)} />}
      {!!maximum && maximum !== usual && maximum <= LIMITS.feeCents && (
        <Chip label={`State maximum ${formatMoney(maximum)}`} onPress={() => onPick(maximum)} />
      )}
      <Chip label="No charge" onPress={() => onPick(0)} />
    </Row>
  );
}
