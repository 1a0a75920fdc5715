import { uploadSamples } from '../dev/node/upload-samples';
import { tap } from './support/controls';
import { expect, test } from './support/fixtures';
import { entryCards, searchFor } from './support/journal';

const ENTRIES = 150;

test('a long journal scrolls to its first entry, also after a return to the top and after a search', async ({
  notary,
  openPhone,
}) => {
  await uploadSamples(notary.device, { count: ENTRIES });
  const phone = await openPhone();
  const list = phone.getByTestId('entry-list');
  const number = (seq) => entryCards(phone).getByText(String(seq), { exact: true });

  const scrollToFirstEntry = () =>
    expect(async () => {
      await list.evaluate((scroller) => void (scroller.scrollTop = scroller.scrollHeight));
      await expect(number(1)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [50] });

  await expect(number(ENTRIES)).toBeInViewport();
  await scrollToFirstEntry();
  await list.evaluate((scroller) => void (scroller.scrollTop = 0));
  await expect(number(ENTRIES)).toBeInViewport();
  await scrollToFirstEntry();

  await searchFor(phone, 'Nobody');
  await tap(phone, 'Show all entries');
  await expect(number(ENTRIES)).toBeInViewport();
  await scrollToFirstEntry();
});
