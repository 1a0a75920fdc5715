import { AmountField } from '@/components/fields/AmountField';
import { DateField } from '@/components/fields/DateField';
import { ParsedField } from '@/components/fields/ParsedField';
import type { TemplateField } from '@/core/model/template';
import { ACT_TYPES, DOCUMENT_KINDS, type ActType } from '@/core/model/vocabulary';
import { assignSigner, changeDocument, changeDocuments } from '@/core/rules/draft/document-edits';
import { fieldOf, fieldsIn } from '@/core/rules/draft/fields';
import { actTypeOf, hasOtherAct, kindOf, nameOf, peopleIn, signersOf } from '@/core/rules/draft/parts';
import { ENTRY } from '@/core/rules/draft/problems';
import { documentSlot } from '@/core/rules/draft/slots';
import { parsePages } from '@/core/rules/typing/amounts';
import { Chip, ChoiceChips, FieldFrame, Row } from '@/design';

import { useDraft, useEditing } from '../editing';
import { Field, SlotField, SlotTextField } from '../Field';
import { useDocument } from './useDocument';

export function DocumentForm({ id }: { id: string }) {
  const { template } = useEditing();
  return (
    <>
      {fieldsIn(template, 'document').map((field) => (
        <DocumentField key={field.key} id={id} field={field} />
      ))}
      <SignersField id={id} />
      <ActTypeField id={id} />
      <KindField id={id} />
      {fieldOf(template, 'fees') && (
        <SlotField slot={documentSlot(id, 'actFee')}>
          {(typing) => (
            <>
              <AmountField
                amount="feeCents"
                label="Fee per act"
                hint="Counted once for each signer, as part of the notarial fee."
                {...typing}
              />
              <UseForAll textKey="actFee" text={typing.value} label="Use this fee for every document" />
            </>
          )}
        </SlotField>
      )}
    </>
  );
}

function DocumentField({ id, field: { key, label, required } }: { id: string; field: TemplateField }) {
  if (key === 'documentTitle') {
    return <SlotTextField slot={documentSlot(id, 'title')} label={label} required autoCapitalize="words" />;
  }
  if (key === 'documentDate') return <DocumentDateField id={id} label={label} required={required} />;
  return (
    <SlotField slot={documentSlot(id, 'pages')}>
      {(typing) => (
        <ParsedField
          label={label}
          required={required}
          inputMode="numeric"
          parse={parsePages}
          show={String}
          {...typing}
        />
      )}
    </SlotField>
  );
}

function DocumentDateField({ id, label, required }: { id: string; label: string; required: boolean }) {
  const { edit } = useEditing();
  const undated = !!useDocument(id, (document) => document.undated);
  const toggleUndated = () => edit(changeDocument(id, () => ({ undated: !undated })));
  return (
    <SlotField slot={documentSlot(id, 'docDate')}>
      {(typing) => (
        <>
          <DateField label={label} required={required} {...typing} />
          {required && !typing.value && (
            <Row>
              <Chip label="It has no date" selected={undated} onPress={toggleUndated} />
            </Row>
          )}
          <UseForAll textKey="docDate" text={typing.value} label="Use this date for every document" />
        </>
      )}
    </SlotField>
  );
}

function UseForAll({ textKey, text, label }: { textKey: 'docDate' | 'actFee'; text: string; label: string }) {
  const { edit } = useEditing();
  const differs = useDraft(({ documents }) => documents.some(({ typed }) => typed[textKey] !== text));
  if (!text || !differs) return null;
  const copy = changeDocuments(({ typed }) => ({ typed: { ...typed, [textKey]: text } }));
  return (
    <Row>
      <Chip label={label} icon="copy-outline" onPress={() => edit(copy)} />
    </Row>
  );
}

function SignersField({ id }: { id: string }) {
  const { edit } = useEditing();
  const signers = useDraft((draft) => peopleIn(draft, 'signer'));
  const assigned = useDocument(id, (document, draft) => signersOf(draft, document)) ?? [];
  if (signers.length < 2 && assigned.length === signers.length) return null;
  return (
    <Field spot={{ ownerId: id, key: 'signers' }}>
      {(error) => (
        <FieldFrame label="Signed by" error={error}>
          <Row wrap role="group" aria-label="Signed by">
            {signers.map((signer) => (
              <Chip
                key={signer.id}
                label={nameOf(signer) || 'New signer'}
                icon={assigned.includes(signer) ? 'checkbox' : 'square-outline'}
                selected={assigned.includes(signer)}
                onPress={() => edit(assignSigner(id, signer.id, !assigned.includes(signer)))}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </Field>
  );
}

function ActTypeField({ id }: { id: string }) {
  const { current, edit, reveal } = useEditing();
  const value = useDocument(id, (document, draft) => actTypeOf(draft, document));
  async function pick(actType: ActType) {
    await edit(changeDocument(id, () => ({ actType })));
    if (hasOtherAct(current()) && !current().typed.actTypeOther)
      reveal({ ownerId: ENTRY, key: 'actTypeOther' });
  }
  return <ChoiceChips label="Act on this document" options={ACT_TYPES} value={value} onChange={pick} />;
}

function KindField({ id }: { id: string }) {
  const { edit } = useEditing();
  return (
    <ChoiceChips
      label="Kind of document"
      options={DOCUMENT_KINDS}
      value={useDocument(id, kindOf)}
      onChange={(kind) => edit(changeDocument(id, () => ({ kind })))}
    />
  );
}
