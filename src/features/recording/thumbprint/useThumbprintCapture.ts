import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { captureThumbprint, type CaptureProgress } from '@/core/capture/reader/capture';
import type { Reader } from '@/core/capture/reader/pairing';
import { ExplainedError } from '@/core/errors';
import { usePhone } from '@/providers/services';

/** Enough to show the ridges of a print that fills a third of the photo. */
const PHOTO_LONGEST_SIDE = 1_280;

export interface ThumbprintImage {
  bytes: Uint8Array;
  type: 'image/png' | 'image/jpeg';
}

export class CameraDeniedError extends ExplainedError {
  constructor() {
    super('Sealbook isn’t allowed to use the camera. Allow it in the phone’s settings, then try again.');
  }
}

/** It is `busy` until `onTaken` has settled, whose failure is its `error`. */
export function useThumbprintCapture(onTaken: (image: ThumbprintImage) => unknown) {
  const phone = usePhone();
  const [progress, setProgress] = useState<CaptureProgress>({ stage: 'connecting' });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function fromReader({ id }: Reader): Promise<ThumbprintImage> {
    running.current?.abort();
    running.current = new AbortController();
    const bytes = await captureThumbprint(phone, id, {
      signal: running.current.signal,
      onProgress: setProgress,
    });
    return { bytes, type: 'image/png' };
  }

  async function fromCamera(): Promise<ThumbprintImage | undefined> {
    const photo = await phone.photoCamera.take(PHOTO_LONGEST_SIDE);
    if (photo.status === 'denied') throw new CameraDeniedError();
    return photo.status === 'taken' ? { bytes: photo.jpeg, type: 'image/jpeg' } : undefined;
  }

  const capture = useMutation({
    mutationFn: (source: Reader | 'camera') => (source === 'camera' ? fromCamera() : fromReader(source)),
    async onSuccess(taken) {
      if (!taken) return;
      await onTaken(taken);
      phone.haptics.play('success');
    },
  });

  return {
    busy: capture.isPending,
    /** Present while a reader is at work. */
    progress: capture.isPending && capture.variables !== 'camera' ? progress : undefined,
    error: capture.error,
    takeWith: (source: Reader | 'camera') =>
      capture.mutate(source, { onError: () => phone.haptics.play('error') }),
    cancel() {
      capture.reset();
      running.current?.abort();
    },
  };
}
