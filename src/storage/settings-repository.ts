import { z } from 'zod';

import { ARABIC_FONT_SCALE_RANGE, TEXT_SIZES } from '@/constants/typography';
import { uiLanguageSchema } from '@contracts/languages';
import { schoolSchema } from '@contracts/sources';

import {
  createRecordRepository,
  type KeyValueStore,
  type RecordRepository,
} from './key-value-store';

/** A missing or invalid field takes its default without resetting the others. */
const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  textSize: z.enum(TEXT_SIZES).catch('M'),
  arabicFontScale: z
    .number()
    .min(ARABIC_FONT_SCALE_RANGE.min)
    .max(ARABIC_FONT_SCALE_RANGE.max)
    .catch(1),
  /** Null follows the device language. */
  uiLanguage: uiLanguageSchema.nullable().catch(null),
  /** Null follows the UI language. */
  dictationLanguage: uiLanguageSchema.nullable().catch(null),
  voiceId: z.string().nullable().catch(null),
  /** Null shows the main views. */
  school: schoolSchema.nullable().catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function createSettingsRepository(store: KeyValueStore): RecordRepository<Settings> {
  return createRecordRepository(store, 'settings', settingsSchema);
}
