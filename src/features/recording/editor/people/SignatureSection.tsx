import { StoredImage } from '@/components/images/StoredImage';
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
  const { template, commission } = useEditing();
  const handTo = useHandOver();
  const photographLine = usePaperLine();
  const person = usePerson(id, (whole, draft) => ({
    signing: whole.signing,
    thumbprint: whole.thumbprint,
    noThumbprintReason: whole.noThumbprintReason,
    // Only images are labeled with it.
    name: (whole.signing ?? whole.thumbprint) && nameOf(whole),
    excused: excusedFromSigning(draft, whole, commission.state),
    remote: owesRemoteSignature(draft, whole, commission.state),
  }));
  const mayGivePrint = usePerson(
    id,
    (whole, draft) =>
      (!!whole.signing || excusedFromSigning(draft, whole, commission.state) === 'proxy') &&
      !draft.late &&
      thumbprintAskedOf(draft, whole, template, commission.state) !== 'off',
  );
  const late = useDraft((draft) => !!draft.late);
  if (!person) return null;

  const { signing, thumbprint, noThumbprintReason, name, excused, remote } = person;
  const state = rulesOf(commission.state)?.name;
  if (remote) return <RemoteSignature id={id} state={state} />;
  if (excused === 'barred' && !signing?.signedOnPaper)
    return (
      <Banner
        message={`They do not sign this phone: ${state} does not allow their electronic signature in a journal.`}
      />
    );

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

function RemoteSignature({ id, state }: { id: string; state?: string }) {
  const photograph = useRemoteSignature();
  const person = usePerson(id, (whole) => whole);
  if (!person) return null;

  const { remoteSignature } = person;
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
