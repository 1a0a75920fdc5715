import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { fieldOf } from '@/core/rules/draft/fields';
import { entrySlot } from '@/core/rules/draft/slots';
import { signersAddress } from '@/core/rules/draft/with-habits';
import { Button, ChoiceList, GroupRow, SPACE, Text, TextField, ValueRow } from '@/design';

import { useDraft, useEditing } from '../editing';
import { EditorSheet } from '../EditorSheet';
import { useSlot } from '../inputs/useSlot';

const AT_THE_SIGNERS = 'Signer’s address';

export function PlaceRow() {
  const { template } = useEditing();
  const { value, error, onChangeText } = useSlot(entrySlot('place'));
  const theirs = useDraft(signersAddress);
  const late = useDraft((draft) => !!draft.late);
  const required = late || fieldOf(template, 'place')?.required;
  const [open, setOpen] = useState(false);
  return (
    <>
      {theirs && !value && !error && !late ? (
        <GroupRow style={styles.offer}>
          <Text style={styles.label}>{required ? 'Place *' : 'Place'}</Text>
          <Button variant="text" label={AT_THE_SIGNERS} icon="add" onPress={() => onChangeText(theirs)} />
          <Button variant="text" label="Other" aria-label="Place: other" onPress={() => setOpen(true)} />
        </GroupRow>
      ) : (
        <ValueRow
          label="Place"
          value={value === theirs ? AT_THE_SIGNERS : value.trim()}
          placeholder="Add"
          required={required}
          error={error}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <EditorSheet title="Place" onClose={() => setOpen(false)}>
          <Places onPicked={() => setOpen(false)} />
        </EditorSheet>
      )}
    </>
  );
}

/** A client may be watching, so a place that could be another client's home shows only when asked for. */
function Places({ onPicked }: { onPicked(): void }) {
  const { workplaces, otherPlaces } = useEditing().habits;
  const typing = useSlot(entrySlot('place'));
  const theirs = useDraft(signersAddress);
  const remote = useDraft(({ mode }) => mode === 'remote');
  const [asked, setAsked] = useState(false);
  const usual = workplaces.length > 0 ? workplaces : ['My office'];
  const hidden = otherPlaces.filter((place) => !usual.includes(place));
  const places = [...usual, ...(asked ? hidden : [])].filter((place) => place !== theirs);
  return (
    <>
      <ChoiceList
        label="Usual places"
        options={[
          ...(theirs ? [{ value: theirs, label: AT_THE_SIGNERS, detail: theirs }] : []),
          ...places.map((place) => ({ value: place, label: place })),
        ]}
        value={typing.value}
        onChange={(place) => {
          typing.onChangeText(place);
          onPicked();
        }}
      />
      {!asked && hidden.length > 0 && (
        <Button label="Recent places" icon="time-outline" variant="text" onPress={() => setAsked(true)} />
      )}
      <TextField
        label="Place"
        placeholder={remote ? 'Where you are' : 'Where the signing takes place'}
        autoCapitalize="words"
        {...typing}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexWrap: 'wrap', gap: 0, paddingVertical: 0, paddingRight: SPACE.sm },
  label: { flexGrow: 1 },
});
