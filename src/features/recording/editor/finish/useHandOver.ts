import { today } from '@/core/model/display';
import { peopleOf } from '@/core/model/parts';
import { listShownTo } from '@/core/rules/draft/coverage';
import { problemsBeforeSigning, thumbprintAskedOf } from '@/core/rules/draft/hand-over';
import { findPerson, nameOf } from '@/core/rules/draft/parts';
import { handOver } from '@/core/rules/draft/signer-mode';
import { warningsAboutIdentity } from '@/core/rules/draft/warnings';
import { useJournal } from '@/providers/journal';

import { useEditing } from '../editing';

type Purpose = 'signature' | 'thumbprint';

/** Starts signer mode for a person. With nobody to hand to, it shows what the entry lacks. */
export function useHandOver(): (personId?: string, purpose?: Purpose) => void {
  const journal = useJournal();
  const { open, view, template, commission, clock, current, read, settle, showProblems, showFailure } =
    useEditing();

  async function handTo(personId?: string, purpose?: Purpose) {
    if (view.getState().submitting) return;
    const draft = current();
    const { content, problems } = read();
    const recorded = peopleOf(content).find(({ id }) => id === personId);
    const person = recorded && findPerson(draft, recorded.id);
    const inTheWay = problemsBeforeSigning(draft, person, problems);
    if (!person || inTheWay.length > 0) return showProblems(inTheWay);
    if (!(await settle(warningsAboutIdentity(recorded, draft, content, today(clock))))) return;

    await open.save();
    await handOver(
      journal,
      {
        draftId: draft.id,
        personId: person.id,
        name: nameOf(person),
        role: person.role,
        documents: listShownTo(draft, person).map(({ title, actName }) => ({ title, actName })),
        thumbprint: thumbprintAskedOf(draft, person, template, commission.state),
      },
      purpose,
    );
  }
  return (personId, purpose) => void handTo(personId, purpose).catch(showFailure);
}
