import { detailsOf } from '../../../model/commissions';
import type { Draft, DraftPerson } from '../../../model/draft';
import type { Commission, EntryContent } from '../../../model/entry';
import { zoneAt } from '../../../model/occasion';
import { snapshotOf, type Template } from '../../../model/template';
import type { Clock } from '../../../ports/clock';
import { sameness } from '../../typing/text';
import { applyTemplate } from '../apply-template';
import { feesOf } from '../fees';
import { fieldsFor } from '../fields';
import { countActs, IDENTIFIERS, lacksWitness, mainActType, othersIn, peopleIn } from '../parts';
import { checkerFor, ENTRY, type Problem } from '../problems';
import { capacitySlots } from '../slots';
import { performedOf } from '../timing';
import { readDetails } from './details';
import { readDocument, type Lines } from './document';
import { readField } from './fields';
import { readPerson } from './person';
import type { DraftReading } from './reading';

interface Circumstances {
  template: Template;
  commission: Commission & { id?: string };
  today: string;
  /** Gives a time zone to a signature from release 1.0, which kept none. */
  clock?: Clock;
  ownRateCents?: number;
  declinedReason?: string;
}

interface ReadDraft {
  /** Fit to submit, once given its location, only where there are no problems. */
  content: EntryContent;
  /** The people's, the documents', then the entry's own. */
  problems: Problem[];
}

function withZones(draft: Draft, clock?: Clock): Draft {
  const people = draft.people.map((person): DraftPerson => {
    const { signing } = person;
    if (!clock || !signing || signing.signedWhere || signing.signedOnPaper) return person;
    const zone = zoneAt(clock, new Date(signing.signedAt));
    return {
      ...person,
      signing: { ...signing, signedWhere: { ...zone, location: { status: 'unavailable' } } },
    };
  });
  return { ...draft, people };
}

function readCapacities(
  into: Lines['capacities'],
  { id, capacities = [] }: DraftPerson,
  reading: DraftReading,
) {
  const said = capacities.map((capacity) => {
    const act = {};
    for (const field of fieldsFor(reading.template, 'act', {}))
      readField(act, field, capacitySlots(id, capacity.id), reading);
    into.set(capacity.id, act);
    return sameness(JSON.stringify(act));
  });
  if (new Set(said).size < said.length) {
    checkerFor(id, reading.problems).flag('person', 'The same capacity is here twice. Remove one.');
  }
}

/** Turns what was typed into an entry, and finds what is missing or cannot be read. */
export function readDraft(stored: Draft, circumstances: Circumstances): ReadDraft {
  const { template, commission, today, clock, ownRateCents, declinedReason } = circumstances;
  const draft = withZones(applyTemplate(stored, template), clock);
  const declined = declinedReason !== undefined;
  const problems: Problem[] = [];
  const reading: DraftReading = { draft, template, state: commission.state, today, declined, problems };
  const { flag } = checkerFor(ENTRY, problems);

  const capacities: Lines['capacities'] = new Map();
  const signers = peopleIn(draft, 'signer').map((person) => {
    const signer = readPerson(person, reading);
    readCapacities(capacities, person, reading);
    return signer;
  });
  if (signers.length === 0) flag('signer', 'Add a signer.');

  const witnesses = othersIn(draft).map((person) => readPerson(person, reading));
  const unvouched = draft.people.find((person) => lacksWitness(draft, person));
  if (unvouched && !declined)
    flag(IDENTIFIERS[unvouched.idMethod] ?? 'witness', 'Add the witness who identifies the signer.');

  const fees = declined ? {} : feesOf(draft, { state: commission.state, ownRateCents });
  const documents = draft.documents.map((document, at) =>
    readDocument(document, { capacities, fees: fees.lines?.[at] }, reading),
  );
  if (!declined && documents.length === 0) flag('documents', 'Add a document.');
  if (!declined && countActs(draft) === 0 && documents.some(({ acts }) => acts.length > 0)) {
    flag('documents', 'Every act is declined. Choose Record as declined in the menu.');
  }

  const content: EntryContent = {
    ...readDetails(fees, reading),
    id: draft.id,
    commission: detailsOf(commission),
    commissionId: commission.id,
    template: snapshotOf(template),
    actType: mainActType(draft),
    mode: draft.mode ?? 'in_person',
    performed: performedOf(draft),
    appointmentAt: draft.appointmentAt,
    declinedReason,
    location: { status: 'unavailable' },
    signers,
    witnesses,
    documents,
  };
  return { content, problems };
}
