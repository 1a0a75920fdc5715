import { keysOfImages, openImages, type OpenedImage } from '../formats/encryption/images';
import type { ImageRef } from '../model/entry';
import { fetchImages } from './api/journal-requests';
import type { JournalAccess } from './context';

export const downloadImages = async (access: JournalAccess, refs: ImageRef[]): Promise<OpenedImage[]> =>
  openImages(access, refs, await fetchImages(access.api, keysOfImages(refs)));
