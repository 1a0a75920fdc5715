import { actTypeOf, isDeclined, kindOf, partiesOn } from './parts';
import { LIMITS } from '../../limits';
import { oncePerObject, sum } from '../../lists';
import { formatMoney } from '../../model/display';
import type { Draft } from '../../model/draft';
import { feeCapCents, splitFee, type ChargedDocument } from '../states';
import { parseMoney } from '../typing/amounts';

export interface FeeRules {
  state: string;
  /** What the notary usually charges for an act that has no cap. */
  ownRateCents?: number;
}

/** The caps that are known are for acts in person. */
const UNCAPPED: FeeRules = { state: '' };

type FeeKey = 'jobFee' | 'fee' | 'otherFee';

export interface Fees {
  notarialCents?: number;
  otherCents?: number;
  /** Each line's fee, in the order of the documents and their acts. */
  lines?: number[][];
  error?: { key: FeeKey; message: string };
}

const refused = (key: FeeKey, message: string): Fees => ({ error: { key, message } });

const chargedIn = oncePerObject((draft: Draft): ChargedDocument[] =>
  draft.documents.map((document) => {
    const feeCents = parseMoney(document.typed.actFee).value;
    return {
      actType: actTypeOf(draft, document),
      kind: kindOf(document),
      acts: partiesOn(draft, document).map((party) =>
        isDeclined(document, party) ? { declinedReason: 'Declined' } : { feeCents },
      ),
    };
  }),
);

/** A notarial fee that the notary gave outright goes onto the lines whole, even above their caps. */
function spread(cents: number, documents: ChargedDocument[], state: string): number[][] | undefined {
  return [state, UNCAPPED.state]
    .map((capsOf) => splitFee(capsOf, cents, documents).value)
    .find((split) => split?.otherCents === 0)?.lines;
}

/** Works out whichever of the job's fee, its two parts and each line's share were not typed. They always agree. */
export function feesOf(draft: Draft, rules: FeeRules): Fees {
  const { state, ownRateCents } = draft.mode === 'remote' ? UNCAPPED : rules;
  const typed: Partial<Record<FeeKey, number>> = {};
  for (const key of ['jobFee', 'fee', 'otherFee'] as const) {
    const { value, error } = parseMoney(draft.typed[key]);
    if (error) return refused(key, error);
    typed[key] = value;
  }
  const { jobFee, otherFee } = typed;
  // This runs at every keystroke, and most drafts have no fee until the end.
  if ((jobFee ?? typed.fee) === undefined && !draft.documents.some((one) => one.typed.actFee))
    return { otherCents: otherFee };

  const documents = chargedIn(draft);
  const acts = documents.flatMap((document) => document.acts).filter(({ declinedReason }) => !declinedReason);

  if (jobFee !== undefined && typed.fee === undefined && otherFee === undefined) {
    const { value, error = '' } = splitFee(state, jobFee, documents, ownRateCents);
    return value ? { ...value, otherCents: value.otherCents || undefined } : refused('jobFee', error);
  }

  const perAct = acts.flatMap(({ feeCents }) => feeCents ?? []);
  const fromActs = perAct.length > 0 ? sum(perAct) : undefined;
  const notarialCents = typed.fee ?? (jobFee === undefined ? fromActs : jobFee - (otherFee ?? 0));
  if (notarialCents === undefined) return { otherCents: otherFee };

  const otherCents = otherFee ?? ((jobFee ?? notarialCents) - notarialCents || undefined);
  const parts = [notarialCents, otherCents ?? 0];
  if (jobFee !== undefined && (sum(parts) !== jobFee || parts.some((part) => part < 0))) {
    const key = typed.fee === undefined ? 'otherFee' : 'fee';
    return refused(
      key,
      `The notarial fee and the other fees must add up to the fee of ${formatMoney(jobFee)}.`,
    );
  }

  const addsUp = `The fees per act add up to ${formatMoney(fromActs ?? 0)}.`;
  if (notarialCents > LIMITS.feeCents) {
    return refused('fee', `${addsUp} The most for one entry is ${formatMoney(LIMITS.feeCents)}.`);
  }
  const lines = spread(notarialCents, documents, state);
  return lines || acts.length === 0
    ? { notarialCents, otherCents, lines }
    : refused('fee', `${addsUp} Change them, or clear this fee.`);
}

export const stateMaximumCents = (draft: Draft, state: string): number | undefined =>
  draft.mode === 'remote' ? undefined : feeCapCents(state, chargedIn(draft));
