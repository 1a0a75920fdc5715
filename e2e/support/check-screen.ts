import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import type { RunOptions } from 'axe-core';

import { SIZE } from '../../src/design/tokens';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
/** Each change of theme draws every screen again, so the dark one must be asked for. */
const THEMES = process.env.BOTH_THEMES || process.env.SCREENSHOTS ? ['dark', 'light'] : ['light'];
/** The themes differ only in their colors. */
const COLOR_RULES = { runOnly: ['color-contrast', 'link-in-text-block'] };

const PHONE_WIDTH = 390;
const SMALL_PHONE = { width: 320, height: 568 };
/** A tablet, and a phone zoomed to 150%, which is as near as a browser comes to large text. */
const OTHER_SIZES = [
  { width: 820, height: 1180 },
  { width: 260, height: 563 },
];

/** Resolves once the page has gone three frames without changing, or after a second of trying. */
const settled = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    let quietFrames = 0;
    const changes = new MutationObserver(() => (quietFrames = 0));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
    const deadline = performance.now() + 1000;
    while (quietFrames++ < 3 && performance.now() < deadline) await new Promise(requestAnimationFrame);
    changes.disconnect();
  });

async function accessibilityFaults(page: Page, rules: RunOptions) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run({ exclude: 'iframe' }, options)).violations,
    { ...rules, resultTypes: ['violations'], selectors: false },
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${html.replace(/ class="[^"]*"/g, '')} ${failureSummary}`,
    ),
  );
}

const layoutFaults = (page: Page) =>
  page.evaluate((target) => {
    const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'menuitem', 'option'];
    const controls = [
      'a[href], button, input, select, textarea',
      ...roles.map((role) => `[role=${role}]`),
    ].join();
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

    return [...document.querySelectorAll<HTMLElement>(`${controls}, [dir=auto], img`)].flatMap((element) => {
      if (
        element.closest('[aria-hidden=true], [inert]') ||
        !element.checkVisibility({ opacityProperty: true })
      )
        return [];
      const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
      const { offsetWidth: width, offsetHeight: height } = element;
      const { left, right } = element.getBoundingClientRect();
      if (element.matches(controls) && Math.min(width, height) < target)
        return `"${name}" is only ${width} × ${height}`;
      const overflows = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
      return overflows ? `"${name}" runs off the side of a window ${innerWidth} wide` : [];
    });
  }, SIZE.target);

async function savePictures(page: Page, file: string) {
  const size = page.viewportSize();
  const narrower = size.width > PHONE_WIDTH ? { ...size, width: PHONE_WIDTH } : SMALL_PHONE;
  await page.screenshot({ path: `${file}-${size.width}.png` });
  for (const other of [narrower, ...(process.env.ALL_SIZES ? OTHER_SIZES : [])]) {
    await page.setViewportSize(other);
    await settled(page);
    await page.screenshot({ path: `${file}-${other.width}.png` });
  }
  await page.setViewportSize(size);
  await settled(page);
}

/**
 * Checks what is showing: axe, the size of its targets, and sideways overflow. A fault fails the test but lets
 * it go on. With SCREENSHOTS set to a folder, it also saves pictures there, and more with ALL_SIZES.
 */
export async function checkScreen(page: Page, name: string) {
  const faults = [];
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    await settled(page);
    const found = await accessibilityFaults(page, colorScheme === 'dark' ? COLOR_RULES : {});
    faults.push(...found.map((fault) => `${colorScheme}: ${fault}`));
    const folder = process.env.SCREENSHOTS;
    if (folder) await savePictures(page, path.join(folder, `${name.replace(/\W+/g, '-')}-${colorScheme}`));
  }
  expect.soft([...faults, ...(await layoutFaults(page))], `faults on the screen "${name}"`).toEqual([]);
}
