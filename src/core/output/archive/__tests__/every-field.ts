import * as z from 'zod';

import { seededRandom } from '../../../../../dev/samples/random';
import { canonicalBytes } from '../../../formats/ledger/canonical';
import { decodeRecord } from '../../../formats/records/decode';
import * as format1 from '../../../formats/records/format-1';
import { journalRecord } from '../../../model/entry';
import { FIELDS } from '../../../model/fields/table';
import { STATES } from '../../../rules/states/table';
import { readableCopy } from '../readable';

const ENTRIES = 240;
const UNSYNCED = 20;
const KEYS = [...Object.keys(FIELDS), 'own'];
const STATE_CODES = Object.keys(STATES);
const TEXTS = [
  'Ann',
  'MARÍA DE LA CRUZ',
  '=1+1, "so"',
  '<b>&’',
  '欧阳 😀',
  '9165550100',
  'Two\nlines',
  'Long '.repeat(39),
];
const ZONES = Object.entries({
  'America/Puerto_Rico': -240,
  'America/New_York': -300,
  'America/Chicago': -360,
  'America/Denver': -420,
  'America/Los_Angeles': -480,
  'America/Anchorage': -540,
  'Pacific/Honolulu': -600,
  'Pacific/Pago_Pago': -660,
  'Pacific/Guam': 600,
  'Asia/Kolkata': 330,
});

/** Records drawn from the formats' own schemas, so that a new field or word is among them by itself. */
export function recordsWithEveryField() {
  const { int, pick, chance, between, id, digits } = seededRandom(1);
  const instant = () => new Date(Date.UTC(2031, 0, 1) + pick([int(0, 2e8), int(-2e12, 2e11)])).toISOString();
  const some = (items) => items.filter(() => chance(0.8));

  function draw(schema, name, fullness) {
    const { type, format, properties, required = [], minItems = 0, maxItems = 3 } = schema;
    const minimum = schema.minimum ?? schema.exclusiveMinimum + 1;
    const choices = schema.oneOf ?? schema.anyOf;
    if (choices) return draw(pick(choices), name, fullness);
    if ('const' in schema || schema.enum) return schema.const ?? pick(schema.enum);
    if (name === 'template')
      return some(KEYS).map((key) => ({ ...draw(schema.items, '', 0.3), key, label: key }));
    if (name === 'customValues') return chance(fullness) ? { own: pick(TEXTS) } : {};
    if (type === 'array')
      return Array.from({ length: int(minItems, Math.min(maxItems, 3)) }, () =>
        draw(schema.items, '', fullness),
      );
    if (type === 'object') {
      const keys = Object.keys(properties).filter((key) => required.includes(key) || chance(fullness));
      const drawn = Object.fromEntries(keys.map((key) => [key, draw(properties[key], key, fullness)]));
      const [timeZone, offset] = pick(ZONES);
      return drawn.timeZone ? { ...drawn, timeZone, utcOffsetMinutes: offset + pick([0, 60]) } : drawn;
    }
    if (type === 'boolean') return chance(0.5);
    if (type === 'number') return between(minimum, schema.maximum ?? 5_000);
    if (type === 'integer') return pick([int(minimum, minimum + 2), int(minimum, schema.maximum)]);
    if (format) return { uuid: id(), date: instant().slice(0, 10), 'date-time': instant() }[format];
    if (name === 'state') return 'CA';
    if (schema.pattern) return digits(Number(schema.pattern.match(/{(\d+)}/)[1]));
    if (name === 'key') return pick([...KEYS, 'lastName', 'street', 'title', 'feeCents']);
    return schema.maxLength > 200 && chance(0.05) ? 'Very long '.repeat(999) : pick(TEXTS);
  }

  const formats = [format1.record, journalRecord, journalRecord].map(
    (schema) => z.toJSONSchema(schema).oneOf,
  );
  const drawRecord = (kind) =>
    draw(
      pick(formats).find(({ properties }) => properties.kind.const === kind),
      '',
      pick([0.1, 0.5, 0.9]),
    );

  return Array.from({ length: ENTRIES }, (_, at) => at + 1).flatMap((seq) => {
    const entry = drawRecord('entry');
    const signerIds = entry.signers.map((signer) => signer.id);
    const ownerIds = [...signerIds, ...entry.documents.map((document) => document.id)];
    entry.commission.state = STATE_CODES[seq % STATE_CODES.length];
    if (chance(0.8)) entry.deviceSeq = seq;
    for (const witness of entry.witnesses) witness.forIds &&= [pick(signerIds)];
    for (const document of entry.documents) {
      document.signerIds &&= signerIds.slice(int(0, signerIds.length - 1));
      for (const act of document.acts ?? []) act.signerId = pick(signerIds);
    }

    const entryHash = digits(64);
    const corrections = Array.from({ length: pick([0, 0, 1, 2]) }, () => drawRecord('correction'));
    for (const change of corrections.flatMap(({ fields = [] }) => fields)) change.ownerId &&= pick(ownerIds);
    return [entry, ...corrections.map((each) => ({ ...each, entryId: entry.id, entryHash }))].map(
      (record) => ({
        kind: record.kind,
        id: record.id,
        seq,
        hash: record === entry ? entryHash : digits(64),
        bytes: canonicalBytes(chance(0.04) ? { ...record, format: 999 } : record),
        receivedAt: seq > ENTRIES - UNSYNCED ? undefined : instant(),
      }),
    );
  });
}

export async function readableFilesOf(records) {
  const copy = readableCopy();
  for (const stored of records) copy.note(stored, decodeRecord(stored.bytes));
  async function* readParts() {
    for (const part of [records.slice(0, 1), records.slice(1)]) yield { records: part, images: 'images/' };
  }
  const archived = {
    verifyAt: 'https://sealbook.example/verify',
    readParts,
    has: (path) => !path.includes('/0'),
  };
  const files = {};
  for await (const { path, pieces } of copy.files(archived)) {
    files[path] = '';
    for await (const piece of pieces) files[path] += piece;
  }
  return files;
}
