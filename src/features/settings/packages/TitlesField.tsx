import type { Ref } from 'react';

import { OfferTicks } from '@/components/fields/OfferTicks';
import { formatCount } from '@/core/model/display';
import { completeTitle, needsPreview } from '@/core/rules/packages';
import {
  readPending,
  withDocuments,
  withPending,
  type PackageForm,
} from '@/core/rules/packages/package-form';
import { Button, Chip, Column, Row, TextField, type TextFieldHandle } from '@/design';
import { useSetting } from '@/providers/journal';

interface TitlesFieldProps {
  form: PackageForm;
  error?: string;
  ref: Ref<TextFieldHandle>;
  onChange(form: PackageForm): void;
}

/** One box for a typed title or a pasted list. A title is completed, and a list is shown to tick. */
export function TitlesField({ form, error, ref, onChange }: TitlesFieldProps) {
  const ownTitles = (useSetting('packages') ?? []).flatMap(({ documents }) => documents);
  const { documents, error: refusal } = readPending(form);
  const offers = form.offers?.value ?? [];
  const typed = needsPreview(offers) ? undefined : documents[0]?.title;
  return (
    <Column>
      <TextField
        multiline
        ref={ref}
        label="Add documents"
        placeholder="Type a title, or paste a list from an email"
        hint={form.pending ? undefined : 'One title on each line'}
        autoCapitalize="words"
        value={form.pending}
        error={refusal ?? error}
        onChangeText={(pending) => onChange(withPending(form, pending))}
      />
      {needsPreview(offers) && (
        <OfferTicks offers={offers} onChange={(value) => onChange({ ...form, offers: { value } })} />
      )}
      {!!typed && (
        <Row wrap>
          {completeTitle(typed, ownTitles)
            .filter(({ title }) => title !== typed)
            .map((completed) => (
              <Chip
                key={completed.title}
                icon="add"
                label={completed.title}
                onPress={() => onChange(withDocuments(form, [completed]))}
              />
            ))}
        </Row>
      )}
      {documents.length > 0 && (
        <Button
          variant="tinted"
          label={`Add ${formatCount(documents.length, 'document')}`}
          onPress={() => onChange(withDocuments(form, documents))}
        />
      )}
    </Column>
  );
}
