import type {
  ImagePicker,
  ImagePickResult,
} from '../../../src/services/device/types';
import { deviceState } from './state';
import { createTemporaryFile } from './temporaryFiles';

// The limits of the phone's picker.
const MAX_WIDTH = 1400;
const MAX_HEIGHT = 700;
const MAX_IMAGE_BYTES = 1024 * 1024;

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function scaleImage(file: File, type: string): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_WIDTH / bitmap.width,
    MAX_HEIGHT / bitmap.height,
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type, quality: 0.9 });
}

async function importImage(file: File): Promise<ImagePickResult> {
  const format = file.type === 'image/png' ? 'png' : 'jpeg';
  const image = await scaleImage(file, `image/${format}`).catch(() => null);
  if (!image) {
    return { status: 'unsupported' };
  }
  if (image.size > MAX_IMAGE_BYTES) {
    return { status: 'tooLarge' };
  }
  return {
    status: 'picked',
    file: createTemporaryFile(image, `image.${format}`),
  };
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const status = deviceState.nextImagePickStatus;
    if (status) {
      deviceState.nextImagePickStatus = undefined;
      return { status };
    }
    const file = await chooseFile();
    return file ? importImage(file) : { status: 'cancelled' };
  },
};
