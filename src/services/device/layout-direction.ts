import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { z } from 'zod';

import { createRecordRepository, deviceStore } from '@/storage/key-value-store';
import type { Direction } from '@contracts/languages';

/** The direction that the last reload was meant to apply. It prevents a reload loop. */
const pendingDirection = createRecordRepository(deviceStore, 'pendingDirection', z.string());

/** Native layout reads `I18nManager` only at start, so a change of direction reloads the app once. */
export async function applyNativeDirection(direction: Direction): Promise<void> {
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) {
    await pendingDirection.remove();
  } else if ((await pendingDirection.read()) !== direction) {
    await pendingDirection.write(direction);
    await reloadAppAsync('Layout direction changed');
  }
}
