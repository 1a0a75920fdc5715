import { nameOf } from '@/core/draft/parts';
import { FINGERS } from '@/core/entry/vocabulary';
import { Button, Column, FieldFrame, Row } from '@/design';
import { StoredImage } from '@/features/images/StoredImage';

import { Field } from '../Field';
import { useHandOver } from '../finish/useHandOver';
import { usePerson } from './usePerson';

const PREVIEW_SIZE = 84;

export function SignatureField({ id }: { id: string }) {
  const handTo = useHandOver();
  const signing = usePerson(id, (person) => person.signing);
  const name = usePerson(id, (person) => person.signing && nameOf(person));
  const hint = signing?.noThumbprintReason && `No thumbprint: ${signing.noThumbprintReason}`;
  return (
    <Field spot={{ ownerId: id, key: 'signature' }}>
      {(error) => (
        <FieldFrame label="Signature" required error={error} hint={hint}>
          <Column gap="sm">
            {signing && (
              <Row>
                <Column fill>
                  <StoredImage
                    image={signing.signature}
                    label={`Signature of ${name}`}
                    height={PREVIEW_SIZE}
                  />
                </Column>
                {signing.thumbprint && (
                  <StoredImage
                    image={signing.thumbprint.image}
                    label={`${FINGERS[signing.thumbprint.finger]} of ${name}`}
                    height={PREVIEW_SIZE}
                    width={PREVIEW_SIZE}
                  />
                )}
              </Row>
            )}
            <Button
              label={signing ? 'Have them sign again' : 'Have them sign now'}
              icon="create-outline"
              variant="outlined"
              onPress={() => handTo(id)}
            />
          </Column>
        </FieldFrame>
      )}
    </Field>
  );
}
