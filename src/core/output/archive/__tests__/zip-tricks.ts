import { deflateRawSync } from 'node:zlib';

import { extraField, headerAndBody, rawZip, unicodePath } from './raw-zip';

const RECORDS = 'records/000001.jsonl';
const FORGED = { name: RECORDS, content: 'Forged' };
const HIDDEN = headerAndBody(FORGED);

const adding = (entry) => (entries) => rawZip([...entries, { ...FORGED, ...entry }]);
const changing = (change) => (entries) =>
  rawZip(entries.map((entry) => (entry.name === RECORDS ? { ...entry, ...change(entry.content) } : entry)));
const renaming = (name) => ({ extra: unicodePath(name, RECORDS) });

/** Each holds every honest entry, and makes some program unzip something else. */
export const ZIP_TRICKS = {
  'clutter with a Unicode path': adding({ name: '.DS_Store', ...renaming('.DS_Store') }),
  'a page with a Unicode path': adding({ name: 'readable/x', ...renaming('readable/x') }),
  'a Unicode path in the list alone': adding({ name: 'Thumbs.db', listing: renaming('Thumbs.db') }),
  'a Unicode path in the header alone': adding({ name: 'Thumbs.db', header: renaming('Thumbs.db') }),
  'a false Unicode path before a true one': adding({
    name: '._a',
    extra: Buffer.concat([unicodePath('._a', RECORDS), unicodePath('._a', '._a')]),
  }),
  'records renamed away': changing(() => ({ extra: unicodePath(RECORDS, 'records/000001.jsonlé') })),
  'clutter with another name in its header': adding({ name: 'desktop.ini', header: FORGED }),
  'a page with another name in its header': adding({ name: 'readable/x', header: FORGED }),
  'a folder with a file’s name in its header': adding({
    name: 'records/',
    content: '',
    header: { name: RECORDS },
  }),
  'a folder with content': adding({ name: 'records/' }),
  'a folder named as a file is': adding({ name: `${RECORDS}/`, content: '' }),
  'a field that is not known': changing(() => ({ extra: extraField(0x554e, 'NUCX') })),
  'clutter that is a link': adding({ name: '._a', attributes: 0o120777 * 2 ** 16 }),
  'records that are a link': changing(() => ({ attributes: 0o120777 * 2 ** 16 })),
  'records marked as a folder': changing(() => ({ attributes: 0x10 })),
  'records marked as encrypted': changing(() => ({ flags: 1 })),
  'a shorter size in the header': changing((content) => ({ header: { content: content.subarray(0, 99) } })),
  'another method in the header': changing(() => ({ header: { method: 8 } })),
  'more inflated than was declared': changing((content) => ({
    method: 8,
    packed: deflateRawSync(Buffer.concat([content, HIDDEN])),
  })),
  'an entry behind a deflated stream': changing((content) => ({
    method: 8,
    packed: Buffer.concat([deflateRawSync(content), HIDDEN]),
  })),
  'an entry behind a false end of clutter': adding({
    name: '.DS_Store',
    flags: 8,
    content: Buffer.concat([Buffer.from('PK\x07\x08'), Buffer.alloc(12), HIDDEN]),
    after: Buffer.alloc(16),
  }),
  'an entry between two others': changing(() => ({ after: HIDDEN })),
  'an entry after the last': adding({ name: '.DS_Store', after: HIDDEN }),
  'an entry before the first': (entries) => rawZip(entries, { before: HIDDEN }),
  'two entries at one place': adding({ name: '.DS_Store', listing: { offset: 0 } }),
  'an entry past the count': (entries) => rawZip([...entries, FORGED], { count: entries.length }),
  'a second list': (entries) => rawZip(entries, { beforeEnd: rawZip([FORGED]).subarray(0, -22) }),
  'another ZIP behind it': (entries) => rawZip(entries, { after: rawZip([FORGED]) }),
  'another ZIP in front of it': (entries) => rawZip([FORGED], { after: rawZip(entries) }),
};
