import type { Edit } from '@/core/model/draft';
import type { ImageRef } from '@/core/model/entry';
import { addSigning } from '@/core/rules/draft/coverage';
import { changePerson } from '@/core/rules/draft/person-edits';
import { useJournal } from '@/providers/journal';
import { usePhone } from '@/providers/services';

import { useEditing } from '../editing';

/** Enough to read the small print of a license, or a line of handwriting. */
const LONGEST_SIDE = 1_280;

const CAMERA_OFF = {
  title: 'Camera access is off',
  message: 'Sealbook needs the camera to take this photo.',
  confirmLabel: 'Open settings',
};

/** Takes a photo, and puts it into the draft by the given edit. */
export function usePhoto(): (keep: (photo: ImageRef) => Edit) => void {
  const { photoCamera, handoff } = usePhone();
  const { drafts } = useJournal();
  const { current, edit, ask, showFailure } = useEditing();

  async function take(keep: (photo: ImageRef) => Edit) {
    const outcome = await photoCamera.take(LONGEST_SIDE);
    if (outcome.status === 'taken')
      await edit(keep(await drafts.addImage(current().id, outcome.jpeg, 'image/jpeg')));
    if (outcome.status === 'denied' && (await ask(CAMERA_OFF))) await handoff.openDeviceSettings();
  }
  return (keep) => void take(keep).catch(showFailure);
}

/** In a late entry, a photo of the line that a person signed on paper is their signature. */
export function usePaperLine(): (personId: string) => void {
  const { clock } = useEditing();
  const takePhoto = usePhoto();
  return (personId) =>
    takePhoto((signature) =>
      addSigning(personId, { signature, signedAt: clock.now().toISOString(), signedOnPaper: true }),
    );
}

export function useRemoteSignature(): (personId: string) => void {
  const takePhoto = usePhoto();
  return (personId) => takePhoto((remoteSignature) => changePerson(personId, () => ({ remoteSignature })));
}
