import { pdf417 } from 'bwip-js/generic';

import {
  buildBarcodePayload,
  buildDocuments,
  buildPreviewHtml,
  createBarcodeCache,
  DOCUMENT_FORMATS,
} from '..';
import { buildPassenger, buildTicket } from '../../../dev/fixtures/builders';
import { buildFamilyTrip } from '../../../dev/fixtures/trips';
import { buildSource } from './readDocument';

jest.mock('bwip-js/generic', () => {
  const library = jest.requireActual('bwip-js/generic');
  return { ...library, pdf417: jest.fn(library.pdf417) };
});

beforeEach(() => {
  jest.mocked(pdf417).mockClear();
});

test.each([
  ['RAO/ASHA MS', 'RAO/ASHA MS'],
  ['D’SOUZA/ZOË', "D'SOUZA/ZOE"],
  ['SØRENSEN/ŁUKASZ', 'SORENSEN/LUKASZ'],
  ['RAO|2020/ASHA', 'RAO 2020/ASHA'],
  ['RAO/आशा', 'RAO/'],
])('the payload holds the name %s as %s', (name, expected) => {
  expect(buildBarcodePayload(buildTicket(), buildPassenger({ name }))).toBe(
    `AB12CD|0981234567890|${expected}|2027-01-10`,
  );
});

test('switching format and passengers encodes each payload once', () => {
  const source = {
    ...buildSource({ ticket: buildFamilyTrip() }),
    barcodes: createBarcodeCache(),
  };

  for (const format of DOCUMENT_FORMATS) {
    buildPreviewHtml(source, { format }, 'light');
    buildDocuments(source, { format, ticketNumbers: ['0981234567891'] });
  }

  expect(pdf417).toHaveBeenCalledTimes(3);
});

test('nothing is encoded when show_barcode is off', () => {
  const settings = { toggles: { show_barcode: false } };

  buildDocuments(
    { ...buildSource({ settings }), barcodes: createBarcodeCache() },
    { format: 'separate' },
  );

  expect(pdf417).not.toHaveBeenCalled();
});
