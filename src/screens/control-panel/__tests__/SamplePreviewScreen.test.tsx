import { screen } from '@testing-library/react-native';

import { buildSubAgency } from '../../../../dev/fixtures/builders';
import { buildMe, fillField, press } from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';

test('the sample prints the unsaved fee', async () => {
  await renderControlPanel('Fees');
  await fillField('Fee per ticket', '₹ 1,250');

  await press('Preview');

  expect(await screen.findByTestId('html-view')).toHaveTextContent(
    /₹11,250\.00/,
  );
});

test("the sample prints the agency's name for an administrator in a sub-agency", async () => {
  await renderControlPanel('Branding', {
    responders: { 'GET /me': { ...buildMe(), sub_agency: buildSubAgency() } },
  });
  await fillField('Agency name', 'Konkan Wings');

  await press('Preview');

  expect(await screen.findByTestId('html-view')).toHaveTextContent(
    /Konkan Wings/,
  );
});

test('the changes are still unsaved after the sample', async () => {
  await renderControlPanel('Display');
  await press('Fare', 'switch');
  await press('Preview');

  await press('Back');

  expect(await screen.findByText('1 unsaved change')).toBeOnTheScreen();
});
