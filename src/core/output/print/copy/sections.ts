import type { Copy, CopyCell } from '.';

interface Section {
  key: string;
  title: string;
  cells: (CopyCell & { key: string })[];
  /** The line before, whose other cells this one repeats. */
  sameAs?: string;
}

/** Empty cells are dropped, and those that say the same share a key. */
const keyed = (cells: CopyCell[] = []) =>
  new Map(
    cells
      .filter(({ passages, picture }) => passages.length > 0 || picture)
      .map((cell) => {
        const key = [
          cell.heading,
          cell.picture?.image.key,
          ...cell.passages.map((passage) => passage.key),
        ].join();
        return [key, { ...cell, key }];
      }),
  );

/** A copy for reading on a phone, where a signer's details need not be read again on each of twelve lines. */
export const sectionsToRead = ({ entries }: Copy): Section[] =>
  entries.flatMap(({ id, seq, rows }) => {
    const lines = rows.filter(({ kind }) => kind === 'line');
    const sections = lines.map(({ number, marks, cells }, at): Section => {
      const [own, before] = [[...keyed(cells).values()], keyed(lines[at - 1]?.cells)];
      const fresh = own.filter(({ key }) => !before.has(key));
      // Another person's line is read whole, though its date and fee be the same.
      const repeats = own.length >= before.size && fresh.length < own.length / 2;
      return {
        key: `${id} ${at}`,
        title: [`Line ${number}`, ...marks].join(' · '),
        cells: repeats ? fresh : own,
        sameAs: repeats ? lines[at - 1]?.number : undefined,
      };
    });
    const remarks = keyed(rows.flatMap(({ kind, cells }) => (kind === 'remark' ? cells : [])));
    if (remarks.size > 0)
      sections.push({ key: id, title: `More of entry ${seq}`, cells: [...remarks.values()] });
    return sections;
  });
