import * as z from 'zod';

import { coveredBy } from './coverage';
import { openDraft } from './open-draft';
import { findPerson } from './parts';
import { performedOf } from './timing';
import type { Draft } from '../../model/draft';
import type { DeviceValue, Journal } from '../../model/journal';
import { ACT_TYPES, LANGUAGES, ROLES } from '../../model/vocabulary';

const keyOf = <Key extends string>(names: Record<Key, string>) => z.literal(Object.keys(names) as Key[]);

const handOverSchema = z.object({
  draftId: z.string(),
  personId: z.string(),
  name: z.string(),
  role: keyOf(ROLES),
  documents: z.array(
    z.object({
      title: z.string(),
      actName: z.string(),
      actType: keyOf(ACT_TYPES).optional(),
      capacities: z.array(z.string()).optional(),
      alsoForSelf: z.boolean().optional(),
    }),
  ),
  /** What a signature covered when the phone was handed over. Another device can change the draft meanwhile. */
  shown: z.array(z.string()).optional(),
  /** Whose rules the consent notice gives. */
  state: z.string().optional(),
  thumbprint: z.enum(['off', 'optional', 'required']),
  step: z.enum(['signature', 'thumbprint', 'finished']),
  /** Absent: English. */
  language: keyOf(LANGUAGES).optional(),
  /** When they agreed to give a print. */
  consentedAt: z.string().optional(),
});

/** All that signer mode knows of the journal. */
export type HandOver = z.infer<typeof handOverSchema>;

/** Signer mode shows for as long as this is stored, so closing the app is no way out of it. */
export const HAND_OVER: DeviceValue<HandOver> = { name: 'hand-over', schema: handOverSchema };

/** Someone has signed, here or elsewhere, so that an act may have taken place. */
export const isSigned = (draft: Draft): boolean =>
  !!performedOf(draft) || draft.people.some(({ signing, remoteSignature }) => signing ?? remoteSignature);

/** Starts signer mode. Someone who has already signed can start at their thumbprint. */
export async function handOver(
  journal: Journal,
  to: Omit<HandOver, 'step'>,
  step: 'signature' | 'thumbprint' = 'signature',
): Promise<void> {
  const { draft } = (await openDraft(journal, to.draftId)).state.getState();
  const person = findPerson(draft, to.personId);
  await journal.device.write(
    HAND_OVER,
    handOverSchema.parse({ ...to, step, shown: person && coveredBy(draft, person) }),
  );
}

export type Progress = Partial<Pick<HandOver, 'step' | 'language' | 'consentedAt'>>;

/** Does nothing once the notary has the phone back, so that a slow save cannot start signer mode again. */
export async function continueTurn(
  journal: Journal,
  { personId }: HandOver,
  progress: Progress,
): Promise<void> {
  const turn = journal.device.read(HAND_OVER);
  if (turn?.personId === personId) await journal.device.write(HAND_OVER, { ...turn, ...progress });
}
