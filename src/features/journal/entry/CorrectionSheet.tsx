import { useState } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { useSubmission } from '@/components/fields/useSubmission';
import { ValueInput } from '@/components/fields/ValueInput';
import { changesBy } from '@/core/model/changes';
import { currentRecord, withCorrection } from '@/core/model/corrected';
import { formatMoney } from '@/core/model/display';
import type { Amounts } from '@/core/model/entry';
import { currentStanding } from '@/core/model/parts';
import type { JournalEntry } from '@/core/model/source';
import {
  AMOUNT_KEYS,
  barredFromNotes,
  readCorrection,
  toTypedField,
  typedPerson,
  type CorrectionForm,
} from '@/core/rules/correction/form';
import { isSameTarget, type Target } from '@/core/rules/correction/targets';
import { mayBeForeign } from '@/core/rules/draft/identity';
import { TYPED_AMOUNTS } from '@/core/rules/typing/amounts';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Section,
  Sheet,
  SwitchRow,
  Text,
  TextField,
  useConfirm,
  useToast,
  ValueRow,
} from '@/design';
import { useJournal } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { ChangeShown } from './CorrectionList';
import { TextRow } from './rows';
import { TargetPicker } from './TargetPicker';

const DISCARD = {
  title: 'Discard this correction?',
  message: 'It has not been added to the journal.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep writing',
  risky: true,
};

function toTypedAmount(key: keyof Amounts, amount?: number): string {
  if (amount === undefined) return '';
  return key.endsWith('Cents') ? formatMoney(amount) : TYPED_AMOUNTS[key].show(amount);
}

export function CorrectionSheet({ entry, onClose }: { entry: JournalEntry; onClose(): void }) {
  const journal = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const [form, setForm] = useState<CorrectionForm>({});
  const [picking, setPicking] = useState(false);
  const [amending, setAmending] = useState(false);
  const [tried, setTried] = useState(false);
  const change = (changes: CorrectionForm) => setForm((earlier) => ({ ...earlier, ...changes }));

  const record = currentRecord(entry);
  const { fields = [] } = form;
  const { content, implied, errors, fieldErrors } = readCorrection(form, entry, useToday());
  const after = withCorrection(record, { text: '', ...implied });
  const following = changesBy(entry.seq, implied, { before: record, after });

  const submission = useSubmission(async () => {
    setTried(true);
    if (errors.feeCents) setAmending(true);
    if (!content) return;
    await journal.correct(record.id, content);
    toast('Correction added');
    onClose();
  });

  function pick(target: Target) {
    setPicking(false);
    if (!fields.some((field) => isSameTarget(field.target, target)))
      change({ fields: [...fields, toTypedField(target)] });
  }

  async function leave() {
    if (Object.keys(form).length === 0 || (await confirm(DISCARD))) onClose();
  }

  return (
    <Sheet
      title={`Correct entry ${entry.seq}`}
      onClose={leave}
      footer={<Button label="Add correction" busy={submission.busy} onPress={submission.submit} />}
    >
      <Text ink="secondary">
        The entry keeps what it first said. Your correction is dated, shown with it, and locked too.
      </Text>
      {!!submission.failure && (
        <Banner tone="danger" title="The correction was not added" message={submission.failure} />
      )}

      {fields.map((field, at) => {
        const { ownerId, line, key, of = 'The entry', input, shown } = field.target;
        const person = typedPerson(record, form, ownerId);
        const remove = () => change({ fields: fields.filter((other) => other !== field) });
        return (
          <Section
            key={[ownerId, line, key].join()}
            title={of}
            gap="none"
            aside={<Button label="Undo" aria-label={`Undo ${input.label}`} variant="text" onPress={remove} />}
          >
            <ListGroup>
              {!!shown && <ValueRow label="It says" value={shown} />}
              <ValueInput
                input={input}
                autoFocus
                foreign={!!person && (mayBeForeign(person) || !!person.typed.country)}
                value={field.typed}
                error={tried ? fieldErrors[at] : undefined}
                onChangeText={(typed) =>
                  change({ fields: fields.map((each) => (each === field ? { ...field, typed } : each)) })
                }
              />
            </ListGroup>
          </Section>
        );
      })}

      <ListGroup>
        <ListRow
          label={fields.length > 0 ? 'Correct another field' : 'Correct a field'}
          detail={fields.length > 0 ? undefined : 'A name, a number, a title or a line’s fee'}
          icon="create-outline"
          onPress={() => setPicking(true)}
        />
        {amending ? (
          AMOUNT_KEYS.map((key) => (
            <AmountField
              key={key}
              row
              amount={key}
              value={form[key] ?? toTypedAmount(key, record.amounts[key])}
              error={tried ? errors[key] : undefined}
              onChangeText={(text) => change({ [key]: text })}
            />
          ))
        ) : (
          <ListRow
            label="Amend fees, miles or stamps"
            icon="calculator-outline"
            onPress={() => setAmending(true)}
          />
        )}
      </ListGroup>

      {following.length > 0 && (
        <Section title="This also changes" testID="following">
          <ListGroup>
            {following.map((each, at) => (
              <TextRow key={at}>
                <ChangeShown {...each} />
              </TextRow>
            ))}
          </ListGroup>
        </Section>
      )}

      <ListGroup>
        <TextField
          row
          label="Correction note"
          placeholder="Say why"
          hint={barredFromNotes(record.commission.state)}
          required
          multiline
          value={form.text ?? ''}
          error={tried ? errors.text : undefined}
          onChangeText={(text) => change({ text })}
        />
        <SwitchRow
          label="Void this entry"
          detail="It stays in the journal, but leaves your totals."
          value={form.voided ?? currentStanding(entry).voided}
          onChange={(voided) => change({ voided })}
        />
      </ListGroup>
      {picking && (
        <TargetPicker seq={entry.seq} record={record} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </Sheet>
  );
}
