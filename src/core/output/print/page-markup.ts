import { html, type Html } from './html';
import type { JournalPage } from './paginate';
import { COLUMNS, type Cell, type Picture, type Row } from './table';
import { distinct } from '../../lists';
import type { ImageRef } from '../../model/entry';

/** Where a page finds an image, or nothing when the image is lost. */
export type ImageAddress = (image: ImageRef) => Html | string | undefined;

export interface Images {
  imageAddress: ImageAddress;
  /** Where addresses are the images themselves: the keys of those that this file already holds. */
  embedded?: Set<string>;
}

interface PageFrame extends Images {
  heading: string;
  footnote: string;
  pageLabel: string;
  /** Goes under the table. */
  ending?: Html;
}

export const PICTURE_NAMES = {
  signature: 'Signature',
  thumbprint: 'Thumbprint',
  idPhoto: 'ID photo',
  paperLine: 'Photo of the paper line',
};

// A signature is SVG from outside. In an <img> or an <image> it can neither run a script nor load anything.
export function pictureMarkup({ kind, image }: Picture, { imageAddress, embedded }: Images): Html {
  const [name, id] = [PICTURE_NAMES[kind], `image-${image.key}`];
  const framed = (content: Html) =>
    html`<svg class="${kind}" role="img" aria-label="${name}">${content}</svg>`;
  if (embedded?.has(image.key)) return framed(html`<use href="#${id}" />`);

  const address = imageAddress(image);
  if (!address) return html`<p class="strong">${name} missing or damaged</p>`;
  if (!embedded) return html`<img class="${kind}" alt="${name}" src="${address}" />`;
  embedded.add(image.key);
  return framed(
    html`<image id="${id}" width="100%" height="100%" preserveAspectRatio="xMinYMid" href="${address}" />`,
  );
}

/** It leaves out each attribute that it can: an entry may have 32,000 cells. */
function cellMarkup({ span, picture, paragraphs }: Cell, images: Images): Html {
  const content = [
    picture && pictureMarkup(picture, images),
    ...paragraphs.map(({ text, style }) =>
      style ? html`<p class="${style}">${text}</p>` : html`<p>${text}</p>`,
    ),
  ];
  return span ? html`<td colspan="${span}">${content}</td>` : html`<td>${content}</td>`;
}

function rowMarkup({ kind, opensEntry, cells }: Row, images: Images): Html {
  return html`<tr class="${kind} ${opensEntry && 'opens'}">
    ${cells.map((content) => cellMarkup(content, images))}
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
      ${rows.map((row) => rowMarkup(row, frame))}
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

export function imagesOn({ rows }: { rows: Row[] }): ImageRef[] {
  const images = rows.flatMap(({ cells }) => cells.flatMap(({ picture }) => picture?.image ?? []));
  return distinct(images);
}
