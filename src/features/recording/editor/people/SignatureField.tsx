import { mayAddThumbprint } from '@/core/rules/draft/hand-over';
import { Button, Column, FieldFrame } from '@/design';

import { useEditing } from '../editing';
import { Field } from '../Field';
import { usePerson } from './usePerson';
import { useHandOver } from '../finish/useHandOver';

export function SignatureField({ id }: { id: string }) {
  const { template } = useEditing();
  const handTo = useHandOver();
  const signing = usePerson(id, (person) => person.signing);
  const lacksPrint = usePerson(id, (person) => mayAddThumbprint(person, template));
  const reason = usePerson(id, (person) => person.noThumbprintReason);
  const hint = reason && `No thumbprint: ${reason}`;
  return (
    <Field spot={{ ownerId: id, key: 'signature' }}>
      {(error) => (
        <FieldFrame label="Signature" required error={error} hint={hint}>
          <Column gap="sm">
            <Button
              label={signing ? 'Have them sign again' : 'Have them sign now'}
              icon="create-outline"
              variant="outlined"
              onPress={() => handTo(id)}
            />
            {lacksPrint && (
              <Button
                label="Take their thumbprint"
                icon="finger-print"
                variant="outlined"
                onPress={() => handTo(id, 'thumbprint')}
              />
            )}
          </Column>
        </FieldFrame>
      )}
    </Field>
  );
}
