import { Platform } from 'react-native';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';

import { createPdfCreator } from '../pdfCreator';
import {
  listFakeFiles,
  readFakeFile,
  resetFakeFileSystem,
  writeFakeFile,
} from './fakeFileSystem';

jest.mock('react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const generatePdfMock = jest.mocked(generatePDF);
const REQUEST = { html: '<p>A</p>', fileName: 'AB12CD-RAO-ASHA.pdf' };

/** Rejects a concurrent call as Android does, and reuses one path as iOS does. */
function createFakeConverter() {
  let isConverting = false;
  return async ({ html, fileName }: PDFOptions) => {
    if (isConverting) {
      throw new Error('CONVERSION_IN_PROGRESS');
    }
    isConverting = true;
    await Promise.resolve();
    isConverting = false;
    const filePath = `/tmp/${fileName}.pdf`;
    writeFakeFile(filePath, html);
    return { filePath };
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  resetFakeFileSystem();
  generatePdfMock.mockImplementation(createFakeConverter());
});

test('Android prints A4 with the margins of the document', async () => {
  await createPdfCreator().createPdf(REQUEST);

  expect(generatePdfMock).toHaveBeenLastCalledWith({
    html: '<p>A</p>',
    fileName: 'farefold-pdf',
    width: 595,
    height: 842,
  });
});

test('iOS prints white A4 with padding instead of the @page margin', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createPdfCreator().createPdf(REQUEST);

  expect(generatePdfMock).toHaveBeenLastCalledWith({
    html: '<p>A</p><style>@page { size: auto; margin: 0 }</style>',
    fileName: 'farefold-pdf',
    width: 595,
    height: 842,
    padding: 34,
    bgColor: '#FFFFFF',
  });
});

test('the PDF is a file URL in the cache directory with the requested name', async () => {
  const file = await createPdfCreator().createPdf(REQUEST);

  expect(file.uri).toMatch(/^file:\/\/\/cache\/.+\/AB12CD-RAO-ASHA\.pdf$/);
});

test('a slash or a space in the file name becomes a hyphen', async () => {
  const fileName = 'AB12CD RAO/ASHA.pdf';

  const file = await createPdfCreator().createPdf({ ...REQUEST, fileName });

  expect(file.name).toBe('AB12CD-RAO-ASHA.pdf');
});

test('concurrent requests with one file name each keep their own content', async () => {
  const { createPdf } = createPdfCreator();

  const files = await Promise.all(
    ['A', 'B', 'C'].map(html => createPdf({ ...REQUEST, html })),
  );

  expect(files.map(file => readFakeFile(file.uri))).toEqual(['A', 'B', 'C']);
});

test('a failed conversion does not block the next one', async () => {
  const { createPdf } = createPdfCreator();
  generatePdfMock.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));

  const results = await Promise.allSettled([
    createPdf(REQUEST),
    createPdf(REQUEST),
  ]);

  expect(results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
});

test('a conversion that never settles times out', async () => {
  generatePdfMock.mockReturnValueOnce(new Promise(() => {}));

  const result = createPdfCreator().createPdf(REQUEST).catch(String);
  await jest.advanceTimersByTimeAsync(35_000);

  expect(await result).toBe('Error: generatePDF timed out after 35000 ms');
});

test('createPdf rejects when the converter wrote no file', async () => {
  generatePdfMock.mockResolvedValueOnce({ filePath: '/tmp/farefold-pdf.pdf' });

  await expect(createPdfCreator().createPdf(REQUEST)).rejects.toThrow('ENOENT');
});

test('the multipart part has the uri, name and type that Android requires', async () => {
  const file = await createPdfCreator().createPdf(REQUEST);
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');

  file.appendToFormData(formData, 'files');

  expect(append).toHaveBeenCalledWith('files', {
    uri: file.uri,
    name: 'AB12CD-RAO-ASHA.pdf',
    type: 'application/pdf',
  });
});

test('delete leaves no file', async () => {
  const file = await createPdfCreator().createPdf(REQUEST);

  await file.delete();

  expect(listFakeFiles()).toEqual([]);
});

test('a second delete resolves', async () => {
  const file = await createPdfCreator().createPdf(REQUEST);
  await file.delete();

  await expect(file.delete()).resolves.toBeUndefined();
});
