import RNFS from 'react-native-fs';

import type { TemporaryFile, TemporaryStorage } from '../types';

/** react-native-share's FileProvider serves only paths under the cache directory. */
const ROOT_DIRECTORY = `${RNFS.CachesDirectoryPath}/farefold`;

/** The prefix of the converter's output in RNFS.TemporaryDirectoryPath. */
export const CONVERTER_FILE_PREFIX = 'farefold-pdf';

/** The picker's copies in RNFS.TemporaryDirectoryPath: prefixed on Android, a UUID on iOS. */
const PICKER_FILE_PATTERN =
  /^(rn_image_picker_lib_temp_.*|[0-9A-F-]{36}\.(jpg|png|gif))$/;

let directoryCount = 0;

/** RNFS.unlink rejects for a missing path. What it fails to delete, the next launch does. */
export async function deletePath(path: string): Promise<void> {
  await RNFS.unlink(path).catch(() => undefined);
}

async function deleteLibraryFiles(
  matchesName: (name: string) => boolean,
): Promise<void> {
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath).catch(
    () => [],
  );
  await Promise.all(
    entries
      .filter(entry => matchesName(entry.name))
      .map(entry => deletePath(entry.path)),
  );
}

export function deletePickerFiles(): Promise<void> {
  return deleteLibraryFiles(name => PICKER_FILE_PATTERN.test(name));
}

/** Returns a new directory's path, so that files with the same name never collide. */
export async function createTemporaryDirectory(): Promise<string> {
  directoryCount += 1;
  const directory = `${ROOT_DIRECTORY}/${Date.now()}-${directoryCount}`;
  await RNFS.mkdir(directory);
  return directory;
}

/** Moves a library's output to a temporary file. Rejects when `sourcePath` does not exist. */
export async function moveToTemporaryFile(
  sourcePath: string,
  fileName: string,
  mimeType: string,
): Promise<TemporaryFile> {
  // The name becomes one path segment, and part of a URI without percent-encoding.
  const name = fileName.replace(/[^\w.-]+/g, '-');
  const directory = await createTemporaryDirectory();
  const path = `${directory}/${name}`;
  await RNFS.moveFile(sourcePath, path);

  const uri = `file://${path}`;
  return {
    uri,
    name,
    appendToFormData(formData, fieldName) {
      formData.append(fieldName, { uri, name, type: mimeType });
    },
    delete: () => deletePath(directory),
  };
}

export const temporaryStorage: TemporaryStorage = {
  async deleteAllFiles() {
    await Promise.all([
      deletePath(ROOT_DIRECTORY),
      deleteLibraryFiles(name => name.startsWith(CONVERTER_FILE_PREFIX)),
      deletePickerFiles(),
    ]);
  },
};
