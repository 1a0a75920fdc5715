import { readFile } from 'node:fs/promises';

import type { Browser, JSHandle, Page } from '@playwright/test';

import { row, tap } from './controls';
import { oncePerObject } from '../../src/core/lists';

/** Stands in for the print dialog: resolves to the document that the next frame prints. */
function catchNextPrint() {
  const html = new Promise<string>((resolve) => {
    const catchFrame = ({ target }: Event) => {
      if (!(target instanceof HTMLIFrameElement)) return;
      document.removeEventListener('load', catchFrame, true);
      const frame = target.contentWindow!;
      frame.print = () => {
        const { adoptedStyleSheets, documentElement } = frame.document;
        const rules = adoptedStyleSheets.flatMap((sheet) => [...sheet.cssRules].map((rule) => rule.cssText));
        resolve(`<!doctype html><style>${rules.join('')}</style>${documentElement.outerHTML}`);
        frame.dispatchEvent(new Event('afterprint'));
      };
    };
    document.addEventListener('load', catchFrame, true);
  });
  return { html };
}

/** A blank page to print from. PDF.js needs a newer Node than the project does, so it runs there. */
async function openPrinter(browser: Browser) {
  const paper = await browser.newPage();
  const source = await readFile(require.resolve('unpdf/pdfjs'), 'utf8');
  const address = await paper.evaluate(
    (code) => URL.createObjectURL(new Blob([code], { type: 'text/javascript' })),
    source,
  );
  return { paper, pdfjs: await paper.evaluateHandle(`import('${address}')`) };
}

const printerOf = oncePerObject(openPrinter);

function textOfPages(pdfjs: JSHandle, pdf: Buffer): Promise<string[]> {
  return pdfjs.evaluate(async ({ getDocument }, base64) => {
    const file = await getDocument({ data: atob(base64) }).promise;
    const pages = Array.from({ length: file.numPages }, async (_, index) => {
      const { items } = await (await file.getPage(index + 1)).getTextContent();
      return items
        .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
        .join('')
        .replace(/\s+/g, ' ');
    });
    return Promise.all(pages);
  }, pdf.toString('base64'));
}

/** Runs the action, and makes a PDF of what it sent to print. In its text, any white space is one space. */
export async function printedBy(page: Page, action: () => Promise<unknown>) {
  const caught = await page.evaluateHandle(catchNextPrint);
  await action();
  const html = await caught.evaluate((print) => print.html);

  const { paper, pdfjs } = await printerOf(page.context().browser()!);
  await paper.setContent(html);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  const pages = await textOfPages(pdfjs, pdf);
  return { html, pdf, pages, text: pages.join(' ') };
}

/** Presses Print in the open print sheet. */
export const printFromSheet = (page: Page) =>
  printedBy(page, () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: /^Print/ })
      .click(),
  );

export async function addToCopy(page: Page, details: (string | RegExp)[]) {
  await row(page, 'Private details').click();
  for (const name of details) await page.getByRole('checkbox', { name, exact: true }).click();
  await tap(page, 'Done');
}
