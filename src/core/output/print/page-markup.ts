import { html, type Html } from './html';
import type { JournalPage } from './paginate';
import { COLUMNS, type Cell, type Picture, type Row } from './table';
import { distinct } from '../../lists';
import type { ImageRef } from '../../model/entry';

/** Where a page finds an image, or nothing when the image is lost. */
export type ImageAddress = (image: ImageRef) => string | undefined;

interface PageFrame {
  heading: string;
  footnote: string;
  pageLabel: string;
  imageAddress: ImageAddress;
  /** Goes under the table. */
  ending?: Html;
}

const PICTURE_NAMES = { signature: 'Signature', thumbprint: 'Thumbprint', idPhoto: 'ID photo' };

// A signature is SVG from outside. In an <img> it can neither run a script nor load anything.
function pictureMarkup({ kind, image }: Picture, imageAddress: ImageAddress): Html {
  const address = imageAddress(image);
  return address
    ? html`<img class="${kind}" alt="${PICTURE_NAMES[kind]}" src="${address}" />`
    : html`<span class="strong">${PICTURE_NAMES[kind]} missing or damaged</span>`;
}

function cellMarkup({ span = 1, picture, paragraphs }: Cell, imageAddress: ImageAddress): Html {
  const text = paragraphs.map(({ text, style }) => html`<span class="${style}">${text}</span>`);
  return html`<td colspan="${span}">${picture && pictureMarkup(picture, imageAddress)}${text}</td>`;
}

function rowMarkup({ kind, opensEntry, cells }: Row, imageAddress: ImageAddress): Html {
  return html`<tr class="${kind} ${opensEntry && 'opens'}">
    ${cells.map((content) => cellMarkup(content, imageAddress))}
  </tr>`;
}

export const footerMarkup = ({ footnote, pageLabel }: Pick<PageFrame, 'footnote' | 'pageLabel'>): Html =>
  html`<footer><span>${footnote}</span> <span>${pageLabel}</span></footer>`;

export function pageMarkup({ byline, rows }: JournalPage, frame: PageFrame): Html {
  const table = html`<table>
    <thead>
      <tr>
        ${COLUMNS.map(({ heading }) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => rowMarkup(row, frame.imageAddress))}
    </tbody>
  </table>`;
  return html`<section class="page">
    <header>
      <h2>${frame.heading}</h2>
      <span>${byline}</span>
    </header>
    ${rows.length > 0 && table} ${frame.ending} ${footerMarkup(frame)}
  </section>`;
}

export function imagesOn({ rows }: JournalPage): ImageRef[] {
  const images = rows.flatMap(({ cells }) => cells.flatMap(({ picture }) => picture?.image ?? []));
  return distinct(images);
}
