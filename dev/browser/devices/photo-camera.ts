import type { PhotoCamera } from '@/core/ports/photos';

import { switches } from '../switches';

const RIDGES = 22;

/** An inked thumbprint on paper, different each time so that a retake shows. */
async function inkedThumbprint(height: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(Math.round(height * 0.75), height);
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = '#f3efe6';
  pen.fillRect(0, 0, canvas.width, height);
  pen.strokeStyle = '#232a45';
  pen.lineCap = 'round';
  pen.lineWidth = height / 150;
  for (let ridge = 1; ridge <= RIDGES; ridge++) {
    const radius = (ridge / RIDGES) * height * 0.38;
    pen.setLineDash([height * (0.05 + Math.random() * 0.3), height / 70]);
    pen.beginPath();
    pen.ellipse(canvas.width / 2, height * 0.46 + radius / 9, radius * 0.72, radius, 0.1, ridge, ridge + 7);
    pen.stroke();
  }
  return new Uint8Array(
    await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 })).arrayBuffer(),
  );
}

export const photoCamera: PhotoCamera = {
  async take(longestSide) {
    const { camera } = switches.getState();
    if (camera === 'broken') throw new Error('The camera failed to start.');
    return camera === 'denied'
      ? { status: 'denied' }
      : { status: 'taken', jpeg: await inkedThumbprint(longestSide) };
  },
};
