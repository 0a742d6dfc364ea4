import { findTagIds, formatSourceTag, replaceTags } from '@contracts/answer-tags';

/** Lays out the answer: every block is an unindented paragraph, and no markup is left around it. */
interface AnswerWriter {
  /** The tags of a line that has no words become blocks. `text` holds only whole tags. */
  writeText: (text: string) => void;
  /** Interrupts the current line. */
  writeBlock: (tag: string) => void;
  writeBlockAfterLine: (tag: string) => void;
  hasBlock: (tag: string) => boolean;
  /** Returns the output since the previous call. */
  takeOutput: () => string;
}

const MAX_PENDING_LENGTH = 400;
const BOLD_MARKER = '**';

/** A tag, a run of common letters, or one code unit. */
const TOKEN_PATTERN = /\[\[[^\]]+\]\]|[a-zء-ي]+|[^]/g;
const LETTER_PATTERN = /^\p{L}/u;
const INLINE_MARKUP_PATTERN = /^[\s*_]/;
const LIST_NUMBER_PATTERN = /^\s*\p{Nd}+[.)] /u;
const CLOSING_PUNCTUATION_PATTERN = /^[\s_.,;:!?،؛؟۔।)"”»]+/;

function getOpenBoldMarker(text: string): string {
  return text.split(BOLD_MARKER).length % 2 === 0 ? BOLD_MARKER : '';
}

function hasNumber(text: string): boolean {
  return /\p{N}/u.test(replaceTags(text, () => '').replace(LIST_NUMBER_PATTERN, ''));
}

/** `getLineBlocks` receives each finished line and returns the tags to show below it. */
export function createAnswerWriter(getLineBlocks: (line: string) => string[]): AnswerWriter {
  let output = '';
  /** The written part of the current line. */
  let line = '';
  /** Markup and tags that wait for the next word, because a block would replace them. */
  let pendingText = '';
  /** The line breaks before the next line or block; null at the start of the answer. */
  let separator: string | null = null;
  let isLineInterrupted = false;
  const writtenBlocks = new Set<string>();
  /** The blocks since the last text. */
  const adjacentBlocks = new Set<string>();
  const blocksAfterLine = new Set<string>();

  function appendToLine(text: string): void {
    const addition = adjacentBlocks.size === 0 && separator !== null ? text : text.trimStart();
    if (addition === '') return;
    output += (separator ?? '') + addition;
    line += addition;
    separator = '';
    adjacentBlocks.clear();
  }

  function appendBlock(tag: string): void {
    output += separator === null ? tag : `\n\n${tag}`;
    separator = '\n\n';
    writtenBlocks.add(tag);
    adjacentBlocks.add(tag);
  }

  function takePendingText(): string {
    const text = isLineInterrupted
      ? getOpenBoldMarker(pendingText) +
        pendingText.replaceAll('*', '').replace(CLOSING_PUNCTUATION_PATTERN, '')
      : pendingText;
    [pendingText, isLineInterrupted] = ['', false];
    return text;
  }

  function resetLine(): void {
    getLineBlocks(line).forEach((tag) => blocksAfterLine.add(tag));
    line = '';
  }

  function endLine(): void {
    const wasInterrupted = isLineInterrupted;
    const text = takePendingText().trimEnd();
    const tags = findTagIds(text).map(formatSourceTag);
    const hasOnlyBlocks = line === '' && (tags.length > 0 || wasInterrupted) && !hasNumber(text);
    if (hasOnlyBlocks) tags.filter((tag) => !adjacentBlocks.has(tag)).forEach(appendBlock);
    else appendToLine(text);

    resetLine();
    blocksAfterLine.forEach(appendBlock);
    blocksAfterLine.clear();
    if (separator !== null) separator = separator === '' ? '\n' : '\n\n';
  }

  function writeToken(token: string): void {
    if (token === '\n') return endLine();
    if (token === '\r' || (isLineInterrupted && adjacentBlocks.has(token))) return;
    const isPending = line === '' ? !LETTER_PATTERN.test(token) : INLINE_MARKUP_PATTERN.test(token);
    if (isPending && pendingText.length < MAX_PENDING_LENGTH) pendingText += token;
    else appendToLine(takePendingText() + token);
  }

  return {
    writeText: (text) => text.match(TOKEN_PATTERN)?.forEach(writeToken),
    writeBlock(tag) {
      // Bold text that spans the block is closed before it and opened again after it.
      output += getOpenBoldMarker(line);
      [pendingText, isLineInterrupted] = [getOpenBoldMarker(line + pendingText), true];
      resetLine();
      appendBlock(tag);
    },
    writeBlockAfterLine: (tag) => void blocksAfterLine.add(tag),
    hasBlock: (tag) => writtenBlocks.has(tag),
    takeOutput() {
      const text = output;
      output = '';
      return text;
    },
  };
}
