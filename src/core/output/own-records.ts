import { zipWriter } from './archive/zip/writer';
import { allBusinessFiles } from './business/all-files';
import type { MadeFile } from './deliver';
import { importedRowsCsv, paperBooksCsv } from './earlier-csv';
import { breather } from '../breather';
import { requestLogCsv } from './requests/log-csv';
import { formatCount, today } from '../model/display';
import type { Clock } from '../ports/clock';
import type { Books } from '../rules/business/books';
import { earlierIn } from '../rules/imports/earlier';
import { REQUEST } from '../rules/requests/request';
import { sentences } from '../rules/states/wording';

/** Each gives nothing where the notary has none. */
const TABLES = { 'imported-rows': importedRowsCsv, 'paper-books': paperBooksCsv, requests: requestLogCsv };

const INCOMPLETE =
  'Some records are left out: an import is incomplete, or this version of Sealbook can’t read them.';

/** What the notary keeps beside the journal. It is a file of its own, since the archive goes to other people. */
export function ownRecords(books: Books, clock: Clock): MadeFile {
  const { items } = books;
  const made = { files: 0, incomplete: false };
  return {
    name: `Private-records-${today(clock)}.zip`,
    mimeType: 'application/zip',
    async produce(write) {
      const zip = zipWriter(write, breather(clock));
      const { files, unread } = await allBusinessFiles(books);
      const [earlier, requests] = [await earlierIn(items, {}), await items.list(REQUEST, { limit: 0 })];
      made.files = files.length;
      made.incomplete = earlier.incomplete || unread + requests.unread > 0;
      for (const file of files) await zip.addFile(file);
      for (const [name, csvOf] of Object.entries(TABLES)) {
        const csv = await csvOf(items);
        if (!csv) continue;
        await zip.add(`sealbook-${name}.csv`, csv);
        made.files++;
      }
      await zip.end();
    },
    remark: () => ({
      message: sentences(
        `It holds ${formatCount(made.files, 'spreadsheet')}.`,
        made.incomplete && INCOMPLETE,
      ),
      warns: made.incomplete,
    }),
  };
}
