import { buildPassenger } from '../../../../dev/fixtures/builders';
import { formatGivenName } from '../../../utils/passengerNames';
import { formatDistinctName } from '../distinctNames';

function listLabels(names: string[]): string[] {
  const passengers = names.map((name, index) =>
    buildPassenger({ index, name }),
  );
  return passengers.map(passenger =>
    formatDistinctName(passenger, passengers, formatGivenName),
  );
}

test('passengers who share a given name are named in full', () => {
  expect(listLabels(['RAO/ASHA MS', 'SEN/ASHA MS', 'RAO/KABIR MR'])).toEqual([
    'Asha Rao',
    'Asha Sen',
    'Kabir',
  ]);
});

test('two tickets of one traveller are told apart by their numbers', () => {
  expect(listLabels(['RAO/ASHA MS', 'RAO/ASHA MS'])).toEqual([
    'Asha …7890',
    'Asha …7891',
  ]);
});
