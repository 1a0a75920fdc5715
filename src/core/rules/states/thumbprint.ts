import { rulesOf } from './table';
import type { EntryDocument } from '../../model/entry';

/** Every state that wants a print leaves out reconveyances and foreclosure deeds. */
const EXEMPT_TITLE = /reconveyance|trustee\W?s deed (up)?on sale/i;

/** Whether the state wants a thumbprint from someone who signs these documents. */
export const stateWantsThumbprint = (
  code: string,
  documents: Pick<EntryDocument, 'title' | 'kind'>[],
): boolean =>
  !!rulesOf(code)?.needsThumbprint &&
  documents.some(
    ({ title, kind }) =>
      kind === 'power_of_attorney' || (kind === 'real_property' && !EXEMPT_TITLE.test(title)),
  );
