import { letterCss } from './letter';
import { BYLINE, PAGE_FURNITURE } from './paginate';
import { CELL_PADDING, COLUMNS, FONT_SIZE, LINE_HEIGHT, PICTURE_LINES, RULE } from './table';

const INK = '#1c2a5e';
const QUIET = '#4b5361';
const RULING = '#b9c0d4';
/** Helvetica's, in ems. A device's substitute font is scaled to match, so that it wraps as was reckoned. */
const DIGIT_WIDTH = 0.556;
const SERIF = 'Georgia, "Times New Roman", serif';

export const JOURNAL_CSS = `${letterCss('landscape')}
  body { font-size: ${FONT_SIZE}pt; line-height: ${LINE_HEIGHT}pt; }
  .page { position: relative; padding-bottom: ${PAGE_FURNITURE.footer}pt; }
  header, footer { display: flex; justify-content: space-between; align-items: baseline; }
  header { min-height: ${PAGE_FURNITURE.header}pt; padding-bottom: 6pt; white-space: nowrap; }
  header span { flex: none; width: ${BYLINE.width}pt; font-size: ${BYLINE.fontSize}pt;
    line-height: ${BYLINE.lineHeight}pt; text-align: right; white-space: normal; }
  header span, table { font-size-adjust: ch-width ${DIGIT_WIDTH}; }
  h2 { color: ${INK}; font: 700 14pt/22pt ${SERIF}; }
  footer { position: absolute; bottom: 0; width: ${COLUMNS.reduce((sum, { width }) => sum + width, 0)}pt; color: ${QUIET}; }

  table { width: 100%; table-layout: fixed; border-collapse: collapse; border: ${RULE}pt solid ${INK}; }
  tr { break-inside: avoid; }
  th { height: ${PAGE_FURNITURE.headings - RULE}pt; padding: 0 ${CELL_PADDING}pt; border: ${RULE}pt solid ${INK};
    background: #e9ecf6; color: ${INK}; text-align: left; }
  ${COLUMNS.map(({ width }, index) => `th:nth-child(${index + 1}) { width: ${width}pt; }`).join(' ')}
  td { padding: ${CELL_PADDING}pt; border-top: ${RULE}pt solid ${RULING}; vertical-align: top; }
  td + td { border-left: ${RULE}pt solid ${RULING}; }
  td p { white-space: pre-wrap; tab-size: 2; }
  .opens td { border-top-color: ${INK}; }
  .remark td { background: #f7f7f4; }
  .strong { font-weight: 700; }
  .quiet { color: ${QUIET}; }
  img, svg { display: block; width: 100%; object-fit: contain; object-position: left; }
  ${Object.entries(PICTURE_LINES)
    .map(([kind, lines]) => `.${kind} { height: ${lines * LINE_HEIGHT}pt; }`)
    .join(' ')}

  .cover { display: flex; flex-direction: column; justify-content: space-evenly; gap: 6pt; min-height: 526pt;
    padding: 4pt 56pt; border: 3pt double ${INK}; font-size: 10pt; line-height: 14pt; text-align: center; }
  h1 { margin-bottom: 8pt; color: ${INK}; font: 400 28pt/32pt ${SERIF}; }
  .cover dl { display: grid; grid-template-columns: 104pt 1fr; gap: 2pt 12pt; padding: 10pt 40pt;
    border: solid ${RULING}; border-width: ${RULE}pt 0; text-align: left; }
  .cover .blanks { margin: 0 40pt; grid-template: minmax(39pt, auto) auto / 2fr 3fr; gap: 1pt 20pt; align-items: end;
    text-align: left; }
  .cover h2 { margin-bottom: 2pt; line-height: 17pt; }
  .cover dt { color: ${QUIET}; }
  .cover .quiet { font-size: 8.5pt; line-height: 12pt; }
  code { font: 8.5pt/14pt Menlo, Consolas, "Liberation Mono", monospace; }

  .key { font-size: 9pt; line-height: 12pt; }
  .key dl { display: grid; grid-template-columns: 120pt 1fr; gap: 3pt 12pt; margin: 2pt 0 14pt; padding-top: 6pt;
    border-top: ${RULE}pt solid ${RULING}; }
  .key dt { font-weight: 700; }

  .certification { display: grid; grid-template-columns: 1fr 190pt; gap: 32pt; padding-top: 20pt;
    font-size: 10pt; line-height: 14pt; }
  .blanks { display: grid; grid-template-columns: 2fr 1fr 1fr; gap: 20pt; margin-top: 44pt; font-size: 8.5pt; }
  .blanks p { padding-top: 2pt; border-top: ${RULE}pt solid ${INK}; }
  .seal { height: 150pt; border: ${RULE}pt dashed ${RULING}; color: ${QUIET}; line-height: 150pt; text-align: center; }`;
