import type { DraftDocument } from '../../../model/draft';
import type { EntryDocument } from '../../../model/entry';
import type { TemplateField } from '../../../model/template';
import { parseMoney, parsePages } from '../../typing/amounts';
import { parseDate } from '../../typing/date';
import { parseLine } from '../../typing/text';
import { fieldsIn } from '../fields';
import { actTypeOf, kindOf, peopleIn, signersOf } from '../parts';
import { checkerFor } from '../problems';
import type { DraftReading } from './reading';

export function readDocument(
  document: DraftDocument,
  { draft, template, declined, problems }: DraftReading,
): EntryDocument {
  const { id, typed } = document;
  const { read, flag } = checkerFor(id, problems);

  function readField({ key, label, required }: TemplateField): Partial<EntryDocument> {
    if (key === 'documentTitle') return { title: read('title', parseLine(typed.title), label) };
    if (key === 'documentDate') {
      return { docDate: read('docDate', parseDate(typed.docDate), required && !document.undated && label) };
    }
    const pages = read('pages', parsePages(typed.pages), required && 'The number of pages');
    if (pages === 0) flag('pages', 'A document has at least one page.');
    return { pages };
  }

  const details: Partial<EntryDocument> = Object.assign({}, ...fieldsIn(template, 'document').map(readField));
  const signerIds = signersOf(draft, document).map((signer) => signer.id);
  if (signerIds.length === 0 && peopleIn(draft, 'signer').length > 0) {
    flag('signers', 'Choose who signs this document.');
  }
  const feeCents = declined ? undefined : read('actFee', parseMoney(typed.actFee));
  return {
    ...details,
    id,
    title: details.title ?? '',
    actType: actTypeOf(draft, document),
    kind: kindOf(document),
    acts: signerIds.map((signerId) => ({ signerId, feeCents })),
  };
}
