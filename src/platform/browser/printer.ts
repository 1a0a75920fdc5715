import type { Printer, Printout } from '../../core/ports/output';

const FRAME_ID = 'printout';
const IMAGES = 'img, image';

async function fill({ document, CSSStyleSheet }: typeof window, { title, css, parts }: Printout) {
  document.title = title;
  // The frame inherits the viewer's content security policy, which allows no inline style.
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(css);
  document.adoptedStyleSheets = [sheet];
  for await (const part of parts) {
    const earlier = document.querySelectorAll(IMAGES).length;
    document.body.insertAdjacentHTML('beforeend', part);
    const added = Array.from(document.querySelectorAll<HTMLElement | SVGElement>(IMAGES)).slice(earlier);
    await Promise.all(added.map((image) => new Promise((done) => (image.onload = image.onerror = done))));
  }
}

export const browserPrinter: Printer = {
  async print(printout) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      srcdoc: '<!doctype html><html lang="en"></html>',
      ariaHidden: 'true',
      tabIndex: -1,
    });
    // Some browsers print nothing from a frame that is not displayed.
    Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });

    const inside = frame.contentWindow as typeof window;
    try {
      await fill(inside, printout);
    } catch (error) {
      frame.remove();
      throw error;
    }
    inside.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    inside.print();
  },
};
