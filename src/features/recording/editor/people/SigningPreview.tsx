import { StoredImage } from '@/components/images/StoredImage';
import { FINGERS } from '@/core/model/vocabulary';
import { nameOf } from '@/core/rules/draft/parts';
import { Column, Row } from '@/design';

import { usePerson } from './usePerson';

const PREVIEW_SIZE = 64;

/** Lets the notary see what they were handed back, before it is locked. */
export function SigningPreview({ id }: { id: string }) {
  const signing = usePerson(id, (person) => person.signing);
  const name = usePerson(id, nameOf);
  const thumbprint = usePerson(id, (person) => person.thumbprint);
  if (!signing) return null;
  const { signature } = signing;
  return (
    <Row>
      <Column fill>
        <StoredImage image={signature} label={`Signature of ${name}`} height={PREVIEW_SIZE} />
      </Column>
      {thumbprint && (
        <StoredImage
          image={thumbprint.image}
          label={`${FINGERS[thumbprint.finger]} of ${name}`}
          height={PREVIEW_SIZE}
          width={PREVIEW_SIZE}
        />
      )}
    </Row>
  );
}
