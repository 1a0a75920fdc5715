import { StoredImage } from '@/components/images/StoredImage';
import { FINGERS } from '@/core/model/vocabulary';
import { thumbprintAskedOf } from '@/core/rules/draft/hand-over';
import { excusedFromSigning, nameOf } from '@/core/rules/draft/parts';
import { ActionRow, Button, Column, GroupRow, ListGroup, Section, ValueRow } from '@/design';

import { useDraft, useEditing } from '../editing';
import { usePerson } from './usePerson';
import { usePaperLine } from './usePhoto';
import { useHandOver } from '../finish/useHandOver';
import { ProblemBanner } from '../inputs/ProblemBanner';

const PREVIEW_SIZE = 72;

/** What the notary was handed back, before it is locked, and a way to take it now or again. */
export function SignatureSection({ id }: { id: string }) {
  const { template, commission, current } = useEditing();
  const handTo = useHandOver();
  const photographLine = usePaperLine();
  const person = usePerson(id, (whole) => whole);
  const excused = usePerson(id, (whole, draft) => excusedFromSigning(draft, whole));
  const late = useDraft((draft) => !!draft.late);
  if (!person) return null;

  const { signing, thumbprint, noThumbprintReason } = person;
  const name = nameOf(person);
  const mayGivePrint =
    (!!signing || excused === 'proxy') &&
    !late &&
    thumbprintAskedOf(current(), person, template, commission.state) !== 'off';
  if (excused && !signing && !mayGivePrint) return null;
  return (
    <Section title="Signature">
      <ListGroup>
        {(signing || thumbprint) && (
          <GroupRow>
            <Column fill>
              {signing && (
                <StoredImage image={signing.signature} label={`Signature of ${name}`} height={PREVIEW_SIZE} />
              )}
            </Column>
            {thumbprint && (
              <StoredImage
                image={thumbprint.image}
                label={`${FINGERS[thumbprint.finger]} of ${name}`}
                height={PREVIEW_SIZE}
                width={PREVIEW_SIZE}
              />
            )}
          </GroupRow>
        )}
        {!!noThumbprintReason && <ValueRow label="No thumbprint" value={noThumbprintReason} />}
        <ActionRow>
          {late ? (
            <Button
              label={signing ? 'Retake the photo' : 'Photograph their line'}
              icon="camera-outline"
              variant="text"
              onPress={() => photographLine(id)}
            />
          ) : (
            <Button
              label={signing ? 'Have them sign again' : 'Have them sign now'}
              icon="create-outline"
              variant="text"
              onPress={() => handTo(id)}
            />
          )}
          {mayGivePrint && (
            <Button
              label={`${thumbprint ? 'Retake' : 'Take'} their thumbprint`}
              icon="finger-print"
              variant="text"
              onPress={() => handTo(id, 'thumbprint')}
            />
          )}
        </ActionRow>
      </ListGroup>
      <ProblemBanner ownerId={id} about="thumbprint" />
    </Section>
  );
}
