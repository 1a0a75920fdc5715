import { today } from '@/core/model/display';
import { peopleOf } from '@/core/model/parts';
import { listShownTo, problemsBeforeSigning, thumbprintAskedOf } from '@/core/rules/draft/hand-over';
import { findPerson, nameOf } from '@/core/rules/draft/parts';
import { handOver } from '@/core/rules/draft/signer-mode';
import { warningsAboutIdentity } from '@/core/rules/draft/warnings';
import { keepAsShown } from '@/core/rules/draft/with-habits';
import { useJournal } from '@/providers/journal';

import { useKinds } from '../documents/useKinds';
import { useEditing } from '../editing';
import { useBarredFields } from './useBarredFields';
import { useClockWarnings } from './useClockWarnings';

type Purpose = 'signature' | 'thumbprint';

/** Starts signer mode for a person. With nobody to hand to, it shows what the entry lacks. */
export function useHandOver(): (personId?: string, purpose?: Purpose) => void {
  const journal = useJournal();
  const { open, view, commission, clock, current, shown, read, settle, showProblems, showFailure } =
    useEditing();
  const { settleKinds } = useKinds();
  const settleBarred = useBarredFields();
  const clockWarnings = useClockWarnings();

  async function handTo(personId?: string, purpose?: Purpose) {
    if (view.getState().submitting) return;
    // Before a print is taken that could not be kept.
    const template = await settleBarred();
    if (!template) return;
    const draft = current();
    const { content, problems } = read(undefined, shown(), template);
    const recorded = peopleOf(content).find(({ id }) => id === personId);
    const person = recorded && findPerson(draft, recorded.id);
    const inTheWay = problemsBeforeSigning(draft, person, problems);
    showProblems(inTheWay);
    if (!person || inTheWay.length > 0) return;
    const warnings = [
      ...warningsAboutIdentity(recorded, draft, content, today(clock)),
      ...(await clockWarnings()),
    ];
    if (!(await settle(warnings)) || !(await settleKinds())) return;

    open.change(keepAsShown(shown()));
    await open.save();
    await handOver(
      journal,
      {
        draftId: draft.id,
        personId: person.id,
        name: nameOf(person),
        role: person.role,
        documents: listShownTo(current(), person),
        state: commission.state,
        thumbprint: thumbprintAskedOf(current(), person, template, commission.state),
      },
      purpose,
    );
  }
  return (personId, purpose) => void handTo(personId, purpose).catch(showFailure);
}
