import type { Page } from '@playwright/test';

/** Counts, from now on, every touch outside the signature pad and everything typed. */
export async function watchEffort(page: Page) {
  const effort = await page.evaluateHandle(() => {
    const counted = { taps: 0, typed: 0 };
    const onPad = ({ target }) => target.closest('[data-testid=signature-pad]');
    addEventListener('pointerdown', (touch) => onPad(touch) || counted.taps++, true);
    addEventListener('input', () => counted.typed++, true);
    return counted;
  });
  return () => effort.jsonValue();
}
