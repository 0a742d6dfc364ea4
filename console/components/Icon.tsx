import type { ReactNode } from 'react';

import { LOGO } from '@/constants/logo';

const CIRCLE_PATH = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0';

/** Strokes in a 24 × 24 box. */
const ICON_PATHS = {
  alert: `${CIRCLE_PATH}M12 7.5V13M12 16.5v.01`,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  chevronLeft: 'M14.5 6l-6 6 6 6',
  chevronRight: 'M9.5 6l6 6-6 6',
  feedback: 'M4 5h16v12H9l-5 4zM8 9h8M8 13h5',
  info: `${CIRCLE_PATH}M12 11v5.5M12 7.5v.01`,
  lock: 'M5 10h14v10H5zM8 10V7a4 4 0 0 1 8 0v3M12 14v2',
  reports: 'M5 21V4h14l-3 4.5 3 4.5H5',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }): ReactNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

export function Brand(): ReactNode {
  return (
    <h1 className="brand">
      <svg viewBox="0 0 100 100" strokeLinejoin="round" aria-hidden>
        <path className="star" d={LOGO.starPath} strokeWidth={LOGO.starStrokeWidth} />
        <path className="book" d={LOGO.bookPath} strokeWidth={LOGO.bookStrokeWidth} />
      </svg>
      <span className="title">Tabayyun</span> <span className="badge">Moderation</span>
    </h1>
  );
}
