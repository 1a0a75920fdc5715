import { imagesOn } from './page-markup';
import type { JournalPage } from './paginate';
import { sum } from '../../lists';
import type { ImageRef } from '../../model/entry';
import type { Place } from '../../model/every-entry';

// A phone holds a whole print job in memory, and Android keeps every WebView that drew a part of it.

/** A volume ends with the entry that reaches either. */
const VOLUME = { pages: 200, pictureBytes: 40_000_000 };
/** An entry that would overfill a volume by more than this runs on into the next. */
const MOST_FULLNESS = 1.25;
/** Pictures are fetched only as their pages are drawn, so a volume is planned by their usual sizes. */
const USUAL_BYTES: Record<ImageRef['type'], number> = {
  'image/svg+xml': 5_000,
  'image/png': 80_000,
  'image/jpeg': 300_000,
};

export interface Volume {
  number: number;
  last: boolean;
}

/** Where a volume starts: a page of the layout that begins at `place`. It holds nothing of the volume before. */
export interface Bookmark {
  volume: number;
  place?: Place;
  page: number;
}

export const whatFollows = ({ number, last }: Volume): string =>
  last ? 'Last volume' : `Continued in volume ${number + 1}`;

export const pictureBytes = (images: ImageRef[]): number => sum(images.map(({ type }) => USUAL_BYTES[type]));

/** 1 for a full volume. */
export const fullness = (pages: number, pictures: number): number =>
  Math.max(pages / VOLUME.pages, pictures / VOLUME.pictureBytes);

/** As many of the first pages as one print job may hold. */
export function pagesForOneJob(pages: JournalPage[]): JournalPage[] {
  let pictures = 0;
  const counted = new Set<string>();
  const end = pages.findIndex((page, index) => {
    pictures += pictureBytes(imagesOn(page).filter(({ key }) => !counted.has(key) && counted.add(key)));
    return fullness(index + 1, pictures) > MOST_FULLNESS;
  });
  return end < 0 ? pages : pages.slice(0, end);
}
