import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: Name) => scope.getByRole('textbox', { name, exact: true });
export const heading = (scope: Scope, name: Name) => scope.getByRole('heading', { name, exact: true });

export const tap = (scope: Scope, name: Name) => button(scope, name).click();
export const choose = (scope: Scope, name: Name) => scope.getByRole('radio', { name, exact: true }).click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** A row that shows a label and its value, whatever the value is. */
export const row = (scope: Scope, label: string) =>
  scope.getByRole('button').and(scope.locator(`[aria-label="${label}"], [aria-label^="${label}: "]`));

/** Opens a choice row, and picks from its sheet. */
export async function pick(page: Page, label: string, choice: Name) {
  await row(page, label).click();
  await choose(page, choice);
}

export async function tapInMenu(page: Page, name: Name) {
  await tap(page, 'More');
  await tap(page, name);
}

export async function swipeAway(shown: Locator) {
  await shown.hover();
  const { x, y, width, height } = (await shown.boundingBox())!;
  const { mouse } = shown.page();
  await mouse.move(x + width * 0.7, y + height / 2);
  await mouse.down();
  await mouse.move(x + 10, y + height / 2, { steps: 8 });
  await mouse.up();
}

export const arriveAt = (page: Page, title: Name) => expect(heading(page, title)).toBeVisible();
export const alertSays = (page: Page, text: string) =>
  expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();

export async function fill(scope: Scope, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await field(scope, label).fill(text);
}

export async function send(scope: Scope, textByLabel: Record<string, string>, buttonName: Name) {
  await fill(scope, textByLabel);
  await tap(scope, buttonName);
}

export async function openSetting(page: Page, name: Name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}
