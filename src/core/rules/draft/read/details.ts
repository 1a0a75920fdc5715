import type { Amounts, EntryContent } from '../../../model/entry';
import { parseMiles, parseMoney, parseStamps } from '../../typing/amounts';
import type { Fees } from '../fees';
import { entrySituation, fieldsFor } from '../fields';
import { checkerFor, ENTRY } from '../problems';
import { entrySlots } from '../slots';
import { readField } from './fields';
import type { DraftReading } from './reading';

type Details = Partial<EntryContent> & Pick<EntryContent, 'amounts' | 'customValues'>;

/** The fields of the entry as a whole. A declined entry earns no notarial fee and uses no stamp. */
export function readDetails(fees: Fees, reading: DraftReading): Details {
  const { draft, template, declined, problems } = reading;
  const { typed } = draft;
  const { read, flag } = checkerFor(ENTRY, problems);
  const amounts: Amounts = {};
  const details: Details = { amounts, customValues: {} };

  for (const field of fieldsFor(template, 'entry', entrySituation(draft))) {
    const required = field.required && !declined;
    readField(details, field, entrySlots, reading);
    if (field.key === 'fees') {
      if (fees.error) flag(fees.error.key, fees.error.message);
      else amounts.feeCents = read('jobFee', { value: fees.notarialCents }, required && 'The fee');
      amounts.otherFeeCents = declined ? read('otherFee', parseMoney(typed.otherFee)) : fees.otherCents;
      amounts.travelFeeCents = read('travelFee', parseMoney(typed.travelFee));
    } else if (field.key === 'mileage') {
      amounts.mileageTenths = read('mileage', parseMiles(typed.mileage), required && field.label);
    } else if (field.key === 'stamps' && !declined) {
      amounts.stampCount = read('stamps', parseStamps(typed.stamps), required && 'The stamp count');
    }
  }
  return details;
}
