import type { DraftDocument } from '../../../model/draft';
import type { ActDetails, EntryDocument } from '../../../model/entry';
import { parseMoney } from '../../typing/amounts';
import { parseLine } from '../../typing/text';
import { documentSituation, fieldsFor } from '../fields';
import { actTypeOf, isDeclined, kindOf, partiesOn, peopleIn } from '../parts';
import { checkerFor } from '../problems';
import { documentSlots } from '../slots';
import { readField } from './fields';
import type { DraftReading } from './reading';

export interface Lines {
  /** What each capacity says, by its id. */
  capacities: Map<string, Partial<ActDetails>>;
  /** In the order of the acts. */
  fees?: number[];
}

export function readDocument(
  document: DraftDocument,
  { capacities, fees }: Lines,
  whole: DraftReading,
): EntryDocument {
  const { draft, template, problems } = whole;
  const { id, typed, oral, undated } = document;
  const { read, flag } = checkerFor(id, problems);
  const parties = partiesOn(draft, document);
  const refused = parties.filter((party) => isDeclined(document, party));
  const reading = {
    ...whole,
    declined: whole.declined || (refused.length > 0 && refused.length === parties.length),
  };

  const details: Partial<EntryDocument> = {};
  const exceptions = {
    docDate: (text?: string) => (undated && !text?.trim() ? { value: undefined, waived: true } : undefined),
  };
  for (const field of fieldsFor(template, 'document', documentSituation(document))) {
    readField(details, field, documentSlots(id), reading, exceptions);
  }
  if (!reading.declined) read('actFee', parseMoney(typed.actFee));
  if (parties.length === 0 && peopleIn(draft, 'signer').length > 0)
    flag('signers', 'Choose who signs this document.');
  const declinedReason =
    refused.length > 0
      ? read('declinedReason', parseLine(typed.declinedReason), !whole.declined && 'The reason for declining')
      : undefined;

  const acts = parties.map((party, at) => ({
    signerId: party.signer.id,
    ...capacities.get(party.id),
    ...(refused.includes(party) ? { declinedReason } : { feeCents: fees?.[at] }),
  }));
  return {
    ...details,
    id,
    title: details.title ?? '',
    oral,
    actType: actTypeOf(draft, document),
    kind: kindOf(document),
    acts,
  };
}
