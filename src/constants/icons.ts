import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons that point along the reading direction. */
export const MIRRORED_ICONS: readonly IconName[] = [
  'arrow-left',
  'arrow-right',
  'arrow-right-bottom',
  'chevron-left',
  'chevron-right',
  'logout',
  'open-in-new',
];
