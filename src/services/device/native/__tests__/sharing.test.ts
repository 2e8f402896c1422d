import { Platform } from 'react-native';
import Share from 'react-native-share';

import { sharing } from '../sharing';
import { moveToTemporaryFile } from '../temporaryFiles';
import {
  listFakeFiles,
  readFakeFile,
  resetFakeFileSystem,
  writeFakeFile,
} from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openMock = jest.mocked(Share.open);

function createPdf(name: string) {
  writeFakeFile('/tmp/output.pdf', `content of ${name}`);
  return moveToTemporaryFile('/tmp/output.pdf', name, 'application/pdf');
}

beforeEach(() => {
  jest.useFakeTimers();
  resetFakeFileSystem();
});

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('one PDF is shared as a single file URL with its name', async () => {
    await sharing.sharePdfs([await createPdf('A.pdf')]);

    expect(openMock).toHaveBeenLastCalledWith({
      url: expect.stringMatching(/^file:\/\/\/cache\/.+\/A\.pdf$/),
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('several PDFs are shared in one sheet', async () => {
    const files = [await createPdf('A.pdf'), await createPdf('B.pdf')];

    await sharing.sharePdfs(files);

    expect(openMock.mock.lastCall?.[0].urls?.map(readFakeFile)).toEqual([
      'content of A.pdf',
      'content of B.pdf',
    ]);
  });
});

async function shareAndDeletePdf(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const file = await createPdf('A.pdf');
  await sharing.sharePdfs([file]);
  await file.delete();
}

test('an Android receiver can read the PDF after the caller deletes it', async () => {
  await shareAndDeletePdf('android');
  await jest.advanceTimersByTimeAsync(9 * 60_000);

  const sharedUrl = String(openMock.mock.lastCall?.[0].url);
  expect(readFakeFile(sharedUrl)).toBe('content of A.pdf');
});

test('the Android copy is deleted after the grace period', async () => {
  await shareAndDeletePdf('android');
  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(listFakeFiles()).toEqual([]);
});

test('iOS keeps no copy', async () => {
  await shareAndDeletePdf('ios');

  expect(listFakeFiles()).toEqual([]);
});

test('text is shared as a message, and cancellation is not an error', async () => {
  await sharing.shareText('PNR AB12CD');

  expect(openMock).toHaveBeenLastCalledWith({
    message: 'PNR AB12CD',
    failOnCancel: false,
  });
});
