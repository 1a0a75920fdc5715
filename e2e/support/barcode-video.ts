import { writeFile } from 'node:fs/promises';

import { toBuffer } from 'bwip-js/node';
import { PNG } from 'pngjs';

const [WIDTH, HEIGHT] = [1280, 720];
const [BLACK, WHITE, COLORLESS] = [16, 235, 128];

/** Writes a one-frame YUV4MPEG2 video of a PDF417 barcode, which Chromium can play as its camera. */
export async function writeBarcodeVideo(file: string, payload: string) {
  const options = {
    bcid: 'pdf417',
    text: payload,
    columns: 13,
    eclevel: 5,
    scale: 4,
    backgroundcolor: 'FFFFFF',
  };
  const barcode = PNG.sync.read(await toBuffer(options));
  const [left, top] = [(WIDTH - barcode.width) >> 1, (HEIGHT - barcode.height) >> 1];

  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 0; y < barcode.height; y++) {
    for (let x = 0; x < barcode.width; x++) {
      if (barcode.data[(y * barcode.width + x) * 4] === 0) brightness[(top + y) * WIDTH + left + x] = BLACK;
    }
  }
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(file, [header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, COLORLESS)]);
}
