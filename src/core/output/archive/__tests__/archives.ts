import { unzipSync, zipSync } from 'fflate';

import { nodeCryptography } from '../../../../../dev/node/cryptography';
import { systemClock } from '../../../../platform/clock';
import { concatBytes, toUtf8 } from '../../../bytes';
import { openVerified } from '../open-verified';
import { writeArchive } from '../write-archive';

export const checking = { cryptography: nodeCryptography, report() {} };

export const exporting = { viewerUrl: 'https://sealbook.example', clock: systemClock, report() {} };

export async function archiveOf(source) {
  const chunks = [];
  const contents = await writeArchive(source, async (chunk) => void chunks.push(chunk), exporting);
  const zip = concatBytes(...chunks);
  return { zip, contents, files: unzipSync(zip) };
}

export const zipOf = (files) => zipSync(files, { level: 0 });

export const edited = (archive, path, edit) => ({
  ...archive,
  [path]: toUtf8(edit(Buffer.from(archive[path]).toString())),
});

export const claiming = (archive, claim) =>
  edited(archive, 'archive.json', (text) => JSON.stringify(claim(JSON.parse(text))));

export const readerOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

export const verify = (zip, trusted) => openVerified(readerOf(zip), trusted, checking);
