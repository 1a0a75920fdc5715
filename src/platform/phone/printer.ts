import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { phoneFiles } from './files';
import { withTemporaryFile } from './temporary-files';
import { joinPdfs } from '../../core/output/print/join-pdfs';
import { htmlFile, LETTER } from '../../core/output/print/letter';
import type { OutgoingFile, Printer, Printout } from '../../core/ports/output';

async function* renderParts(printout: Printout): AsyncGenerator<Uint8Array> {
  for await (const part of printout.parts) {
    const { uri } = await printToFileAsync({
      html: htmlFile(printout, part),
      ...LETTER[printout.orientation],
      // Android's WebView would otherwise follow the system's text size, and overflow the pages.
      textZoom: 100,
    });
    const rendered = new File(uri);
    yield await rendered.bytes().finally(() => rendered.delete());
  }
}

const pdfOf = (printout: Printout): OutgoingFile => ({
  name: `${printout.title.replace(/\W+/g, '-')}.pdf`,
  mimeType: 'application/pdf',
  produce: (write) => joinPdfs(printout.title, renderParts(printout), write),
});

/** iOS rejects when its dialog is closed without printing. */
function ignoreClosedDialog(error: { code?: string }) {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

export const phonePrinter: Printer = {
  print: (printout) =>
    withTemporaryFile(pdfOf(printout), (uri) =>
      printAsync({ uri, orientation: printout.orientation }).catch(ignoreClosedDialog),
    ),
  sharePdf: (printout) => phoneFiles.share(pdfOf(printout)),
};
