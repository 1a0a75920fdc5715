import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { afterTimeInFront } from './lifecycle';
import { withTemporaryFile } from './temporary-files';
import { ExplainedError } from '../../core/errors';
import { joinPdfs } from '../../core/output/print/join-pdfs';
import { htmlFile, LETTER } from '../../core/output/print/letter';
import type { OutgoingFile, Printer, Printout } from '../../core/ports/output';
import { systemClock } from '../clock';

/** A part takes a few seconds. Neither platform answers at all once its WebView has died. */
const RENDER_LIMIT_MS = 90_000;
const STALLED =
  'The phone stopped drawing the pages. Close Sealbook completely, open it again and try once more.';

async function render(printout: Printout, part: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html: htmlFile(printout, part),
    ...LETTER[printout.orientation],
    // Android's WebView would otherwise follow the system's text size, and overflow the pages.
    textZoom: 100,
  });
  const rendered = new File(uri);
  return rendered.bytes().finally(() => rendered.delete());
}

async function* renderParts(printout: Printout): AsyncGenerator<Uint8Array> {
  for await (const part of printout.parts) {
    yield await new Promise<Uint8Array>((resolve, reject) => {
      const stopWaiting = afterTimeInFront(RENDER_LIMIT_MS, () => reject(new ExplainedError(STALLED)));
      render(printout, part).finally(stopWaiting).then(resolve, reject);
    });
  }
}

const toPdf = (printout: Printout): OutgoingFile => ({
  name: `${printout.title.replace(/\W+/g, '-')}.pdf`,
  mimeType: 'application/pdf',
  produce: (write) => joinPdfs(printout.title, renderParts(printout), write, systemClock),
});

/** iOS rejects when its dialog is closed without printing. */
function ignoreClosedDialog(error: { code?: string }) {
  if (error.code !== 'ERR_PRINT_INCOMPLETE')
    throw new ExplainedError('The phone couldn’t print it. Save it, and print it from a computer.');
}

export const phonePrinter: Printer = {
  print: (printout) =>
    withTemporaryFile(toPdf(printout), 'another app', ({ uri }) =>
      printAsync({ uri, orientation: printout.orientation }).catch(ignoreClosedDialog),
    ),
  toPdf,
};
