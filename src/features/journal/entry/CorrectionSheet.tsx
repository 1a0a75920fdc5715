import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { explain } from '@/core/errors';
import type { CorrectionContent } from '@/core/model/entry';
import { currentStanding } from '@/core/model/parts';
import type { JournalEntry } from '@/core/model/source';
import {
  AMOUNT_KEYS,
  correctionFormOf,
  readCorrection,
  type CorrectionForm,
} from '@/core/rules/correction-form';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Sheet,
  SwitchRow,
  Text,
  TextField,
  useConfirm,
  useToast,
} from '@/design';
import { useJournal } from '@/providers/journal';

export function CorrectionSheet({ entry, onClose }: { entry: JournalEntry; onClose(): void }) {
  const journal = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const [before] = useState(() => currentStanding(entry));
  const [changes, setChanges] = useState<Partial<CorrectionForm>>();
  const [amending, setAmending] = useState(false);
  const [tried, setTried] = useState(false);
  const form = { ...correctionFormOf(before), ...changes };
  const { content, errors } = readCorrection(form, before);
  const change = (change: Partial<CorrectionForm>) => setChanges((earlier) => ({ ...earlier, ...change }));

  // A second tap can land before the button shows as busy, and a correction cannot be taken back.
  const sent = useRef(false);
  const adding = useMutation({
    mutationFn: (correction: CorrectionContent) => journal.correct(entry.record.id, correction),
    onError() {
      sent.current = false;
    },
    onSuccess() {
      toast('Correction added');
      onClose();
    },
  });

  function add() {
    setTried(true);
    if (!content || sent.current) return;
    sent.current = true;
    adding.mutate(content);
  }

  async function leave() {
    const question = {
      title: 'Discard this correction?',
      message: 'It has not been added to the journal.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      risky: true,
    };
    if (!changes || (await confirm(question))) onClose();
  }

  return (
    <Sheet
      title={`Correct entry ${entry.seq}`}
      onClose={leave}
      footer={<Button label="Add correction" busy={adding.isPending} onPress={add} />}
    >
      <Text ink="secondary">
        The entry stays as it was written. Your correction is dated, added beneath it, and locked too.
      </Text>
      {adding.isError && (
        <Banner tone="danger" title="The correction was not added" message={explain(adding.error)} />
      )}
      <TextField
        label="Correction note"
        required
        multiline
        value={form.text}
        error={tried ? errors.text : undefined}
        onChangeText={(text) => change({ text })}
      />
      {amending &&
        AMOUNT_KEYS.map((key) => (
          <AmountField
            key={key}
            amount={key}
            value={form[key] ?? ''}
            error={tried ? errors[key] : undefined}
            onChangeText={(text) => change({ [key]: text })}
          />
        ))}
      <ListGroup>
        {!amending && (
          <ListRow
            label="Amend fees, miles or stamps"
            icon="calculator-outline"
            onPress={() => setAmending(true)}
          />
        )}
        <SwitchRow
          label="Void this entry"
          detail="It stays in the journal, but leaves your totals."
          icon="ban-outline"
          value={form.voided}
          onChange={(voided) => change({ voided })}
        />
      </ListGroup>
    </Sheet>
  );
}
