import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { isPermitted } from './permission';
import type { PhotoCamera } from '../../core/ports/photos';

const JPEG_QUALITY = 0.8;
/** Where the libraries write inside the cache, on both platforms. */
const PHOTO_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Also run at launch, for a photo that was under way when the app was killed. */
export function deletePhotoFiles(): void {
  for (const name of PHOTO_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Encoding it anew also drops the EXIF data. */
async function scaledDown(uri: string, longestSide: number) {
  const upright = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, longestSide / Math.max(upright.width, upright.height));
  const scaled = await ImageManipulator.manipulate(upright)
    .resize({ width: Math.round(upright.width * scale) })
    .renderAsync();
  const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(saved.uri).bytes();
}

export const photoCamera: PhotoCamera = {
  async take(longestSide) {
    if (!(await isPermitted(getCameraPermissionsAsync, requestCameraPermissionsAsync)))
      return { status: 'denied' };
    try {
      const photo = (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
      return photo
        ? { status: 'taken', jpeg: await scaledDown(photo.uri, longestSide) }
        : { status: 'canceled' };
    } finally {
      deletePhotoFiles();
    }
  },
};
