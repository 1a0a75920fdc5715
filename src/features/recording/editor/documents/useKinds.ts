import { DOCUMENT_KINDS, type DocumentKind } from '@/core/model/vocabulary';
import { changeDocument } from '@/core/rules/draft/document-edits';
import { ofUnknownKind } from '@/core/rules/draft/hand-over';
import { findDocument, titleOf } from '@/core/rules/draft/parts';
import { knownKind } from '@/core/rules/packages';
import { rulesOf } from '@/core/rules/states';
import { plainWords } from '@/core/rules/typing/plain-words';
import { useChoose, type Choice } from '@/design';
import { useJournal } from '@/providers/journal';

import { useEditing } from '../editing';

const KINDS: Choice<DocumentKind>[] = [
  {
    value: 'real_property',
    label: DOCUMENT_KINDS.real_property,
    detail: 'A deed, or anything else that affects land',
  },
  { value: 'power_of_attorney', label: DOCUMENT_KINDS.power_of_attorney },
  { value: 'other', label: 'Neither' },
];

/** What the notary says of a title that the app does not know is remembered, on all of their phones. */
export function useKinds() {
  const journal = useJournal();
  const choose = useChoose();
  const { commission, current, edit, showFailure } = useEditing();
  const answers = () => journal.settings.getState().titleKinds;

  async function setKind(id: string, kind: DocumentKind) {
    const document = findDocument(current(), id);
    if (!document || !(await edit(changeDocument(id, () => ({ kind }))))) return;
    const title = titleOf(document);
    if (!title || knownKind(title) || knownKind(title, answers()) === kind) return;
    await journal.saveSetting('titleKinds', { ...answers(), [plainWords(title)]: kind }).catch(showFailure);
  }

  /** Where the kind decides on a thumbprint, finds out each that is unknown. False if the notary backs out. */
  async function settleKinds(): Promise<boolean> {
    for (const document of ofUnknownKind(current(), commission.state)) {
      const title = titleOf(document);
      const message = `${rulesOf(commission.state)?.name} requires a thumbprint for some documents. You will be asked about this title only once.`;
      const kind =
        knownKind(title, answers()) ??
        (await choose({ title: `What is “${title}”?`, message, options: KINDS }));
      if (!kind) return false;
      await setKind(document.id, kind);
    }
    return true;
  }
  return { setKind, settleKinds };
}
