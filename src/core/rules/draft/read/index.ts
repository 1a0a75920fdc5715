import type { Draft } from '../../../model/draft';
import type { Commission, EntryContent } from '../../../model/entry';
import { snapshotOf, type Template } from '../../../model/template';
import { parseLine } from '../../typing/text';
import { applyTemplate } from '../apply-template';
import { hasOtherAct, mainActType, peopleIn, vouchedFor } from '../parts';
import { checkerFor, ENTRY, type Problem } from '../problems';
import { readDetails } from './details';
import { readDocument } from './document';
import { readPerson } from './person';
import type { DraftReading } from './reading';

interface Circumstances {
  template: Template;
  commission: Commission;
  today: string;
  declinedReason?: string;
}

interface ReadDraft {
  /** Fit to submit, once given its location, only where there are no problems. */
  content: EntryContent;
  /** From the top of the editor down. */
  problems: Problem[];
}

/** Turns what was typed into an entry, and finds what is missing or cannot be read. */
export function readDraft(
  stored: Draft,
  { template, commission, today, declinedReason }: Circumstances,
): ReadDraft {
  const draft = applyTemplate(stored, template);
  const declined = declinedReason !== undefined;
  const problems: Problem[] = [];
  // What is missing is often the very reason for declining.
  const asked = declined ? template.map((field) => ({ ...field, required: false })) : template;
  const reading: DraftReading = { draft, template: asked, today, declined, problems };
  const { read, flag } = checkerFor(ENTRY, problems);

  const actTypeOther = hasOtherAct(draft)
    ? read('actTypeOther', parseLine(draft.typed.actTypeOther), !declined && 'The name of the act')
    : undefined;

  const signers = peopleIn(draft, 'signer').map((person) => readPerson(person, reading));
  if (signers.length === 0) flag('signer', 'Add a signer.');

  const witnesses = peopleIn(draft, 'witness').map((person) => readPerson(person, reading));
  if (vouchedFor(draft).length > 0) {
    if (witnesses.length === 0 && !declined) flag('witness', 'Add the witness who identifies the signer.');
  } else if (witnesses.length > 0) {
    flag('witness', 'No signer is identified by credible witnesses. Change that, or remove the witnesses.');
  }

  const documents = draft.documents.map((document) => readDocument(document, reading));
  if (documents.length === 0 && !declined) flag('documents', 'Add a document.');

  const content: EntryContent = {
    id: draft.id,
    commission,
    template: snapshotOf(template),
    actType: mainActType(draft),
    actTypeOther,
    declinedReason,
    location: { status: 'unavailable' },
    signers,
    witnesses,
    documents,
    ...readDetails(reading),
    label: read('label', parseLine(draft.typed.label)),
    appointmentAt: draft.appointmentAt,
  };
  return { content, problems };
}
