import { formatCount, formatMiles, formatMoney } from '@/core/model/display';
import type { Draft } from '@/core/model/draft';
import { entrySlot } from '@/core/rules/draft/slots';
import { listInWords } from '@/core/rules/states/wording';
import { parseMiles, parseMoney, parseStamps } from '@/core/rules/typing/amounts';
import { cleanLine } from '@/core/rules/typing/text';
import { ActionRow, Button, ListGroup, ListRow, Pill, Section } from '@/design';

import { useDraft, useEditing } from '../editing';
import { detailFields, detailsTitle } from './DetailsSheet';
import { useFeeOffers } from './FeeRows';
import { useFees } from './useFees';
import { useProblemOf } from '../inputs/useSlot';

const LONGEST_MENTION = 40;

const shortened = (text: string) =>
  text.length > LONGEST_MENTION ? `${text.slice(0, LONGEST_MENTION)}…` : text;

/** A few words on what a field holds, if it holds anything. */
function mentionOf({ typed, customValues }: Draft, key: string, label: string) {
  const inWords = ({ value }: { value?: number }, show: (amount: number) => string) =>
    value !== undefined && show(value);
  if (key === 'fees') return inWords(parseMoney(typed.travelFee), (cents) => `${formatMoney(cents)} travel`);
  if (key === 'mileage') return inWords(parseMiles(typed.mileage), (tenths) => `${formatMiles(tenths)} mi`);
  if (key === 'stamps') return inWords(parseStamps(typed.stamps), (count) => formatCount(count, 'stamp'));
  const text = cleanLine({ ...typed, ...customValues }[key]);
  return text && `${label}: ${shortened(text)}`;
}

/** One row for the fee and the entry's other fields, which its sheet has in the notary's order. */
export function DetailsSection() {
  const { template, current, edit, openSheet, sheetAt } = useEditing();
  const fields = detailFields(template);
  const charges = fields.some(({ key }) => key === 'fees');
  const { totalCents, split, error } = useFees();
  const mentions = useDraft((draft) => fields.map(({ key, label }) => mentionOf(draft, key, label)));
  const usual = useDraft(({ typed }) => typed.jobFee !== current().typed.jobFee);
  const problem = useProblemOf((spot) => sheetAt(spot)?.name === 'details');
  if (fields.length === 0) return null;

  const others = fields.filter(({ key }) => key !== 'fees').map(({ label }) => label);
  const said = [split, ...mentions].filter(Boolean).join(' · ');
  const invite = (labels: string[]) => `Add ${listInWords(labels, 'or').toLowerCase()}`;

  function words() {
    if (!charges) return { label: listInWords(others), detail: said };
    if (totalCents === undefined) return { label: invite(['a fee', ...(said ? [] : others)]), detail: said };
    return { label: formatMoney(totalCents), detail: said || (others.length > 0 ? invite(others) : '') };
  }

  return (
    <Section title={detailsTitle(template)}>
      <ListGroup>
        <ListRow
          testID="details"
          strong={totalCents !== undefined}
          {...words()}
          error={problem ?? error}
          status={usual && <Pill label="Usual" />}
          onPress={() => openSheet({ name: 'details' })}
        />
        {charges && totalCents === undefined && !error && (
          <QuickFees onPick={(cents) => edit(entrySlot('jobFee').write(formatMoney(cents)))} />
        )}
      </ListGroup>
    </Section>
  );
}

function QuickFees({ onPick }: { onPick(cents: number): void }) {
  const offers = useFeeOffers();
  if (offers.length === 0) return null;
  // Two fit on a line: the likeliest, and no charge.
  return (
    <ActionRow>
      {offers
        .filter((_, at) => at === 0 || at === offers.length - 1)
        .map(({ label, cents }) => (
          <Button key={label} label={label} variant="text" onPress={() => onPick(cents)} />
        ))}
    </ActionRow>
  );
}
