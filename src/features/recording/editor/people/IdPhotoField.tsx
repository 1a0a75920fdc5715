import { useMutation } from '@tanstack/react-query';

import { StoredImage } from '@/components/images/StoredImage';
import type { ImageRef } from '@/core/model/entry';
import { changePerson } from '@/core/rules/draft/person-edits';
import { Banner, Button, FieldFrame, IconButton, Row } from '@/design';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';

import { useEditing } from '../editing';
import { Field } from '../Field';
import { usePerson } from './usePerson';

/** Enough to read the small print of a license. */
const LONGEST_SIDE = 1_280;
const PREVIEW_HEIGHT = 160;

export function IdPhotoField({ id, label, required }: { id: string; label: string; required: boolean }) {
  const { photoCamera, handoff } = usePhone();
  const { drafts } = useJournal();
  const { current, edit, showFailure } = useEditing();
  const photo = usePerson(id, ({ idPhoto }) => idPhoto);
  const setPhoto = (idPhoto?: ImageRef) => edit(changePerson(id, () => ({ idPhoto })));

  const take = useMutation({
    async mutationFn() {
      const outcome = await photoCamera.take(LONGEST_SIDE);
      if (outcome.status === 'taken')
        await setPhoto(await drafts.addImage(current().id, outcome.jpeg, 'image/jpeg'));
      return outcome.status;
    },
    onError: showFailure,
  });

  return (
    <Field spot={{ ownerId: id, key: 'idPhoto' }}>
      {(error) => (
        <FieldFrame label={label} required={required} error={error}>
          {photo && <StoredImage image={photo} label={label} height={PREVIEW_HEIGHT} />}
          <Row>
            <Button
              fill
              label={photo ? 'Retake photo' : 'Take a photo of the ID'}
              icon="camera-outline"
              variant="outlined"
              busy={take.isPending}
              onPress={() => take.mutate()}
            />
            {photo && (
              <IconButton
                label="Remove photo"
                icon="trash-outline"
                ink="secondary"
                onPress={() => setPhoto()}
              />
            )}
          </Row>
          {take.data === 'denied' && (
            <Banner
              tone="warning"
              message="Sealbook needs the camera to photograph an ID."
              action={{ label: 'Open settings', onPress: () => void handoff.openDeviceSettings() }}
            />
          )}
        </FieldFrame>
      )}
    </Field>
  );
}
