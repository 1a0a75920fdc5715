import { toUtf8 } from '@/core/bytes';
import { htmlFile } from '@/core/output/print/letter';
import type { Files, Printer } from '@/core/ports/output';
import { download } from '@/platform/browser/files';
import { browserPrinter } from '@/platform/browser/printer';

import { report } from '../activity';
import { switches } from '../switches';

const isCanceled = () => switches.getState().sheets === 'canceled';

/** The folder, and every app that a file is shared with, is the browser's downloads. */
export const files: Files = {
  chooseFolder: async () =>
    isCanceled() ? undefined : { save: (file) => download(file).then(() => file.name) },
  async share(file) {
    // A phone makes the whole file first, and then gives no sign that its sheet was canceled.
    await (isCanceled() ? file.produce(async () => undefined) : download(file));
    report('Share', file.name);
  },
};

export const printer: Printer = {
  ...browserPrinter,
  // A web page cannot make a PDF, so this is the same pages as HTML.
  toPdf: (printout) => ({
    name: `${printout.title}.html`,
    mimeType: 'text/html',
    async produce(write) {
      let body = '';
      for await (const part of printout.parts) body += part;
      await write(toUtf8(htmlFile(printout, body)));
    },
  }),
};
