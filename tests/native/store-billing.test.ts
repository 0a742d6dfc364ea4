import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

/** Runs the command with which the generated Podfile and Gradle settings find their modules. */
async function resolveStoreBillingModule(platform: 'apple' | 'android') {
  const { stdout } = await promisify(execFile)(process.execPath, [
    'node_modules/expo/bin/autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(stdout).modules.find(({ packageName }) => packageName === 'store-billing');
}

it('autolinks the Swift module', async () => {
  expect(await resolveStoreBillingModule('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

it('autolinks the Kotlin module', async () => {
  expect(await resolveStoreBillingModule('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.tabayyun.storebilling.StoreBillingModule' }] }],
  });
});
