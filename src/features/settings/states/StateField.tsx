import { useState } from 'react';

import { ParsedField, type TypedFieldProps } from '@/components/fields/ParsedField';
import { keysOf } from '@/core/lists';
import { parseState, STATES, type StateCode } from '@/core/rules/states';
import { IconButton, ListGroup, ListRow, Sheet, Text } from '@/design';

const nameOf = (code: StateCode) => STATES[code].name;

/** A state that can be typed by name or code, or picked. Read its text with `parseState`. */
export function StateField(field: Omit<TypedFieldProps, 'label'>) {
  const [picking, setPicking] = useState(false);
  const current = parseState(field.value).value;
  const pick = (code: StateCode) => {
    setPicking(false);
    field.onChangeText(nameOf(code));
  };
  return (
    <>
      <ParsedField
        label="State"
        parse={parseState}
        show={nameOf}
        autoCapitalize="words"
        placeholder="Name or two-letter code"
        hint={current && field.value !== nameOf(current) ? `Commissioned in ${nameOf(current)}` : undefined}
        trailing={
          <IconButton
            label="Choose from a list"
            icon="chevron-down"
            ink="secondary"
            onPress={() => setPicking(true)}
          />
        }
        {...field}
      />
      {picking && (
        <Sheet title="Where are you commissioned?" onClose={() => setPicking(false)}>
          <ListGroup>
            {keysOf(STATES).map((code) => (
              <ListRow
                key={code}
                label={nameOf(code)}
                aria-label={nameOf(code)}
                trailing={
                  <Text variant="label" ink={code === current ? 'accent' : 'secondary'}>
                    {code}
                  </Text>
                }
                onPress={() => pick(code)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
