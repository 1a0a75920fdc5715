import { expect, type Page } from '@playwright/test';

import { button, pick, tap } from './controls';
import { SIMULATED_READER } from '../../dev/reader/simulator';
import { en } from '../../src/i18n/translations/en';
import { es } from '../../src/i18n/translations/es';

/** As fractions of the pad's width and height. */
type Point = [across: number, down: number];
type Stroke = [Point, ...Point[]];

// prettier-ignore
export const DRAWINGS: Record<'signature' | 'mark' | 'dot', Stroke[]> = {
  signature: [[[0.1, 0.7], [0.25, 0.1], [0.2, 0.75], [0.4, 0.3], [0.45, 0.7], [0.6, 0.25], [0.65, 0.65], [0.9, 0.4]]],
  mark: [[[0.4, 0.2], [0.5, 0.45], [0.6, 0.7]], [[0.6, 0.2], [0.5, 0.45], [0.4, 0.7]]],
  dot: [[[0.5, 0.5]]],
};

export const signaturePad = (page: Page) => page.getByTestId('signature-pad');
export const thumbprintPreview = (page: Page) => page.getByRole('img', { name: 'Thumbprint preview' });

export async function draw(page: Page, strokes = DRAWINGS.signature) {
  await signaturePad(page).hover();
  const { x, y, width, height } = (await signaturePad(page).boundingBox())!;
  const moveTo = ([across, down]: Point) => page.mouse.move(x + across * width, y + down * height);
  for (const [first, ...rest] of strokes) {
    await moveTo(first);
    await page.mouse.down();
    for (const point of rest) await moveTo(point);
    await page.mouse.up();
  }
}

/** Waits for the notary's unlock, which comes up by itself once the signer is done. */
export const handedBack = (page: Page) =>
  expect(page.getByRole('button', { name: 'Notary unlock', includeHidden: true })).toHaveCount(0);

interface Turn {
  byMark?: boolean;
  spanish?: boolean;
  /** 'pair' pairs the reader first, and 'none' gives the reason "Physically unable". */
  thumbprint?: 'reader' | 'pair' | 'photo' | 'none';
}

/** One person's whole turn, from just after "Hand to signer" until the editor is back. */
export async function sign(page: Page, { byMark, spanish, thumbprint }: Turn = {}) {
  const words = spanish ? es : en;
  if (spanish) await tap(page, 'Español');
  if (byMark) await page.getByRole('checkbox', { name: words.signature.byMark }).click();
  await expect(page.getByText(byMark ? words.signature.markHint : words.signature.hint)).toBeVisible();
  await draw(page, byMark ? DRAWINGS.mark : DRAWINGS.signature);

  const optional = button(page, words.signature.addThumbprint);
  if (thumbprint && (await optional.isVisible())) await optional.click();
  if (thumbprint === 'none') {
    await tap(page, words.noThumbprint.button);
    await tap(page, words.noThumbprint.reasons.unable);
  } else {
    if (thumbprint) await tap(page, words.consent.agree);
    if (thumbprint === 'photo') await tap(page, words.thumbprint.photograph);
    if (thumbprint === 'pair') {
      await pick(page, words.thumbprint.takenWith, words.thumbprint.methods.reader);
      await tap(page, SIMULATED_READER.name);
    }
    await tap(page, words.done);
  }
  await handedBack(page);
}
