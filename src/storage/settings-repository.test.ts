import { deviceStore } from './key-value-store';
import { createSettingsRepository } from './settings-repository';

const repository = createSettingsRepository(deviceStore);

it('reads a record of format version 1', async () => {
  const value = {
    theme: 'dark',
    textSize: 'XL',
    arabicFontScale: 1.5,
    uiLanguage: 'ur',
    voiceId: 'voice',
    school: 'hanafi',
  };
  await deviceStore.setItem('settings', JSON.stringify({ version: 1, value }));

  expect(await repository.read()).toMatchObject(value);
});

it('resets an invalid field and keeps the others', async () => {
  await deviceStore.setItem(
    'settings',
    JSON.stringify({ version: 1, value: { theme: 'dark', arabicFontScale: 9 } }),
  );

  expect(await repository.read()).toMatchObject({ theme: 'dark', arabicFontScale: 1 });
});

it('reads a truncated record as missing', async () => {
  await deviceStore.setItem('settings', '{"version":1,"val');

  expect(await repository.read()).toBeNull();
});
