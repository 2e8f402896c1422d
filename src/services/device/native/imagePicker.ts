import RNFS from 'react-native-fs';
import {
  launchImageLibrary,
  type ImageLibraryOptions,
} from 'react-native-image-picker';

import type { ImagePicker, ImagePickResult } from '../types';
import { deletePickerFiles, moveToTemporaryFile } from './temporaryFiles';

const MAX_IMAGE_BYTES = 1024 * 1024;

/** `signature` is the base64 encoding of the format's first three bytes. */
const IMAGE_FORMATS = [
  { signature: 'iVBO', fileName: 'image.png', mimeType: 'image/png' },
  { signature: '/9j/', fileName: 'image.jpg', mimeType: 'image/jpeg' },
];

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  // Under one megapixel: a photo fits MAX_IMAGE_BYTES, and a banner prints at 190 dpi.
  maxWidth: 1400,
  maxHeight: 700,
  // A quality below 1 forces re-encoding, which converts HEIC and WebP to JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
  restrictMimeTypes: [
    'image/png',
    'image/jpeg',
    'image/heic',
    'image/heif',
    'image/webp',
  ],
};

async function launchPicker(): Promise<ImagePickResult> {
  const response = await launchImageLibrary(PICKER_OPTIONS);
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'permissionDenied' };
  }
  const asset = response.assets?.[0];
  if (!asset?.uri || !asset.fileSize) {
    return { status: 'failed' };
  }
  if (asset.fileSize > MAX_IMAGE_BYTES) {
    return { status: 'tooLarge' };
  }

  // asset.type is wrong after a conversion, so the content decides.
  const path = decodeURI(asset.uri);
  const content = await RNFS.readFile(path, 'base64');
  const format = IMAGE_FORMATS.find(({ signature }) =>
    content.startsWith(signature),
  );
  if (!format) {
    return { status: 'unsupported' };
  }
  return {
    status: 'picked',
    file: await moveToTemporaryFile(path, format.fileName, format.mimeType),
  };
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    try {
      return await launchPicker();
    } catch {
      return { status: 'failed' };
    } finally {
      // Android also leaves a full-size copy whose path it never returns.
      await deletePickerFiles();
    }
  },
};
