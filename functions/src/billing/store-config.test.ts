import { expect, it } from 'vitest';

import { parseParameters } from '@contracts/parameters';

import { STORE_SECRETS } from './store-config';
import { createFakeStoreConfig } from '../../../dev/functions/store-config';

const { privateKey } = createFakeStoreConfig('http://127.0.0.1').appStore;

function parsePlayKey(value: string) {
  const secrets = { APP_STORE_PRIVATE_KEY: privateKey, PLAY_PRIVATE_KEY: value };
  return parseParameters(STORE_SECRETS, secrets).PLAY_PRIVATE_KEY;
}

it("accepts a key that was copied from a service account's JSON file", () => {
  expect(parsePlayKey(JSON.stringify(privateKey).slice(1, -1))).toBe(privateKey.trim());
});

it('fails at start when the key is not PEM', () => {
  expect(() => parsePlayKey('{"type":"service_account"}')).toThrow('PLAY_PRIVATE_KEY');
});
