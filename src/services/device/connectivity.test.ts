import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetInfoMonitor } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

it('reads the connection again when the app returns to the foreground', () => {
  createNetInfoMonitor();
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  changeAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
