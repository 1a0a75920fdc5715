import { hash } from 'node:crypto';

import { createReceiptSigner } from '../../../../../backend/signing/receipt-signer';
import { fromUtf8, toUtf8 } from '../../../bytes';
import { canonicalBytes } from '../../../formats/ledger/canonical';
import { EMPTY_LEDGER, linkInput } from '../../../formats/ledger/chain';
import { imagesOf } from '../../../model/parts';
import { MANIFEST, volumePaths } from '../layout';

const PATHS = volumePaths(1);
const linesOf = (bytes) =>
  fromUtf8(bytes)
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
const asLines = (values) => toUtf8(values.map((value) => `${fromUtf8(canonicalBytes(value))}\n`).join(''));

/** An archive of one volume, as a forger would hold it: in format 1, so that no page can give them away. */
export function takeApart(files) {
  const records = linesOf(files[PATHS.records]);
  return {
    manifest: { format: 1, receipt: JSON.parse(fromUtf8(files[MANIFEST])).receipt },
    rows: linesOf(files[PATHS.ledger]).map((item, index) => ({ item, record: records[index] })),
    images: Object.fromEntries(Object.entries(files).filter(([path]) => path.startsWith(PATHS.images))),
  };
}

export const putTogether = ({ manifest, rows, images }) => ({
  [MANIFEST]: toUtf8(JSON.stringify(manifest)),
  [PATHS.ledger]: asLines(rows.map(({ item }) => item)),
  [PATHS.records]: asLines(rows.map(({ record }) => record)),
  ...images,
});

const ofKind = (rows, kind) => rows.filter(({ item }) => item.kind === kind);
const remove = (rows, row) => rows.splice(rows.indexOf(row), 1);

function twoOf(items, random) {
  const one = random.pick(items);
  return [one, random.pick(items.filter((item) => item !== one))];
}

const REWRITES = [
  (record, random) => (record.signers[0].lastName += random.digits(1)),
  (record, random) => (record.signers[0].idNumber = random.digits(12)),
  (record, random) => (record.amounts.feeCents += random.int(1, 900)),
  (record, random) => (record.localDate = `200${random.digits(1)}-01-01`),
  (record, random) => (record.documents[0].title += random.digits(1)),
  (record) => record.documents.pop(),
];

export const FORGERIES = {
  'a changed entry': ({ rows }, random) =>
    random.pick(REWRITES)(random.pick(ofKind(rows, 'entry')).record, random),
  'a changed correction': ({ rows }, random) =>
    (random.pick(ofKind(rows, 'correction')).record.text += random.digits(3)),
  'a backdated arrival': ({ rows }, random) =>
    (random.pick(rows).item.receivedAt = new Date(random.int(0, 1e12)).toISOString()),
  'a removed entry': ({ rows }, random) => remove(rows, random.pick(ofKind(rows, 'entry'))),
  'a dropped correction': ({ rows }, random) => remove(rows, random.pick(ofKind(rows, 'correction'))),
  'a journal cut off': ({ rows }, random) => rows.splice(random.int(1, rows.length - 1)),
  'reordered records'({ rows }, random) {
    const [one, other] = twoOf([...rows.keys()], random);
    [rows[one], rows[other]] = [rows[other], rows[one]];
  },
  'an inserted record'({ rows }, random) {
    const [{ item, record }, id] = [random.pick(rows), random.id()];
    rows.splice(random.int(0, rows.length), 0, { item: { ...item, id }, record: { ...record, id } });
  },
  'swapped images'({ images }, random) {
    const [one, other] = twoOf(Object.keys(images), random);
    [images[one], images[other]] = [images[other], images[one]];
  },
  'a retouched image'({ images }, random) {
    const path = random.pick(Object.keys(images));
    images[path] = withFlippedBit(images[path], random);
  },
  'a removed image': ({ images }, random) => delete images[random.pick(Object.keys(images))],
};

export function withFlippedBit(bytes, random) {
  const copy = bytes.slice();
  copy[random.int(0, copy.length - 1)] ^= 1 << random.int(0, 7);
  return copy;
}

function mendHashes(archive) {
  const [found, named, entryHashes] = [Object.entries(archive.images), {}, {}];
  for (const { item, record } of archive.rows) {
    for (const image of record.kind === 'entry' ? imagesOf(record) : []) {
      const [path, bytes] = found.find(([name]) => name.includes(image.key)) ?? [];
      if (path) [named[path], image.sha256] = [bytes, hash('sha256', bytes)];
    }
    if (record.kind === 'correction') record.entryHash = entryHashes[record.entryId] ?? record.entryHash;
    item.hash = entryHashes[record.id] = hash('sha256', canonicalBytes(record));
  }
  archive.images = named;
}

function mendChain({ rows }) {
  const entryIds = ofKind(rows, 'entry').map(({ item }) => item.id);
  let head = EMPTY_LEDGER;
  for (const { item, record } of rows) {
    item.position = head.position + 1;
    item.seq = entryIds.indexOf(record.entryId ?? record.id) + 1 || item.seq;
    item.link = hash('sha256', linkInput(head.link, item));
    head = item;
  }
}

function mendReceipt({ rows, manifest }) {
  const { position, link } = rows.at(-1).item;
  Object.assign(manifest.receipt, { position, link });
}

function signWithAnotherKey({ manifest }, random) {
  const { notaryId, keyId } = manifest.receipt;
  manifest.receipt = createReceiptSigner(random.digits(64)).sign(notaryId, manifest.receipt);
  if (random.chance(0.05)) manifest.receipt.keyId = keyId;
}

/** Each step hides a forgery from one more check. After the last, only the server's key tells it apart. */
export const COVER_UPS = [mendHashes, mendChain, mendReceipt, signWithAnotherKey];
