import { type CompletionRequest, getMessageTexts } from './completion-request';

// SEAM
export function composeAnswer(request: CompletionRequest): string {
  const [system = ''] = getMessageTexts(request);
  const tags = system.match(/^\[\[[^\]]+\]\]/gm) ?? [];
  return [
    'The library has these passages.',
    ...tags.slice(0, 3),
    '*Development model.*',
    '[[followups]]\nWhat is sabr?',
  ].join('\n\n');
}
