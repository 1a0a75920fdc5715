import { lineStarts } from './line-starts';
import type { ImageRef } from '../../model/entry';

// Every measure is in points.
export const COLUMNS = [
  { heading: 'No.', width: 48 },
  { heading: 'Date, time, place', width: 92 },
  { heading: 'Document and act', width: 116 },
  { heading: 'Name and address', width: 122 },
  { heading: 'Identification', width: 128 },
  { heading: 'Fee', width: 48 },
  { heading: 'Signature', width: 110 },
  { heading: 'Thumbprint', width: 56 },
];
export const FONT_SIZE = 7.5;
export const LINE_HEIGHT = 9.75;
export const CELL_PADDING = 3;
export const RULE = 0.75;
export const PICTURE_LINES = { signature: 4, thumbprint: 5, idPhoto: 12, paperLine: 18 };

export interface Paragraph {
  text: string;
  style?: 'strong' | 'quiet';
}

export interface Picture {
  kind: keyof typeof PICTURE_LINES;
  image: ImageRef;
}

export interface Cell {
  /** How many columns it covers. */
  span?: number;
  /** Above the paragraphs. */
  picture?: Picture;
  paragraphs: Paragraph[];
}

export interface Row {
  /** A remark sits under its entry's lines. */
  kind: 'line' | 'remark';
  opensEntry?: boolean;
  cells: Cell[];
}

type Maybe<Value> = Value | false | '' | undefined;

export const strong = (text: Maybe<string>): Maybe<Paragraph> => text && { text, style: 'strong' };
export const quiet = (text: Maybe<string>): Maybe<Paragraph> => text && { text, style: 'quiet' };

/** A cell of whichever paragraphs are present. */
export const cell = (...paragraphs: Maybe<Paragraph | string>[]): Cell => ({
  paragraphs: paragraphs.flatMap((text) => (!text ? [] : typeof text === 'string' ? { text } : text)),
});

const pictureLines = ({ picture }: Cell) => (picture ? PICTURE_LINES[picture.kind] : 0);
const linesOf = ({ text, style }: Paragraph, ems: number) => lineStarts(text, ems, style === 'strong');

function withWidths({ cells }: Row): [content: Cell, ems: number][] {
  let column = 0;
  return cells.map((content) => {
    const covered = COLUMNS.slice(column, (column += content.span ?? 1));
    const width = covered.reduce((sum, { width }) => sum + width, 0);
    return [content, (width - 2 * (CELL_PADDING + RULE)) / FONT_SIZE];
  });
}

const ROW_FRAME = 2 * CELL_PADDING + RULE;

export function heightOf(row: Row): number {
  const lines = withWidths(row).map(([content, ems]) =>
    content.paragraphs.reduce(
      (sum, paragraph) => sum + linesOf(paragraph, ems).length,
      pictureLines(content),
    ),
  );
  return Math.max(...lines) * LINE_HEIGHT + ROW_FRAME;
}

function splitCell(content: Cell, ems: number, lines: number): [Cell, Cell] {
  const kept: Paragraph[] = [];
  const carried: Paragraph[] = [];
  let room = lines - pictureLines(content);
  for (const paragraph of content.paragraphs) {
    const starts = linesOf(paragraph, ems);
    const cut = starts[Math.max(room, 0)] ?? paragraph.text.length;
    if (cut > 0) kept.push({ ...paragraph, text: paragraph.text.slice(0, cut) });
    if (cut < paragraph.text.length) carried.push({ ...paragraph, text: paragraph.text.slice(cut) });
    room -= starts.length;
  }
  return [
    { ...content, paragraphs: kept },
    { span: content.span, paragraphs: carried },
  ];
}

/** As much of a row as fits in `height`, and the rest of it under the same number. */
export function splitRow(row: Row, height: number): [Row, Row] {
  const lines = Math.floor((height - ROW_FRAME) / LINE_HEIGHT);
  const halves = withWidths(row).map(([content, ems]) => splitCell(content, ems, lines));
  const number = cell(row.cells[0]?.paragraphs[0], quiet('Continued'));
  return [
    { ...row, cells: halves.map(([kept]) => kept) },
    { kind: row.kind, cells: [number, ...halves.slice(1).map(([, carried]) => carried)] },
  ];
}
