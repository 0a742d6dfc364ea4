/** SVG paths in a 100 × 100 box. Both are drawn with round joins; `npm run icons` renders the app icons from them. */
export const LOGO = {
  starPath:
    'M50 6 62.9 18.9H81.1V37.1L94 50 81.1 62.9V81.1H62.9L50 94 37.1 81.1H18.9V62.9L6 50 18.9 37.1V18.9H37.1Z',
  starStrokeWidth: 9,
  bookPath:
    'M50 39C44 34 35 33.5 28 36V65C35 62.5 44 63 50 68 56 63 65 62.5 72 65V36C65 33.5 56 34 50 39ZM50 39V68',
  bookStrokeWidth: 4.5,
} as const;
