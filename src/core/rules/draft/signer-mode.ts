import * as z from 'zod';

import type { Draft } from '../../model/draft';
import type { DeviceValue, Journal } from '../../model/journal';

const handOverSchema = z.object({
  draftId: z.string(),
  personId: z.string(),
  name: z.string(),
  role: z.enum(['signer', 'witness']),
  documents: z.array(z.object({ title: z.string(), actName: z.string() })),
  thumbprint: z.enum(['off', 'optional', 'required']),
  step: z.enum(['signature', 'thumbprint', 'finished']),
});

/** All that signer mode knows of the journal. */
export type HandOver = z.infer<typeof handOverSchema>;

/** Signer mode shows for as long as this is stored, so closing the app is no way out of it. */
export const HAND_OVER: DeviceValue<HandOver> = { name: 'hand-over', schema: handOverSchema };

/** Someone has signed, so that an act may have taken place. */
export const isSigned = (draft: Draft): boolean => draft.people.some(({ signing }) => signing);

/** Starts signer mode. Someone who has already signed can start at their thumbprint. */
export const handOver = (
  journal: Journal,
  to: Omit<HandOver, 'step'>,
  step: 'signature' | 'thumbprint' = 'signature',
): Promise<void> => journal.device.write(HAND_OVER, handOverSchema.parse({ ...to, step }));
