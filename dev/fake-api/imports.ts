import type { ImportKey, ImportLog } from '../../src/services/api/types';

export const IMPORT_KEY: ImportKey = {
  id: 'key-1',
  label: 'Back office',
  key_suffix: '9f3c',
  created_at_local: '2027-01-10T09:00',
  last_used_at_local: null,
};

/** An Amadeus file that issued one ticket. */
export function buildImportLog(overrides: Partial<ImportLog> = {}): ImportLog {
  return {
    id: 'import-1',
    file_name: 'AIR_0412.txt',
    format: 'air',
    outcome: 'imported',
    booking_count: 1,
    issued_count: 1,
    voided_count: 0,
    refunded_count: 0,
    reinstated_count: 0,
    pnr: 'K7QX2M',
    detail: null,
    created_at: '2027-01-10T04:02:00Z',
    created_at_local: '2027-01-10T09:32',
    ...overrides,
  };
}
