import { arriveAt, openTab, tap } from './support/controls';
import { expect, test } from './support/fixtures';
import { entryCards, searchFor } from './support/journal';
import { uploadSamples } from '../dev/node/upload-samples';

const ENTRIES = 150;

test('a long journal scrolls to its first entry, keeps its place under an entry, and lets far rows go', async ({
  notary,
  openPhone,
}) => {
  await uploadSamples(notary.device, { count: ENTRIES });
  const phone = await openPhone();
  const list = phone.getByTestId('entry-list');
  const length = () => list.evaluate((scroller) => scroller.scrollHeight);
  const number = (seq) => entryCards(phone).getByText(String(seq), { exact: true });

  const scrollToFirstEntry = () =>
    expect(async () => {
      await list.evaluate((scroller) => void (scroller.scrollTop = scroller.scrollHeight));
      await expect(number(1)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50] });

  await expect(number(ENTRIES)).toBeInViewport();
  await scrollToFirstEntry();
  // In a browser, a scroll's end is reported 100 ms late, and a list that is hidden by then reports its top.
  await number(1).click({ delay: 250 });
  await arriveAt(phone, 'Entry 1');
  await tap(phone, 'Back');
  await expect(number(1)).toBeInViewport();
  expect(await entryCards(phone).count()).toBeLessThan(ENTRIES / 3);

  const wholeLength = await length();
  await list.evaluate((scroller) => void (scroller.scrollTop = 0));
  await expect(number(ENTRIES)).toBeInViewport();
  await expect.poll(length).toBeLessThan(wholeLength * 0.6);
  await scrollToFirstEntry();

  await searchFor(phone, 'Nobody');
  await tap(phone, 'Show all entries');
  await expect(number(ENTRIES)).toBeInViewport();
  await scrollToFirstEntry();
});

test('a search that ends behind another tab shows on coming back', async ({ notary, openPhone }) => {
  for (const lastName of ['Abara', 'Haddad', 'Okafor']) await notary.record({ signers: [{ lastName }] });
  const phone = await openPhone();
  await expect(entryCards(phone)).toHaveCount(3);
  // In the same moment as the keystroke, so that the answer comes later.
  await phone.getByRole('tab', { name: 'Business' }).evaluate((tab: HTMLElement) => {
    window.addEventListener('input', () => tab.click(), { once: true });
  });
  await searchFor(phone, 'Haddad');
  await expect(phone.getByText('Tax year')).toBeVisible();
  await openTab(phone, 'Journal');
  await expect(entryCards(phone)).toHaveCount(1);
});
