import { unzipSync, zipSync } from 'fflate';

import { nodeCryptography } from '../../../../../dev/node/cryptography';
import { concatBytes } from '../../../bytes';
import { openVerified } from '../open-verified';
import { writeArchive } from '../write-archive';

export const checking = { cryptography: nodeCryptography, report() {} };

export async function archiveOf(source) {
  const chunks = [];
  const contents = await writeArchive(source, async (chunk) => void chunks.push(chunk), checking.report);
  const zip = concatBytes(...chunks);
  return { zip, contents, files: unzipSync(zip) };
}

export const zipOf = (files) => zipSync(files, { level: 0 });

const readerOf = (bytes) => ({
  getLength: async () => bytes.length,
  read: async (offset, length) => bytes.slice(offset, offset + length),
});

export const verify = (zip, trusted) => openVerified(readerOf(zip), trusted, checking);
