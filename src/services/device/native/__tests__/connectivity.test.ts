import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

function buildState(isConnected: boolean | null) {
  return { isConnected, isInternetReachable: false } as NetInfoState;
}

test('the reachability probe is disabled', () => {
  createConnectivity();

  const configuration = netInfo.configure.mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  netInfo.addEventListener.mock.lastCall?.[0](buildState(isConnected));

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the function that subscribe returns removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createConnectivity().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('recheck returns the refreshed state', async () => {
  netInfo.refresh.mockResolvedValueOnce(buildState(false));

  expect(await createConnectivity().recheck()).toBe(false);
});
