import { changeDocuments, lacksDate } from './document-edits';
import { fieldOf } from './fields';
import { SIGNERS_ADDRESS, usualAmounts, type Habits } from './habits';
import { addressOf, isAllDeclined, countActs, findDocument, peopleIn } from './parts';
import { dayOfAct } from './timing';
import { formatMoney } from '../../model/display';
import type { Draft, Edit } from '../../model/draft';
import type { Template } from '../../model/template';
import { toTypedDate } from '../typing/date';

/** A protected address must not come back as the place. */
export function signersAddress(draft: Draft): string | undefined {
  const signer = peopleIn(draft, 'signer').find(({ typed }) => typed.street);
  if (!signer || draft.mode === 'remote' || signer.typed.protectedAddress === 'yes') return undefined;
  return addressOf(signer);
}

/**
 * The draft as the editor shows it and Submit reads it: with the usual place, fee, stamps and dates wherever
 * nothing was entered. They are not stored, so they follow the signers and documents. An emptied field stays empty.
 */
export function withHabits(draft: Draft, habits: Habits, template: Template, today: string): Draft {
  // A late or remote act is no usual job.
  if (draft.late || draft.mode === 'remote') return draft;

  const { typed } = draft;
  const going = draft.documents.filter((document) => !isAllDeclined(draft, document));
  const { feeCents, stampCount } = usualAmounts(habits, { acts: countActs(draft), documents: going.length });
  const priced = typed.fee || typed.otherFee || going.some((document) => document.typed.actFee);
  const usual = (field: string, text?: string | false) =>
    text && fieldOf(template, field) ? text : undefined;
  const unsigned = !draft.people.some(({ signing }) => signing);
  const place = habits.usualPlace === SIGNERS_ADDRESS ? signersAddress(draft) : habits.usualPlace;
  const docDate = usual(
    'documentDate',
    unsigned && habits.datedAtSigning && toTypedDate(dayOfAct(draft, today)),
  );
  return {
    ...draft,
    typed: {
      ...typed,
      place: typed.place ?? usual('place', unsigned && place),
      jobFee: typed.jobFee ?? usual('fees', !priced && feeCents !== undefined && formatMoney(feeCents)),
      stamps: typed.stamps ?? usual('stamps', !going.some(({ oral }) => oral) && stampCount?.toString()),
    },
    documents: docDate
      ? draft.documents.map((one) =>
          lacksDate(one) && one.typed.docDate === undefined
            ? { ...one, typed: { ...one.typed, docDate } }
            : one,
        )
      : draft.documents,
  };
}

/** At a hand-over, the place and dates on the screen become the draft's own. No later habit changes them. */
export const keepAsShown =
  (shown: Draft): Edit =>
  (draft) =>
    changeDocuments(({ id, typed }) => ({
      typed: { ...typed, docDate: typed.docDate ?? findDocument(shown, id)?.typed.docDate },
    }))({
      ...draft,
      typed: { ...draft.typed, place: draft.typed.place ?? shown.typed.place },
    });
