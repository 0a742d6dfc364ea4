import { extractFile } from '@functions/attachments/extraction/extract-file';

import type { SampleFile } from './sample-files';

export const TRANSCRIPT = 'Transcribed text';

export function extractSample(file: SampleFile) {
  return extractFile(file, 'tier3', async () => TRANSCRIPT);
}

export async function extractPages(file: SampleFile) {
  const { content } = await extractSample(file);
  return content.type === 'text' ? content.pages : [];
}

export async function extractText(file: SampleFile) {
  return (await extractPages(file)).map(({ text }) => text).join('\n');
}
