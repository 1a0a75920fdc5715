import { chunksOf } from '../../lists';
import type { Printout } from '../../ports/output';
import { html, type Html } from '../print/html';
import { letterCss } from '../print/letter';

/** Every row is one line high, so that pages are filled by counting. */
const ROW_POINTS = 18;
const ROWS_PER_PAGE = 38;
const HEADING_ROWS = 3;
const ROWS_KEPT_TOGETHER = 12;
const PAGES_PER_PART = 25;

const CSS = `
  body { font-size: 10pt; line-height: 14pt; }
  .page { position: relative; padding-inline: 54pt; }
  h1 { font-size: 22pt; line-height: 28pt; }
  h2 { height: ${2 * ROW_POINTS}pt; padding-top: ${ROW_POINTS}pt; font-size: 12pt; }
  .quiet, th, footer { color: #5D6572; }
  .pair { display: flex; justify-content: space-between; gap: 24pt; margin-bottom: 14pt; }
  .pair > * { flex: 1; }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 0 12pt; align-content: start; }
  dt { color: #5D6572; }
  dd, .end { text-align: right; }
  table { width: 100%; border-spacing: 0; table-layout: fixed; font-variant-numeric: tabular-nums; }
  th, td { height: ${ROW_POINTS}pt; padding: 0; border-bottom: 0.5pt solid #D1D5DB; text-align: left;
    white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
  th { font-size: 8.5pt; }
  .total td { font-weight: 700; border-bottom: 0; }
  footer { position: absolute; inset: auto 54pt 0; display: flex; justify-content: space-between; font-size: 8pt; }`;

type Cell = string | number | undefined;

export interface Table {
  title: string;
  /** Each column's name and share of the width. */
  columns: Record<string, number>;
  /** How many columns at the end hold figures. */
  figures: number;
  rows: Cell[][];
  total?: Cell[];
}

interface TableRow {
  cells: Cell[];
  isTotal?: boolean;
}

function tableMarkup({ title, columns, figures }: Table, rows: TableRow[], continued: boolean): Html {
  const named = Object.entries(columns);
  const side = (at: number) => (at >= named.length - figures ? 'end' : '');
  return html`<h2>${title}${continued && ', continued'}</h2>
    <table>
      <tr>
        ${named.map(([name, share], at) => html`<th class="${side(at)}" width="${share}%">${name}</th>`)}
      </tr>
      ${rows.map(
        ({ cells, isTotal }) =>
          html`<tr class="${isTotal && 'total'}">
            ${cells.map((cell, at) => html`<td class="${side(at)}">${cell}</td>`)}
          </tr>`,
      )}
    </table>`;
}

interface Report {
  title: string;
  head: Html;
  /** The room that the head takes at most. */
  headRows: number;
  css?: string;
  /** One with no rows is left out. */
  tables: Table[];
}

/** A head and then tables, over as many upright pages as they need. */
export function reportPages({ title, head, headRows, css = '', tables }: Report): Printout {
  const pages = [[head]];
  let room = ROWS_PER_PAGE - headRows;
  for (const table of tables) {
    if (table.rows.length === 0) continue;
    const rows: TableRow[] = table.rows.map((cells) => ({ cells }));
    if (table.total) rows.push({ cells: table.total, isTotal: true });
    for (let done = 0; done < rows.length;) {
      if (room < HEADING_ROWS + Math.min(rows.length - done, ROWS_KEPT_TOGETHER)) {
        pages.push([]);
        room = ROWS_PER_PAGE;
      }
      const fitting = rows.slice(done, done + room - HEADING_ROWS);
      pages.at(-1)?.push(tableMarkup(table, fitting, done > 0));
      done += fitting.length;
      room -= HEADING_ROWS + fitting.length;
    }
  }

  const sheets = pages.map(
    (page, at) =>
      html`<section class="page">
        ${page}
        <footer><span>${title}</span><span>Page ${at + 1} of ${pages.length}</span></footer>
      </section>`.markup,
  );
  const parts = chunksOf(sheets, PAGES_PER_PART).map((run) => run.join(''));
  return { title, orientation: 'portrait', css: letterCss('portrait') + CSS + css, parts };
}
