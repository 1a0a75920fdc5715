import { phrases } from '../../model/lines';
import type { Answer } from '../../rules/requests/request';
import type { Copy } from '../print/copy';

/** Of a longer copy, the log keeps the lines' numbers alone. */
const ROWS_KEPT = 300;

/** What the log keeps of a copy. */
export function answerOf(
  { ofLines, lineNames, entries, added, withheld }: Copy,
  pages: number,
): Omit<Answer, 'id'> {
  const rows = entries.flatMap((entry) => entry.rows);
  const wording = rows.map(({ printed }) =>
    phrases(...printed.cells.flatMap(({ paragraphs }) => paragraphs.map(({ text }) => text))).join(' · '),
  );
  return {
    what: `Certified copy of ${ofLines}`,
    wording: rows.length > ROWS_KEPT ? undefined : wording,
    copy: { lines: lineNames, pages, added, withheld },
  };
}
