import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../dev/testing';
import { Avatar } from '..';

test.each([
  ['Asha Rao', 'AR'],
  [' asha  devi rao ', 'AR'],
  ['Madhu', 'M'],
])('the initials of %j are %s', async (name, initials) => {
  await renderComponent(<Avatar name={name} />);

  expect(
    screen.getByText(initials, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
