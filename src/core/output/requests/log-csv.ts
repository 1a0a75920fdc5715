import type { ItemReader } from '../../model/items';
import { REQUEST, REQUEST_KINDS, type Answer, type CopyRequest } from '../../rules/requests/request';
import { dueOn } from '../../rules/requests/terms';
import { csvHeader, csvLines, type CsvRow } from '../csv';

const COLUMNS: Record<string, (asked: CopyRequest, given?: Answer) => CsvRow[number]> = {
  Received: (asked) => asked.receivedOn,
  Kind: (asked) => REQUEST_KINDS[asked.kind],
  'Who asked': (asked) => asked.requester,
  Contact: (asked) => asked.contact,
  Reference: (asked) => asked.reference,
  State: (asked) => asked.state,
  Signer: (asked) => asked.signer,
  Document: (asked) => asked.document,
  From: (asked) => asked.from,
  To: (asked) => asked.to,
  Paid: (asked) => asked.paidOn,
  Due: dueOn,
  Given: (_, given) => given?.givenOn,
  'What was given': (_, given) => given?.what,
  Lines: (_, given) => given?.copy?.lines.map((line) => `No. ${line}`).join('; '),
  Pages: (_, given) => given?.copy?.pages,
  'Details added': (_, given) => given?.copy?.added.join('; '),
  Withheld: (_, given) => given?.copy?.withheld,
  'What it said': (_, given) => given?.wording?.join('\n'),
  Notes: (asked) => asked.notes,
};

/** A row for each thing that was given, and one for each request that got nothing. Nothing if nobody has asked. */
export async function requestLogCsv(items: ItemReader): Promise<string | undefined> {
  const { items: requests } = await items.list(REQUEST);
  if (requests.length === 0) return undefined;
  const rows = requests
    .sort((one, other) => one.receivedOn.localeCompare(other.receivedOn))
    .flatMap((asked) => {
      const given = asked.answers.filter(({ givenOn }) => givenOn);
      return (given.length > 0 ? given : [undefined]).map((one) =>
        Object.values(COLUMNS).map((read) => read(asked, one)),
      );
    });
  return csvHeader(Object.keys(COLUMNS)) + csvLines(rows);
}
