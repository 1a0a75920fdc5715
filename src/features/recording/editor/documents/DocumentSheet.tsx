import { Fragment } from 'react';

import { ChipRow } from '@/components/fields/ChipRow';
import type { Draft } from '@/core/model/draft';
import { DOCUMENT_KINDS } from '@/core/model/vocabulary';
import { changeDocument, changeDocuments } from '@/core/rules/draft/document-edits';
import { documentSituation, fieldOf, fieldsFor } from '@/core/rules/draft/fields';
import { actTypeOf, findDocument, kindOf, titleOf } from '@/core/rules/draft/parts';
import { documentSlot, documentSlots } from '@/core/rules/draft/slots';
import { Chip, ChoiceRow, IconButton, ListGroup } from '@/design';

import { useDraft, useEditing } from '../editing';
import { EditorSheet } from '../EditorSheet';
import { DeclineDocument, SignedBy } from './DocumentLines';
import { useDocument, useRemoveDocument } from './useDocument';
import { useKinds } from './useKinds';
import { ActRow } from '../inputs/ActRow';
import { AmountRow } from '../inputs/AmountRow';
import { InputRow } from '../inputs/InputRow';

export function DocumentSheet({ id }: { id: string }) {
  const { template } = useEditing();
  const situation = useDocument(id, documentSituation);
  const remove = useRemoveDocument(id);
  if (!situation) return null;

  function titleIn(draft: Draft) {
    const document = findDocument(draft, id);
    return (document && titleOf(document)) || (document?.oral ? 'Act with no document' : 'Document');
  }

  return (
    <EditorSheet
      title={titleIn}
      action={<IconButton label="Remove document" icon="trash-outline" ink="secondary" onPress={remove} />}
    >
      <ListGroup>
        {fieldsFor(template, 'document', situation)
          .flatMap(({ inputs }) => inputs)
          .map((input) => (
            <Fragment key={input.key}>
              <InputRow
                input={
                  situation.oral && input.key === 'title' ? { ...input, label: 'What it was for' } : input
                }
                slot={documentSlots(id)(input)}
              />
              {input.key === 'title' && <ActAndKind id={id} />}
              {input.key === 'docDate' && <DateChips id={id} required={input.required} />}
            </Fragment>
          ))}
        {fieldOf(template, 'fees') && (
          <>
            <AmountRow
              slot={documentSlot(id, 'actFee')}
              amount="feeCents"
              label="Fee for each act"
              placeholder="A share of the fee"
            />
            <UseForAll id={id} textKey="actFee" label="Use this fee for every document" />
          </>
        )}
      </ListGroup>
      <SignedBy id={id} />
      <DeclineDocument id={id} />
    </EditorSheet>
  );
}

function ActAndKind({ id }: { id: string }) {
  const { edit } = useEditing();
  const { setKind } = useKinds();
  const about = useDocument(id, (document, draft) => ({
    actType: actTypeOf(draft, document),
    kind: kindOf(document),
    oral: document.oral,
  }));
  if (!about) return null;
  return (
    <>
      <ActRow
        value={about.actType}
        named={about.actType === 'other'}
        onChange={(actType) => edit(changeDocument(id, () => ({ actType, actTypePicked: true })))}
      />
      {!about.oral && (
        <ChoiceRow
          label="Kind"
          options={DOCUMENT_KINDS}
          value={about.kind}
          onChange={(kind) => setKind(id, kind)}
        />
      )}
    </>
  );
}

function DateChips({ id, required }: { id: string; required: boolean }) {
  const { edit } = useEditing();
  const undated = !!useDocument(id, (document) => document.undated);
  const empty = useDocument(id, ({ typed }) => !typed.docDate);
  if (!empty) return <UseForAll id={id} textKey="docDate" label="Use this date for every document" />;
  return (
    required && (
      <ChipRow>
        <Chip
          label="It has no date"
          selected={undated}
          onPress={() => edit(changeDocument(id, () => ({ undated: !undated })))}
        />
      </ChipRow>
    )
  );
}

function UseForAll({ id, textKey, label }: { id: string; textKey: 'docDate' | 'actFee'; label: string }) {
  const { edit } = useEditing();
  const text = useDraft(documentSlot(id, textKey).read);
  const differs = useDraft(({ documents }) => documents.some(({ typed }) => typed[textKey] !== text));
  if (!text || !differs) return null;
  const copy = changeDocuments(({ typed }) => ({ typed: { ...typed, [textKey]: text } }));
  return (
    <ChipRow>
      <Chip label={label} icon="copy-outline" onPress={() => edit(copy)} />
    </ChipRow>
  );
}
