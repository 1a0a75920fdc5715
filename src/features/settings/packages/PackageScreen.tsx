import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import type { ScrollView } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import type { PackageRow } from '@/core/rules/packages/package-form';
import { Button, ListGroup, Screen, TextField } from '@/design';
import { goBack } from '@/navigation/go-back';

import { DocumentList } from './DocumentList';
import { TitlesField } from './TitlesField';
import { usePackageForm } from './usePackageForm';

export function PackageScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isNew, form, setForm, nameField, documentsField, errors, saving, submit } = usePackageForm(id);
  const scroller = useAnimatedRef<ScrollView>();
  const setRows = useCallback(
    (rows: PackageRow[]) => setForm((current) => ({ ...current, rows })),
    [setForm],
  );
  return (
    <Screen
      title={isNew ? 'New package' : 'Edit package'}
      onBack={goBack}
      scrollRef={scroller}
      footer={<Button label="Save package" busy={saving} onPress={submit} />}
    >
      <ListGroup>
        <TextField
          row
          ref={nameField}
          label="Package name"
          placeholder="Such as Refinance"
          value={form.name}
          error={errors?.name}
          onChangeText={(name) => setForm({ ...form, name })}
        />
      </ListGroup>
      {form.rows.length > 0 && <DocumentList rows={form.rows} scroller={scroller} onChange={setRows} />}
      <TitlesField ref={documentsField} form={form} error={errors?.documents} onChange={setForm} />
    </Screen>
  );
}
