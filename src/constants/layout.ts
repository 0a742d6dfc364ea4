export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = {
  tile: 10,
  block: 12,
  card: 16,
  composer: 20,
  sheet: 24,
  dialog: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_DIALOG_WIDTH = 440;
export const MIN_TABLET_WIDTH = 768;

export const FADE_DURATION_MS = 180;
export const DISABLED_OPACITY = 0.45;

/** Centres a column that grows to `MAX_CONTENT_WIDTH`. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

export const PILL_BUTTON = {
  minHeight: 52,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.dialog,
} as const;
