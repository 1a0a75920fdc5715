import { useMemo, useState } from 'react';

import { OfferTicks } from '@/components/fields/OfferTicks';
import { formatCount } from '@/core/model/display';
import type { Edit } from '@/core/model/draft';
import { addOralOath, addTitles } from '@/core/rules/draft/document-edits';
import { titleOf } from '@/core/rules/draft/parts';
import {
  completeTitle,
  needsPreview,
  offersFromText,
  tickedDocuments,
  type Offer,
} from '@/core/rules/packages';
import { Button, Chip, Row, Sheet, TextField } from '@/design';
import { useSetting } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { useEditing } from '../editing';

const DISCARD_TITLES = {
  title: 'Leave without adding?',
  message: 'What you typed has not been added to the entry.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep typing',
};

export function AddDocumentsSheet() {
  const { cryptography } = useServices();
  const { habits, current, edit, ask, closeSheet } = useEditing();
  const packages = useSetting('packages');
  const [{ text, offers, error }, setTyped] = useState<{ text: string; offers: Offer[]; error?: string }>({
    text: '',
    offers: [],
  });
  const ownTitles = useMemo(
    () => [...habits.titles, ...(packages ?? []).flatMap(({ documents }) => documents)],
    [habits, packages],
  );
  const ticked = tickedDocuments(offers);
  const newId = () => cryptography.randomId();

  function type(typed: string) {
    const read = offersFromText(typed, current().documents.map(titleOf), offers);
    setTyped({ text: typed, offers: read.value ?? [], error: read.error });
  }

  // After a refusal the sheet stays, with what was typed in it.
  async function add(addition: Edit) {
    if (await edit(addition)) closeSheet();
  }

  async function close() {
    if (!text.trim() || (await ask(DISCARD_TITLES))) closeSheet();
  }

  const footer = ticked.length > 0 && (
    <Button
      label={`Add ${formatCount(ticked.length, 'document')}`}
      onPress={() => add(addTitles(ticked, newId))}
    />
  );
  return (
    <Sheet title="Add documents" onClose={close} footer={footer}>
      <TextField
        label="Document titles"
        placeholder="Type a title, or paste a list"
        autoCapitalize="words"
        multiline
        value={text}
        error={error}
        onChangeText={type}
      />
      {needsPreview(offers) ? (
        <OfferTicks offers={offers} onChange={(changed) => setTyped({ text, offers: changed })} />
      ) : (
        <Row wrap>
          {completeTitle(ticked[0]?.title ?? '', ownTitles).map((offered) => (
            <Chip
              key={offered.title}
              label={offered.title}
              aria-label={`Add ${offered.title}`}
              icon="add"
              onPress={() => add(addTitles([offered], newId))}
            />
          ))}
        </Row>
      )}
      {!text && (
        <Button
          label="An oath with no document"
          icon="hand-right-outline"
          variant="text"
          onPress={() => add(addOralOath(newId))}
        />
      )}
    </Sheet>
  );
}
