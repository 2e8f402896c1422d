import type {
  TemporaryFile,
  TemporaryStorage,
} from '../../../src/services/device/types';
import { deviceState } from './state';

function deleteFile(uri: string): void {
  URL.revokeObjectURL(uri);
  deviceState.temporaryFiles.delete(uri);
}

export function createTemporaryFile(
  content: Blob,
  name: string,
): TemporaryFile {
  const uri = URL.createObjectURL(content);
  deviceState.temporaryFiles.set(uri, name);
  return {
    uri,
    name,
    appendToFormData(formData, fieldName) {
      if (!deviceState.temporaryFiles.has(uri)) {
        throw new Error(`Temporary file ${name} was used after its deletion.`);
      }
      formData.append(fieldName, content, name);
    },
    delete: async () => deleteFile(uri),
  };
}

export const temporaryStorage: TemporaryStorage = {
  async deleteAllFiles() {
    [...deviceState.temporaryFiles.keys()].forEach(deleteFile);
  },
};
