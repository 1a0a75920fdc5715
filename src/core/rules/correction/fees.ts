import { LIMITS } from '../../limits';
import { sum } from '../../lists';
import { correctedEntry } from '../../model/corrected';
import { formatMoney } from '../../model/display';
import type { EntryRecord, FieldChange } from '../../model/entry';
import { performedActsOf, type Act } from '../../model/parts';
import { splitFee } from '../states';

interface Fees {
  totalCents?: number;
  /** Lines whose fees follow from the total. */
  lines?: FieldChange[];
  error?: string;
}

const feesOf = (acts: Act[]) => sum(acts.map(({ feeCents = 0 }) => feeCents));

/** As the editor would, among the lines that this correction gives no fee. Past the state's caps, evenly. */
function sharedOut(
  { commission, documents }: EntryRecord,
  acts: Act[],
  given: Act[],
  totalCents: number,
): Fees {
  const charged = documents.map((document) => ({
    ...document,
    acts: acts
      .filter((act) => act.document === document)
      .map((act) => ({ act, feeCents: given.includes(act) ? act.feeCents : undefined })),
  }));
  const capped = splitFee(commission.state, totalCents, charged);
  const { value, error } = capped.value?.otherCents ? splitFee('', totalCents, charged) : capped;
  if (!value) return { error };
  if (value.otherCents)
    return {
      error: `The lines’ fees add up to ${formatMoney(value.notarialCents)}. Make this fee the same.`,
    };

  const shares = value.lines.flat();
  const lines = charged
    .flatMap((document) => document.acts)
    .flatMap(({ act }, at) =>
      act.feeCents === shares[at] ? [] : { line: act.line, key: 'feeCents', value: String(shares[at]) },
    );
  return { totalCents, lines: lines.sort((one, other) => one.line - other.line) };
}

/** Keeps the entry's notarial fee the sum of its lines', whichever of them a correction changes. */
export function feesAfter(before: EntryRecord, fields: FieldChange[], typedCents?: number): Fees {
  const after = correctedEntry(before, [{ text: '', fields }]);
  const acts = performedActsOf(after);
  const given = acts.filter((act) => fields.some(({ key, line }) => key === 'feeCents' && line === act.line));
  // Most entries of format 1 have a total alone.
  const itemized = acts.length > 0 && acts.every(({ feeCents }) => feeCents !== undefined);

  if (typedCents === undefined) {
    if (given.length === 0) return {};
    const earlier = performedActsOf(before);
    const rise = sum(
      acts.map((act, at) => (act.feeCents ?? 0) - (earlier[at]?.feeCents ?? act.feeCents ?? 0)),
    );
    const totalCents = Math.max(feesOf(acts), itemized ? 0 : (before.amounts.feeCents ?? 0) + rise);
    if (totalCents <= LIMITS.feeCents) return { totalCents };
    return { error: `The lines’ fees can add up to at most ${formatMoney(LIMITS.feeCents)}.` };
  }
  if (typedCents > 0 && acts.length === 0) return { error: 'A declined act has no notarial fee.' };
  if (itemized) return sharedOut(after, acts, given, typedCents);
  if (typedCents >= feesOf(acts)) return { totalCents: typedCents };
  return { error: `The lines’ fees add up to ${formatMoney(feesOf(acts))}. Correct them too.` };
}
