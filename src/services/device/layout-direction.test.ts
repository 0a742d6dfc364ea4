import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyNativeDirection } from './layout-direction';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

it('forces right-to-left layout for rtl', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  await applyNativeDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
});

it("overrides a right-to-left device's layout for ltr", async () => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');

  await applyNativeDirection('ltr');

  expect(allowRtl).toHaveBeenCalledWith(false);
});

it('reloads the app when the direction changes', async () => {
  await applyNativeDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('does not reload when the direction is already in force', async () => {
  await applyNativeDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('does not reload again when a reload failed to apply the direction', async () => {
  await applyNativeDirection('rtl');

  await applyNativeDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
