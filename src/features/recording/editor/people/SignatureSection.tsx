import { StoredImage } from '@/components/images/StoredImage';
import type { DraftPerson } from '@/core/model/draft';
import { FINGERS } from '@/core/model/vocabulary';
import { thumbprintAskedOf } from '@/core/rules/draft/hand-over';
import { excusedFromSigning, nameOf, owesRemoteSignature } from '@/core/rules/draft/parts';
import { rulesOf } from '@/core/rules/states';
import { ActionRow, Banner, ListRow, Button, Column, GroupRow, ListGroup, Section, ValueRow } from '@/design';

import { useDraft, useEditing } from '../editing';
import { usePerson } from './usePerson';
import { usePaperLine, useRemoteSignature } from './usePhoto';
import { useHandOver } from '../finish/useHandOver';
import { ProblemBanner } from '../inputs/ProblemBanner';

const PREVIEW_SIZE = 72;

/** What the notary was handed back, before it is locked, and a way to take it now or again. */
export function SignatureSection({ id }: { id: string }) {
  const { template, commission, current } = useEditing();
  const handTo = useHandOver();
  const photographLine = usePaperLine();
  const person = usePerson(id, (whole) => whole);
  const excused = usePerson(id, (whole, draft) => excusedFromSigning(draft, whole, commission.state));
  const late = useDraft((draft) => !!draft.late);
  if (!person) return null;

  const state = rulesOf(commission.state)?.name;
  if (owesRemoteSignature(current(), person, commission.state))
    return <RemoteSignature person={person} state={state} />;
  if (excused === 'barred' && !person.signing?.signedOnPaper)
    return (
      <Banner
        message={`They do not sign this phone: ${state} does not allow their electronic signature in a journal.`}
      />
    );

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

function RemoteSignature({ person, state }: { person: DraftPerson; state?: string }) {
  const photograph = useRemoteSignature();
  const { id, remoteSignature } = person;
  return (
    <Section title="Signature">
      <ListGroup>
        {remoteSignature && (
          <GroupRow>
            <Column fill>
              <StoredImage
                image={remoteSignature}
                label={`Signature of ${nameOf(person)}`}
                height={PREVIEW_SIZE}
              />
            </Column>
          </GroupRow>
        )}
        <ListRow
          icon="camera-outline"
          label={remoteSignature ? 'Retake the photo' : 'Photograph their signature'}
          detail={`${state} wants it in the journal. Leave the rest of the document out of the picture.`}
          onPress={() => photograph(id)}
        />
      </ListGroup>
    </Section>
  );
}
