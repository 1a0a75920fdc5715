import type { ReaderFault } from '@/core/capture/reader/faults';
import { formatCount } from '@/core/model/display';
import { FINGERS, type ActType, type Role } from '@/core/model/vocabulary';

const NO_PARTY = 'It does not make you a party to their documents.';

export const en = {
  /** In the language itself. */
  language: 'English',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  step: (at: number, of: number) => `Step ${at} of ${of}`,
  /** Where it has none, an act goes by the name that the entry gives it. */
  acts: {} as Partial<Record<ActType, string>>,

  signature: {
    instruction: 'Sign below with your finger',
    markInstruction: 'Make your mark below',
    forSelf: 'For yourself',
    covers: (documents: number) =>
      documents === 0
        ? 'You are signing the notary’s journal.'
        : `You are signing the notary’s journal once for ${documents === 1 ? 'this document' : `these ${documents} documents`}.`,
    records: {
      witness: `Your signature records that you vouched for the signer’s identity. ${NO_PARTY}`,
      mark_witness: `Your signature records that you saw the signer make their mark. ${NO_PARTY}`,
      document_witness: `Your signature records that you were there as a witness. ${NO_PARTY}`,
      subscribing_witness:
        'Your signature records that you swore to the signature of someone who is not here.',
      interpreter: `Your signature records that you interpreted for the signer. ${NO_PARTY}`,
      proxy: 'Your signature records that you signed for the signer, at their direction.',
      requester: 'Your signature records that you asked for this notarial act.',
    } satisfies Record<Exclude<Role, 'signer'>, string>,
    pad: 'Signature pad',
    hint: 'Sign here',
    markHint: 'Your mark, such as an X',
    byMark: 'Sign by mark',
    clear: 'Clear',
    missing: 'Please sign here first.',
    markMissing: 'Please make your mark here first.',
    tooSmall: 'That’s too small. Please sign larger.',
    markTooSmall: 'That’s too small. Please make your mark larger.',
    addThumbprint: 'Add thumbprint',
  },

  consent: {
    question: 'May the notary take your thumbprint?',
    next: 'Your thumbprint is next.',
    notice: (least?: { state: string; years: number }) =>
      `It is proof that it was you who signed. It is stored encrypted, for as long as the notary’s journal is kept${least ? `: in ${least.state}, at least ${formatCount(least.years, 'year')}` : ''}.`,
    agree: 'I agree',
  },

  thumbprint: {
    fingers: FINGERS,
    anyFinger: 'finger',
    press: (finger: string) => `Press your ${finger} on the reader`,
    holdStill: 'Hold it still until the print appears.',
    ink: (finger: string) => `Press your ${finger} on the ink, then on paper`,
    thenPhotograph: 'Then take a photo of the print.',
    stages: {
      connecting: 'Connecting to the reader',
      waiting: 'The reader is ready',
      receiving: 'Receiving the print',
    },
    taken: 'Your print is saved',
    check: 'If its lines are not clear, take it again.',
    preview: 'Thumbprint preview',
    retake: 'Retake',
    read: 'Use the reader',
    photograph: 'Take photo',
    finger: 'Finger',
    takenWith: 'Taken with',
    methods: { reader: 'Bluetooth reader', camera: 'Photo of an inked print' },
    /** Leads a fault that only the notary can mend, and that therefore stays in English. */
    askNotary: '',
    faults: {} as Partial<Record<ReaderFault, string>>,
  },

  noThumbprint: {
    button: 'No thumbprint',
    question: 'Why no thumbprint?',
    deletes: 'Giving a reason deletes the print that was taken.',
    reasons: { declined: 'Signer declined', unable: 'Physically unable', noMeans: 'No reader or ink pad' },
    another: 'Another reason',
    reason: 'Reason',
    missing: 'Write the reason.',
    record: 'Record reason',
  },

  handBack: { thanks: 'Thank you', instruction: 'Please hand the phone back to the notary.' },
};

export type Strings = typeof en;
