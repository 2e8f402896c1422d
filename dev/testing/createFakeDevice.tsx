import { Text } from 'react-native';

import type {
  DeviceServices,
  HtmlViewProps,
  ImagePickResult,
  PdfRequest,
  TemporaryFile,
} from '../../src/services/device';

function FakeHtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  return (
    <Text testID="html-view" aria-label={accessibilityLabel}>
      {html}
    </Text>
  );
}

/** In-memory device services. Their methods are Jest mocks, and `state` is what the device holds. */
export function createFakeDevice(storedToken: string | null = null) {
  const state = {
    storedToken,
    isOnline: true,
    files: new Set<TemporaryFile>(),
  };
  const listeners = new Set<(isOnline: boolean) => void>();

  function setOnline(isOnline: boolean): void {
    state.isOnline = isOnline;
    listeners.forEach(listener => listener(isOnline));
  }

  function createFile(name: string): TemporaryFile {
    const file: TemporaryFile = {
      uri: `file:///cache/${name}`,
      name,
      appendToFormData: (formData, fieldName) =>
        formData.append(fieldName, name),
      delete: async () => {
        state.files.delete(file);
      },
    };
    state.files.add(file);
    return file;
  }

  const services = {
    tokenStorage: {
      readToken: jest.fn(async () => state.storedToken),
      saveToken: jest.fn(async (token: string) => {
        state.storedToken = token;
      }),
      clearToken: jest.fn(async () => {
        state.storedToken = null;
      }),
    },
    connectivity: {
      subscribe(listener: (isOnline: boolean) => void) {
        listeners.add(listener);
        listener(state.isOnline);
        return () => listeners.delete(listener);
      },
      recheck: jest.fn(async () => {
        setOnline(state.isOnline);
        return state.isOnline;
      }),
    },
    imagePicker: {
      pickImage: jest.fn(async (): Promise<ImagePickResult> => ({
        status: 'cancelled',
      })),
    },
    pdfCreator: {
      createPdf: jest.fn(async ({ fileName }: PdfRequest) =>
        createFile(fileName),
      ),
    },
    sharing: {
      sharePdfs: jest.fn(async (_files: readonly TemporaryFile[]) => {}),
      shareText: jest.fn(async (_text: string) => {}),
    },
    temporaryStorage: {
      deleteAllFiles: jest.fn(async () => state.files.clear()),
    },
    HtmlView: FakeHtmlView,
  } satisfies DeviceServices;

  return { ...services, state, setOnline, createFile };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
