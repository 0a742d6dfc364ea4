import type { IconName } from '@/constants/icons';
import type { Source } from '@contracts/sources';

export const SOURCE_ICONS: Record<Source['kind'], IconName> = {
  quran: 'book-open-page-variant-outline',
  hadith: 'script-text-outline',
  dua: 'weather-night',
  fiqh: 'scale-balance',
  term: 'book-alphabet',
  file: 'paperclip',
};
