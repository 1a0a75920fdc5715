/** In ems: at least as wide as in Helvetica, Arial and Roboto. */
const ASCII_WIDTHS: [characters: string, width: number][] = [
  [" !',./:;I[\\]ijl|", 0.28],
  ['()-`frt{}', 0.35],
  ['"*Jcksvxyz', 0.52],
  ['+<=>FTZ~', 0.62],
  ['&ABEKPSVXY', 0.67],
  ['CDHNRUw', 0.73],
  ['GOQ', 0.78],
  ['%Mm', 0.89],
  ['@W\t', 1.02],
];
const USUAL_WIDTH = 0.56;
const BOLD_FACTOR = 1.12;

const asciiWidths = Array.from(
  { length: 128 },
  (_, code) =>
    ASCII_WIDTHS.find(([characters]) => characters.includes(String.fromCharCode(code)))?.[1] ?? USUAL_WIDTH,
);

const [NEWLINE, SPACE] = [0x0a, 0x20];
const END_OF_LATIN = 0x24f;
const widthOf = (code: number) => asciiWidths[code] ?? (code <= END_OF_LATIN ? 0.78 : 1.05);
const endsSurrogatePair = (code: number) => code >= 0xdc00 && code <= 0xdfff;

/**
 * Where each line of a text will start, erring toward more lines. It has to be worked out here: expo-print
 * runs no script on Android, so nothing can be measured in the page.
 */
export function lineStarts(text: string, ems: number, bold: boolean): number[] {
  const room = bold ? ems / BOLD_FACTOR : ems;
  const starts = [0];
  let lineWidth = 0;
  let wordWidth = 0;
  let wordStart = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const width = widthOf(code);
    lineWidth += width;
    wordWidth += width;
    if (code === NEWLINE && index + 1 < text.length) {
      starts.push(index + 1);
      lineWidth = 0;
    }
    if (code === SPACE || code === NEWLINE) {
      wordStart = index + 1;
      wordWidth = 0;
    } else if (lineWidth > room && !endsSurrogatePair(code)) {
      const fillsTheLine = wordStart === starts[starts.length - 1];
      if (fillsTheLine) [wordStart, wordWidth] = [index, width];
      starts.push(wordStart);
      lineWidth = wordWidth;
    }
  }
  return starts;
}
