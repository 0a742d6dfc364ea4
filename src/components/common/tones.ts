import type { ColorToken } from '@/constants/colors';

export type Tone = 'neutral' | 'primary' | 'scripture' | 'error';

export const TONE_COLORS: Record<Tone, { content: ColorToken; background: ColorToken }> = {
  neutral: { content: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { content: 'onPrimaryContainer', background: 'primaryContainer' },
  scripture: { content: 'scripture', background: 'scriptureBackground' },
  error: { content: 'onErrorContainer', background: 'errorContainer' },
};
