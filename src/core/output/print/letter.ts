import { Html, html } from './html';
import type { Printout } from '../../ports/output';

/** In points. */
export const LETTER = { portrait: { width: 612, height: 792 }, landscape: { width: 792, height: 612 } };
export const MARGIN = 36;
/** A page's box stops short of the paper's foot, so that an engine's rounding cannot spill it onto another. */
const FOOT_CLEARANCE = 28;

export const pageBoxHeight = (orientation: Printout['orientation']): number =>
  LETTER[orientation].height - FOOT_CLEARANCE;

/**
 * Each `.page` is one sheet and carries its own margins. iOS ignores `@page` margins, and prints at true size
 * only when the content is exactly as wide as the paper. With none, a browser adds no header of its own.
 */
export const letterCss = (orientation: Printout['orientation']): string => `
  @page { size: letter ${orientation}; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { color: #111827; font: 11pt/15pt Helvetica, Arial, "Liberation Sans", Roboto, sans-serif; }
  .page { width: ${LETTER[orientation].width}pt; min-height: ${pageBoxHeight(orientation)}pt;
    padding: ${MARGIN}pt ${MARGIN}pt 0; background: #fff; overflow-wrap: anywhere; }
  .page + .page { break-before: page; }`;

/** A printout of one upright sheet. */
export const singlePage = ({ title, css, body }: { title: string; css: string; body: Html }): Printout => ({
  title,
  orientation: 'portrait',
  css: letterCss('portrait') + css,
  parts: [html`<section class="page">${body}</section>`.markup],
});

/** A whole HTML file around some of a printout's pages. */
export const htmlFile = ({ title, css }: Pick<Printout, 'title' | 'css'>, body: string): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${new Html(`<style>${css}</style>`)}
      </head>
      <body>
        ${new Html(body)}
      </body>
    </html>`.markup;
