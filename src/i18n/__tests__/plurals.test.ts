import { i18n } from '..';

afterEach(() => jest.restoreAllMocks());

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const labels = [0, 1, 2].map(count => i18n.t('team.pccCount', { count }));

  expect(labels).toEqual(['No PCCs', '1 PCC', '2 PCCs']);
});
