import { expect, it } from 'vitest';

import { stripMarkdown } from './strip-markdown';

it.each([
  ['This is *not* **required**', 'This is not required'],
  ['This is _not_ `required`', 'This is not required'],
  ['## Heading\n> Quote', 'Heading\nQuote'],
  ['- first\n* second', '• first\n• second'],
  ['before\n---\nafter', 'before\nafter'],
  ['| A | B |\n|---|---|\n| 1 | 2 |', 'A · B\n1 · 2'],
  ['[label](https://host.invalid)', 'label'],
])('strips %j', (markdown, expected) => {
  expect(stripMarkdown(markdown)).toBe(expected);
});

it.each(['85 * 2.5%', 'See [[fiqh:salat.travel:long_stay]].'])('leaves %j unchanged', (text) => {
  expect(stripMarkdown(text)).toBe(text);
});
