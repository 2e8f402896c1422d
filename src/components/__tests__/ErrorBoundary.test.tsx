import { screen } from '@testing-library/react-native';

import { press, renderComponent } from '../../../dev/testing';
import { ErrorBoundary } from '../ErrorBoundary';
import { Text } from '../Text';

function Content({ cache }: { cache: Set<string> }) {
  if (cache.has('malformed')) {
    throw new Error('the cached value is malformed');
  }
  return <Text>Tickets</Text>;
}

function renderFailingContent() {
  const cache = new Set(['malformed']);
  return renderComponent(
    <ErrorBoundary onRestart={() => cache.clear()}>
      <Content cache={cache} />
    </ErrorBoundary>,
  );
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

test('a rendering error shows a page without technical detail', async () => {
  await renderFailingContent();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/malformed/)).toBeNull();
});

test('Start again discards the state and mounts the content', async () => {
  await renderFailingContent();

  await press('Start again');

  expect(screen.getByText('Tickets')).toBeOnTheScreen();
});
