import type { Ref } from 'react';

import { formatCount } from '@/core/model/display';
import { completeTitle } from '@/core/rules/packages';
import { readPending, withDocuments, type PackageForm } from '@/core/rules/packages/package-form';
import { Button, Chip, Column, Row, TextField, type TextFieldHandle } from '@/design';
import { useSetting } from '@/providers/journal';

interface TitlesFieldProps {
  form: PackageForm;
  error?: string;
  ref: Ref<TextFieldHandle>;
  onChange(form: PackageForm): void;
}

/** One box for a typed title or a pasted list. Its last line is completed. */
export function TitlesField({ form, error, ref, onChange }: TitlesFieldProps) {
  const ownTitles = (useSetting('packages') ?? []).flatMap(({ documents }) => documents);
  const { documents, error: refusal } = readPending(form);
  const last = documents.at(-1);
  return (
    <Column gap="sm">
      <TextField
        multiline
        ref={ref}
        label="Add documents"
        placeholder="Type a title, or paste a list from an email"
        hint={last ? undefined : 'One title on each line. Bullets and numbering are dropped.'}
        autoCapitalize="words"
        value={form.pending}
        error={refusal ?? error}
        onChangeText={(pending) => onChange({ ...form, pending })}
      />
      {last && (
        <>
          <Row wrap>
            {completeTitle(last.title, ownTitles)
              .filter(({ title }) => title !== last.title)
              .map((completed) => (
                <Chip
                  key={completed.title}
                  icon="add"
                  label={completed.title}
                  onPress={() => onChange(withDocuments(form, [...documents.slice(0, -1), completed]))}
                />
              ))}
          </Row>
          <Button
            variant="outlined"
            label={`Add ${formatCount(documents.length, 'document')}`}
            onPress={() => onChange(withDocuments(form, documents))}
          />
        </>
      )}
    </Column>
  );
}
