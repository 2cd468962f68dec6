import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './createNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.keiroku.test';

function collectReports(states) {
  const reports = [];
  createNetworkStatus(API_URL).subscribe((isOnline) => reports.push(isOnline));
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return reports;
}

it('probes only our own server', () => {
  createNetworkStatus(API_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    useNativeReachability: false,
    reachabilityUrl: 'https://api.keiroku.test/health',
    reachabilityTest: expect.any(Function),
  });
});

it.each([200, 503])('counts a probe answered with %i as reachable', async (status) => {
  createNetworkStatus(API_URL);

  expect(await NetInfo.configure.mock.lastCall[0].reachabilityTest({ status })).toBe(true);
});

it.each([
  ['online before the first probe ends', true, null, true],
  ['offline without a connection', false, null, false],
  ['offline when the server is unreachable', true, false, false],
])('reports %s', (_name, isConnected, isInternetReachable, expected) => {
  expect(collectReports([{ isConnected, isInternetReachable }])).toEqual([expected]);
});

it('reports only changes', () => {
  const states = [null, true, false, false, true].map((isInternetReachable) => ({
    isConnected: true,
    isInternetReachable,
  }));

  expect(collectReports(states)).toEqual([true, false, true]);
});
