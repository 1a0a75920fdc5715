import * as z from 'zod';

import { digest, id, isoDate, type ImageRef } from '../values';

// What every format keeps, those still to come included. docs/sync.md lists it as a promise.

const head = z.object({
  format: z.int().positive(),
  kind: z.string(),
  id: z.string(),
  notaryId: z.string(),
  localDate: isoDate.optional().catch(undefined),
  entryHash: digest.optional().catch(undefined),
});

/** A newer type of image is only ever carried, never drawn. */
const anyImage = z.object({
  key: id,
  sha256: digest,
  type: z.string().regex(/^[a-z]+\/[a-z0-9][\w.+-]{0,99}$/),
});
const SEARCHED = ['firstName', 'middleName', 'lastName', 'idNumber', 'title'];

/** Enough to keep, verify, archive and send back a record without understanding it. */
export interface Outline extends z.infer<typeof head> {
  images: ImageRef[];
  searched: string[];
}

export function outlineOf(json: unknown): Outline | undefined {
  const parsed = head.safeParse(json);
  if (!parsed.success) return undefined;

  const images = new Map<string, ImageRef>();
  const searched: string[] = [];
  const parts = [json as object];
  for (const part of parts) {
    const image = 'sha256' in part && anyImage.safeParse(part).data;
    if (image) images.set(image.key, image as ImageRef);
    for (const [key, value] of Object.entries(part)) {
      if (typeof value === 'object' && value) parts.push(value);
      else if (typeof value === 'string' && SEARCHED.includes(key)) searched.push(value);
    }
  }
  return { ...parsed.data, images: [...images.values()], searched };
}
