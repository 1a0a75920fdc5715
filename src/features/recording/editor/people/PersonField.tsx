import { DateField } from '@/components/fields/DateField';
import type { IdDateKey, PersonTextKey } from '@/core/model/draft';
import type { TemplateField } from '@/core/model/template';
import { ID_TYPES } from '@/core/model/vocabulary';
import { isBlankPerson } from '@/core/rules/draft/parts';
import { changePerson } from '@/core/rules/draft/person-edits';
import { customPersonSlot, personSlot } from '@/core/rules/draft/slots';
import { stateNamed } from '@/core/rules/states/parse-state';
import { Chip, ChoiceChips, Row, type TextFieldProps } from '@/design';

import { useEditing } from '../editing';
import { Field, SlotField, SlotTextField } from '../Field';
import { IdPhotoField } from './IdPhotoField';
import { usePerson } from './usePerson';

interface PersonFieldProps {
  id: string;
  field: TemplateField;
}

/** The inputs for one of the template's per-signer fields. */
export function PersonField({ id, field }: PersonFieldProps) {
  const { key, label, required, partial } = field;
  const blank = usePerson(id, (person) => key === 'signerName' && isBlankPerson(person));
  // Android's keypad cannot be switched to the letters of a foreign postal code.
  const abroad = usePerson(id, ({ typed: { region } }) => !!region && !stateNamed(region));
  const text = (textKey: PersonTextKey, input: TextFieldProps & { half?: boolean }) => (
    <SlotTextField slot={personSlot(id, textKey)} autoCapitalize="words" {...input} />
  );

  switch (key) {
    case 'signerName':
      return (
        <>
          {text('firstName', { label: 'First name', half: true, autoFocus: blank })}
          {text('middleName', { label: 'Middle name', half: true })}
          {text('lastName', { label: 'Last name', required: true })}
        </>
      );
    case 'address':
      return (
        <>
          {!partial && text('street', { label: 'Street', required })}
          {text('city', { label: 'City', required, half: partial })}
          {text('region', { label: 'State', half: true })}
          {!partial &&
            text('postal', {
              label: 'ZIP code',
              keyboardType: abroad ? 'default' : 'numbers-and-punctuation',
              half: true,
            })}
        </>
      );
    case 'dob':
      return (
        <SlotField slot={personSlot(id, key)}>
          {(typing) => <DateField label={label} required={required} {...typing} />}
        </SlotField>
      );
    case 'idIssued':
    case 'idExpires':
      return <IdDateField id={id} field={field} date={key} />;
    case 'idType':
      return <IdTypeField id={id} field={field} />;
    case 'idNumber':
      return text(key, {
        label: partial ? `${label} (last four)` : label,
        required,
        autoCapitalize: 'characters',
      });
    case 'idIssuer':
      return text(key, { label, required, placeholder: 'State, agency or country' });
    case 'idPhoto':
      return <IdPhotoField id={id} label={label} required={required} />;
    case 'phone':
      return text(key, { label, required, inputMode: 'tel' });
    case 'email':
      return text(key, { label, required, inputMode: 'email', autoCapitalize: 'none' });
    // It is given with the signature.
    case 'thumbprint':
      return null;
    default:
      return <SlotTextField slot={customPersonSlot(id, key)} label={label} required={required} />;
  }
}

function IdTypeField({ id, field: { key, label, required } }: PersonFieldProps) {
  const { edit } = useEditing();
  const value = usePerson(id, ({ idType }) => idType);
  return (
    <Field spot={{ ownerId: id, key }}>
      {(error) => (
        <ChoiceChips
          label={label}
          required={required}
          error={error}
          options={ID_TYPES}
          value={value}
          onChange={(idType) => edit(changePerson(id, () => ({ idType })))}
        />
      )}
    </Field>
  );
}

function IdDateField({ id, field: { label, required }, date }: PersonFieldProps & { date: IdDateKey }) {
  const { edit } = useEditing();
  const absent = !!usePerson(id, ({ undated }) => undated?.includes(date));
  const toggleAbsent = changePerson(id, ({ undated = [] }) => ({
    undated: absent ? undated.filter((other) => other !== date) : [...undated, date],
  }));
  return (
    <SlotField slot={personSlot(id, date)}>
      {(typing) => (
        <>
          <DateField label={label} required={required} {...typing} />
          {required && !typing.value && (
            <Row>
              <Chip
                label="Not on the ID"
                aria-label={`${label}: not on the ID`}
                selected={absent}
                onPress={() => edit(toggleAbsent)}
              />
            </Row>
          )}
        </>
      )}
    </SlotField>
  );
}
