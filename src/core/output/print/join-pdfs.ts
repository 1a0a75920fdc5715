import {
  ParseSpeeds,
  PDFCrossRefSection,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  PDFTrailer,
  PDFTrailerDict,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib';

import { breather } from '../../breather';
import { concatBytes, toUtf8 } from '../../bytes';
import type { Clock } from '../../ports/clock';
import type { WriteChunk } from '../../ports/output';

function bytesOf(piece: Pick<PDFObject, 'sizeInBytes' | 'copyBytesInto'>): Uint8Array {
  const bytes = new Uint8Array(piece.sizeInBytes());
  piece.copyBytesInto(bytes, 0);
  return bytes;
}

/**
 * Writes the parts as one PDF. `save()` would hold every page in memory twice, which a phone cannot do for a
 * whole journal, so each part's objects are written and dropped as soon as they are copied.
 */
export async function joinPdfs(
  title: string,
  parts: AsyncIterable<Uint8Array>,
  write: WriteChunk,
  clock: Clock,
) {
  const breathe = breather(clock);
  const joined = await PDFDocument.create({ updateMetadata: false });
  joined.setTitle(title);
  const { catalog, context } = joined;
  const pageList = catalog.get(PDFName.of('Pages')) as PDFRef;
  // The catalog and the list of pages are not complete until the end.
  const unfinished = new Set(context.enumerateIndirectObjects().map(([ref]) => ref));
  const offsets: [PDFRef, number][] = [];
  let length = 0;

  async function writeLine(...pieces: Uint8Array[]) {
    const line = concatBytes(...pieces, toUtf8('\n'));
    length += line.length;
    await write(line);
    await breathe();
  }

  async function writeFinishedObjects() {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      if (unfinished.has(ref)) continue;
      offsets.push([ref, length]);
      await writeLine(toUtf8(`${ref.objectNumber} 0 obj\n`), bytesOf(object), toUtf8('\nendobj'));
      context.delete(ref);
    }
  }

  await writeLine(bytesOf(context.header));
  for await (const bytes of parts) {
    const part = await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Medium, updateMetadata: false });
    const { copy } = PDFObjectCopier.for(part.context, context);
    for (const { node } of part.getPages()) {
      const page = copy(node);
      page.setParent(pageList);
      catalog.Pages().pushLeafNode(context.register(page));
      await breathe();
    }
    await writeFinishedObjects();
  }
  unfinished.clear();
  await writeFinishedObjects();

  const index = PDFCrossRefSection.create();
  const indexOffset = length;
  offsets.sort(([one], [other]) => one.objectNumber - other.objectNumber);
  for (const [ref, offset] of offsets) index.addEntry(ref, offset);
  const { Root, Info } = context.trailerInfo;
  await writeLine(bytesOf(index));
  await writeLine(
    bytesOf(PDFTrailerDict.of(context.obj({ Size: context.largestObjectNumber + 1, Root, Info }))),
  );
  await writeLine(bytesOf(PDFTrailer.forLastCrossRefSectionOffset(indexOffset)));
}
