import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { LOOPBACK_HOST, PORTS } from '../addresses';

export const IS_BROWSER = Platform.OS === 'web';

/** A phone reaches the emulators on the host that serves its bundle. */
export const DEVELOPMENT_HOST =
  Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? LOOPBACK_HOST;

export const FAKE_SERVICES_URL = `http://${DEVELOPMENT_HOST}:${PORTS.fakeServices}`;
