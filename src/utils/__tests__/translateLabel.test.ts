import { i18n } from '../../i18n';
import { translateLabel } from '../translateLabel';

afterEach(() => jest.restoreAllMocks());

test('the cache holds the template, without the names in it', () => {
  const translate = jest.spyOn(i18n, 't');

  translateLabel('travel.list', { leadingItems: 'Asha', lastItem: 'Kabir' });
  translateLabel('travel.list', { leadingItems: 'Mira', lastItem: 'Neha' });

  expect(translate.mock.results.map(({ value }) => value)).toEqual([
    '{{leadingItems}} and {{lastItem}}',
  ]);
});

test('count selects the plural form', () => {
  const labels = [1, 2].map(count => translateLabel('travel.stops', { count }));

  expect(labels).toEqual(['1 stop', '2 stops']);
});

test('a value is inserted as text', () => {
  expect(translateLabel('travel.terminal', { terminal: '{{city}} $&' })).toBe(
    'Terminal {{city}} $&',
  );
});
