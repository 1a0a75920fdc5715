import type { Amounts, EntryContent } from '../../../model/entry';
import { parseMiles, parseMoney, parseStamps } from '../../typing/amounts';
import { parseLine, parseNote } from '../../typing/text';
import { parseNotarialFee } from '../fees';
import { fieldsIn } from '../fields';
import { checkerFor, ENTRY } from '../problems';
import type { DraftReading } from './reading';

type Details = Pick<EntryContent, 'place' | 'notes' | 'amounts' | 'customValues'>;

/** The template's fields for the entry as a whole. A declined act earns no notarial fee and uses no stamp. */
export function readDetails({ draft, template, declined, problems }: DraftReading): Details {
  const { typed } = draft;
  const { read } = checkerFor(ENTRY, problems);
  const amounts: Amounts = {};
  const details: Details = { amounts, customValues: {} };

  for (const { key, label, required } of fieldsIn(template, 'entry')) {
    const requiredAs = required && label;
    switch (key) {
      case 'place':
        details.place = read(key, parseLine(typed.place), requiredAs);
        break;
      case 'fees':
        if (!declined) amounts.feeCents = read('fee', parseNotarialFee(draft), required && 'Notarial fee');
        amounts.travelFeeCents = read('travelFee', parseMoney(typed.travelFee));
        amounts.otherFeeCents = read('otherFee', parseMoney(typed.otherFee));
        break;
      case 'mileage':
        amounts.mileageTenths = read(key, parseMiles(typed.mileage), requiredAs);
        break;
      case 'stamps':
        if (!declined)
          amounts.stampCount = read(key, parseStamps(typed.stamps), required && 'The stamp count');
        break;
      case 'notes':
        details.notes = read(key, parseNote(typed.notes), required && 'A note');
        break;
      default: {
        const value = read(key, parseLine(draft.customValues[key]), requiredAs);
        if (value) details.customValues[key] = value;
      }
    }
  }
  return details;
}
