import { zipWriter } from './archive/zip/writer';
import { allBusinessFiles } from './business/all-files';
import { leftOutOf } from './business/tax-report';
import type { MadeFile } from './deliver';
import { importedRowsCsv, paperBooksCsv } from './earlier-csv';
import { requestLogCsv } from './requests/log-csv';
import { formatCount } from '../model/display';
import type { Books } from '../rules/business/books';

/** Each gives nothing where the notary has none. */
const TABLES = { 'imported-rows': importedRowsCsv, 'paper-books': paperBooksCsv, requests: requestLogCsv };

/** What the notary keeps beside the journal. It is a file of its own, since the archive goes to other people. */
export function ownRecords(books: Books, today: string): MadeFile {
  const made = { files: 0, unread: 0 };
  return {
    name: `Private-records-${today}.zip`,
    mimeType: 'application/zip',
    async produce(write) {
      const zip = zipWriter(write);
      const { files, unread } = await allBusinessFiles(books);
      Object.assign(made, { files: files.length, unread });
      for (const file of files) await zip.addFile(file);
      for (const [name, csvOf] of Object.entries(TABLES)) {
        const csv = await csvOf(books.items);
        if (!csv) continue;
        await zip.add(`sealbook-${name}.csv`, csv);
        made.files++;
      }
      await zip.end();
    },
    remark: () => ({
      message: leftOutOf(made) ?? `It holds ${formatCount(made.files, 'spreadsheet')}.`,
      warns: made.unread > 0,
    }),
  };
}
