import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from '../imagePicker';
import {
  listFakeFiles,
  resetFakeFileSystem,
  writeFakeFile,
} from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const launchMock = jest.mocked(launchImageLibrary);

const PNG_BASE64 = 'iVBORw0KGgo=';
const JPEG_BASE64 = '/9j/4AAQSkZJRg==';
const GIF_BASE64 = 'R0lGODlh';
const ANDROID_PATH = '/tmp/rn_image_picker_lib_temp_scaled.heic';
const IOS_PATH = '/tmp/3F2504E0-4F89-41D3-9A0C-0305E82C3301.gif';

function selectImage({
  content = JPEG_BASE64,
  fileSize = 1000,
  path = ANDROID_PATH,
}) {
  writeFakeFile(path, content);
  launchMock.mockResolvedValueOnce({
    assets: [{ uri: `file://${path}`, fileSize, type: 'image/heic' }],
  });
}

beforeEach(resetFakeFileSystem);

test.each([
  [PNG_BASE64, 'image.png'],
  [JPEG_BASE64, 'image.jpg'],
])('content %s is %s, whatever its reported type', async (content, name) => {
  selectImage({ content });

  expect(await imagePicker.pickImage()).toMatchObject({
    status: 'picked',
    file: { name },
  });
});

test('the picker scales and re-encodes the photo', async () => {
  selectImage({});

  await imagePicker.pickImage();

  expect(launchMock.mock.lastCall?.[0]).toMatchObject({
    maxWidth: 1400,
    maxHeight: 700,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
});

test.each([
  [1_048_576, 'picked'],
  [1_048_577, 'tooLarge'],
])('a file of %i bytes gives %s', async (fileSize, status) => {
  selectImage({ fileSize });

  expect(await imagePicker.pickImage()).toMatchObject({ status });
});

test('a GIF is unsupported', async () => {
  selectImage({ content: GIF_BASE64 });

  expect(await imagePicker.pickImage()).toEqual({ status: 'unsupported' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' as const }, 'permissionDenied'],
  [{ errorCode: 'others' as const }, 'failed'],
  [{ assets: [{ uri: 'file:///tmp/missing.jpg', fileSize: 1 }] }, 'failed'],
])('the response %j gives %s', async (response, status) => {
  launchMock.mockResolvedValueOnce(response);

  expect(await imagePicker.pickImage()).toEqual({ status });
});

test('the full-size Android copy is deleted and the picked file is kept', async () => {
  writeFakeFile('/tmp/rn_image_picker_lib_temp_original.jpg', JPEG_BASE64);
  selectImage({});

  await imagePicker.pickImage();

  expect(listFakeFiles()).toEqual([
    expect.stringMatching(/^\/cache\/.+\/image\.jpg$/),
  ]);
});

test('the iOS copy of a refused image is deleted', async () => {
  selectImage({ content: GIF_BASE64, path: IOS_PATH });

  await imagePicker.pickImage();

  expect(listFakeFiles()).toEqual([]);
});
