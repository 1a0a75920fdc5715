import { useState } from 'react';

import { ChipRow } from '@/components/fields/ChipRow';
import { StoredImage } from '@/components/images/StoredImage';
import type { IdDateKey } from '@/core/model/draft';
import type { ImageRef } from '@/core/model/entry';
import { ID_TYPES, type IdType } from '@/core/model/vocabulary';
import type { Input } from '@/core/rules/draft/fields';
import { isAnotherCard, mayBeForeign, withIdType } from '@/core/rules/draft/identity';
import { findPerson, isBlankPerson } from '@/core/rules/draft/parts';
import { changePerson } from '@/core/rules/draft/person-edits';
import { personSlots } from '@/core/rules/draft/slots';
import { ActionRow, Button, Chip, ChoiceRow, Column, GroupRow, ValueRow } from '@/design';

import { useDraft, useEditing } from '../editing';
import { usePerson } from './usePerson';
import { usePhoto } from './usePhoto';
import { InputRow } from '../inputs/InputRow';
import { useProblemAt } from '../inputs/useSlot';

const PHOTO_HEIGHT = 160;

interface PersonInputProps {
  id: string;
  input: Input;
}

export function PersonInput({ id, input }: PersonInputProps) {
  const { key, behind } = input;
  const slot = personSlots(id)(input);
  const untouched = useDraft((draft) => slot.read(draft) === undefined);
  const [wanted, setWanted] = useState(false);
  const blank = usePerson(id, (person) => key === 'firstName' && isBlankPerson(person));
  const foreign = usePerson(id, (person) =>
    input.type === 'date'
      ? person.idMethod === 'id' && mayBeForeign(person)
      : person.typed.country !== undefined,
  );

  if (key === 'idType') return <IdTypeRow id={id} input={input} />;
  if (key === 'idPhoto') return <IdPhotoRows id={id} input={input} />;
  if (behind && untouched && !wanted) {
    return (
      <ActionRow>
        <Button label={behind} variant="text" onPress={() => setWanted(true)} />
      </ActionRow>
    );
  }
  return (
    <>
      <InputRow input={input} slot={slot} foreign={foreign} autoFocus={blank || wanted} />
      {(key === 'idIssued' || key === 'idExpires') && <NotOnId id={id} input={input} date={key} />}
    </>
  );
}

function IdTypeRow({ id, input: { key, label, required } }: PersonInputProps) {
  const { current, edit, ask } = useEditing();
  const value = usePerson(id, ({ idType }) => idType);
  const error = useProblemAt({ ownerId: id, key });

  async function pick(idType: IdType) {
    const person = findPerson(current(), id);
    const question = {
      title: 'Use another ID?',
      message: `The ${person?.idPhoto ? 'photo, ' : ''}number, issuer and dates of the last one are cleared, so that two IDs never mix. The name and address stay.`,
      confirmLabel: 'Use another ID',
    };
    if (person && isAnotherCard(person, idType) && !(await ask(question))) return;
    await edit(changePerson(id, (whole) => withIdType(whole, idType)));
  }
  return <ChoiceRow {...{ label, required, error, value }} options={ID_TYPES} onChange={pick} />;
}

/** Offered only where the date would otherwise be demanded. */
function NotOnId({ id, input: { label, required }, date }: PersonInputProps & { date: IdDateKey }) {
  const { edit } = useEditing();
  const absent = !!usePerson(id, ({ undated }) => undated?.includes(date));
  const empty = usePerson(id, ({ typed }) => !typed[date]);
  const toggle = changePerson(id, ({ undated = [] }) => ({
    undated: absent ? undated.filter((other) => other !== date) : [...undated, date],
  }));
  if (!empty || !(required || absent)) return null;
  return (
    <ChipRow>
      <Chip
        label="Not on the ID"
        aria-label={`${label}: not on the ID`}
        selected={absent}
        onPress={() => edit(toggle)}
      />
    </ChipRow>
  );
}

function IdPhotoRows({ id, input: { key, label, required } }: PersonInputProps) {
  const { edit } = useEditing();
  const photo = usePerson(id, ({ idPhoto }) => idPhoto);
  const error = useProblemAt({ ownerId: id, key });
  const withPhoto = (idPhoto?: ImageRef) => changePerson(id, () => ({ idPhoto }));
  const takePhoto = usePhoto();
  return (
    <>
      <ValueRow
        {...{ label, error }}
        required={required && !photo}
        placeholder={photo ? 'Retake' : 'Take a photo'}
        onPress={() => takePhoto(withPhoto)}
      />
      {photo && (
        <GroupRow>
          <Column fill gap="none">
            <StoredImage image={photo} label={label} height={PHOTO_HEIGHT} />
            <Button label="Remove photo" variant="text" onPress={() => edit(withPhoto())} />
          </Column>
        </GroupRow>
      )}
    </>
  );
}
