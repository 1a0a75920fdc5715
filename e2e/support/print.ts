import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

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

/** Runs the action, and makes a PDF of what it sent to print. In its text, any white space is one space. */
export async function printedBy(page: Page, action: () => Promise<unknown>) {
  const caught = await page.evaluateHandle(catchNextPrint);
  await action();
  const html = await caught.evaluate((print) => print.html);

  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();

  const pages = (await extractText(new Uint8Array(pdf))).text.map((text) => text.replace(/\s+/g, ' '));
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
