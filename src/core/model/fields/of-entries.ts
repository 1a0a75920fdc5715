import { MODES } from '../vocabulary';
import type { Field, Situation } from './shape';

const remote = ({ mode }: Situation) => mode === 'remote';

export const ENTRY_FIELDS = {
  place: {
    label: 'Place',
    scope: 'entry',
    starts: 'on',
    copy: 'place',
  },
  // These three are the entry's `amounts`, which corrections amend and Business adds up.
  fees: { label: 'Fees', scope: 'entry', starts: 'on', parts: {}, copy: 'held' },
  mileage: { label: 'Mileage', scope: 'entry', starts: 'on', parts: {}, copy: 'never' },
  stamps: { label: 'Stamps', scope: 'entry', starts: 'on', parts: {}, copy: 'never' },
  notes: { label: 'Notes', missing: 'A note', scope: 'entry', starts: 'on', type: 'note', copy: 'notes' },
  label: {
    label: 'Label',
    hint: 'A name to find it by in Drafts',
    scope: 'entry',
    asked: 'optional',
    copy: 'never',
  },
  mode: { label: 'How it took place', scope: 'entry', type: 'choice', choices: MODES, copy: 'held' },
  platform: {
    label: 'Platform',
    hint: 'The service or software that you used',
    scope: 'entry',
    asked: 'required',
    when: ({ mode }) => mode === 'remote' || mode === 'electronic',
    requiredWhen: remote,
    type: 'name',
    copy: 'held',
  },
  recording: {
    label: 'Recording reference',
    hint: 'The session’s number, or where the recording is kept',
    scope: 'entry',
    asked: 'required',
    when: remote,
    copy: 'recording',
  },
  lateReason: {
    label: 'Why it is late',
    evenIfDeclined: true,
    missing: 'The reason for a late entry',
    scope: 'entry',
    asked: 'required',
    when: ({ late }) => !!late,
    usual: ['Phones were not allowed', 'My phone was not working'],
    copy: 'lateReason',
  },
  actTypeOther: {
    label: 'Name of the act',
    missing: 'The name of the act',
    scope: 'entry',
    asked: 'required',
    when: ({ otherAct }) => !!otherAct,
    ownPlace: true,
    copy: 'held',
  },
  declinedReason: {
    label: 'Reason for declining',
    scope: 'entry',
    type: 'note',
    usual: [
      'No acceptable ID',
      'Signer was not present',
      'Signer seemed unwilling',
      'Signer did not understand',
      'Document was incomplete',
      'Signing was canceled',
    ],
    ownPlace: true,
    copy: 'declinedReason',
  },
} as const satisfies Record<string, Field>;
