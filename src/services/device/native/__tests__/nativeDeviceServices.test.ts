import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';

import { createNativeDeviceServices } from '..';
import {
  listFakeFiles,
  resetFakeFileSystem,
  writeFakeFile,
} from './fakeFileSystem';
import { passwordsByService } from './fakeKeychain';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-keychain', () => require('./fakeKeychain'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const CONVERTER_PATH = '/tmp/farefold-pdf4815162342.pdf';
const PICKER_PATH = '/tmp/rn_image_picker_lib_temp_1.png';

const services = createNativeDeviceServices();

async function signInShareTicketAndPickLogo() {
  await services.tokenStorage.saveToken('token-1');

  writeFakeFile(CONVERTER_PATH, '%PDF');
  jest.mocked(generatePDF).mockResolvedValue({ filePath: CONVERTER_PATH });
  const request = { html: '<p>RAO/ASHA</p>', fileName: 'AB12CD.pdf' };
  await services.sharing.sharePdfs([
    await services.pdfCreator.createPdf(request),
  ]);

  writeFakeFile(PICKER_PATH, 'iVBORw0KGgo=');
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: `file://${PICKER_PATH}`, fileSize: 8 }],
  });
  await services.imagePicker.pickImage();
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFakeFileSystem();
});

test.each([
  ['android', 3],
  ['ios', 2],
] as const)(
  'acceptance check 12: after clearing, no token or file remains on %s',
  async (platform, fileCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await signInShareTicketAndPickLogo();
    expect(listFakeFiles()).toHaveLength(fileCount);
    expect(passwordsByService.size).toBe(1);

    await services.tokenStorage.clearToken();
    await services.temporaryStorage.deleteAllFiles();

    expect(listFakeFiles()).toEqual([]);
    expect(passwordsByService.size).toBe(0);
  },
);

test.each([
  CONVERTER_PATH,
  PICKER_PATH,
  '/tmp/3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpg',
])('deleteAllFiles deletes %s, which a crash left', async path => {
  writeFakeFile(path, 'content');

  await services.temporaryStorage.deleteAllFiles();

  expect(listFakeFiles()).toEqual([]);
});

test('deleteAllFiles keeps the files of other components', async () => {
  writeFakeFile('/tmp/webview.lock', '');

  await services.temporaryStorage.deleteAllFiles();

  expect(listFakeFiles()).toEqual(['/tmp/webview.lock']);
});
