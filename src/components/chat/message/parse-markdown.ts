import { MarkedLexer, type Token, type Tokens } from 'react-native-marked';

export interface TextRun {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
}

/** Markdown is flattened to paragraphs, so that each takes its own direction, font and screen reader focus. */
export interface Paragraph {
  runs: TextRun[];
  headingDepth?: number;
  isQuote?: boolean;
  listDepth?: number;
  /** Set on the first paragraph of a list item. */
  listMarker?: number | 'bullet';
}

const BLOCK_BOUNDARY_PATTERN = /\n\s*\n(?=\S)|\n(?=(?:[-*+]|\d+[.)]) )/g;
/** Everything up to the last markup character, and the two words that decide its meaning. */
const MARKUP_PREFIX_PATTERN = /^(?:[^]*[*_~`[\]()<>\\|#\n])?\s*\S*\s*\S*/;

/**
 * Splits at blank lines and top-level list items, into parts of at least `minLength` characters.
 * Appending text changes the last part only.
 */
export function splitBlocks(markdown: string, minLength = 0): string[] {
  const pattern = new RegExp(BLOCK_BOUNDARY_PATTERN);
  const parts: string[] = [];
  for (let startIndex = 0; ; startIndex = pattern.lastIndex) {
    pattern.lastIndex = startIndex + minLength;
    const boundary = pattern.exec(markdown);
    parts.push(markdown.slice(startIndex, boundary?.index));
    if (!boundary) return parts;
  }
}

/** Separates the plain words at the end of `block`, which can grow without being lexed. */
export function splitPlainSuffix(block: string): { markup: string; plainSuffix: string } {
  const markup = block.match(MARKUP_PREFIX_PATTERN)?.[0] ?? block;
  return { markup, plainSuffix: block.slice(markup.length) };
}

/** Links and images are reduced to their text: model output must not open or load anything. */
function parseRuns(tokens: Token[] = [], format: Omit<TextRun, 'text'> = {}): TextRun[] {
  return tokens.flatMap((token): TextRun[] => {
    switch (token.type) {
      case 'strong':
        return parseRuns(token.tokens, { ...format, isBold: true });
      case 'em':
        return parseRuns(token.tokens, { ...format, isItalic: true });
      case 'link':
        // A citation tag that is followed by a parenthesis has the syntax of a link.
        return token.raw.startsWith('[[')
          ? [{ ...format, text: token.raw }]
          : parseRuns(token.tokens, format);
      case 'br':
        return [{ text: '\n' }];
      case 'codespan':
      case 'escape':
      case 'image':
        return [{ ...format, text: token.text }];
      default:
        return [{ ...format, text: token.raw }];
    }
  });
}

function parseList({ items, ordered, start }: Tokens.List): Paragraph[] {
  return items.flatMap((item, itemIndex) =>
    parseTokens(item.tokens).map((paragraph, paragraphIndex): Paragraph => {
      const listMarker = ordered ? Number(start) + itemIndex : 'bullet';
      return {
        ...paragraph,
        listDepth: (paragraph.listDepth ?? 0) + 1,
        ...(paragraphIndex === 0 && { listMarker }),
      };
    }),
  );
}

/** A table is too wide for a phone, so each row becomes a list item with one labelled line per cell. */
function parseTable({ header, rows }: Tokens.Table): Paragraph[] {
  return rows.map((cells) => ({
    listDepth: 1,
    listMarker: 'bullet',
    runs: cells.flatMap((cell, columnIndex) => [
      { text: columnIndex > 0 ? '\n' : '' },
      ...parseRuns(header[columnIndex]?.tokens, { isBold: true }),
      { text: ': ' },
      ...parseRuns(cell.tokens),
    ]),
  }));
}

function parseTokens(tokens: Token[] = []): Paragraph[] {
  return tokens.flatMap((token): Paragraph[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
        return [];
      case 'paragraph':
      case 'text':
        return [{ runs: parseRuns(token.tokens) }];
      case 'heading':
        return [{ runs: parseRuns(token.tokens), headingDepth: token.depth }];
      case 'blockquote':
        return parseTokens(token.tokens).map((paragraph) => ({ ...paragraph, isQuote: true }));
      case 'list':
        return parseList(token as Tokens.List);
      case 'table':
        return parseTable(token as Tokens.Table);
      default:
        return [{ runs: [{ text: token.type === 'code' ? token.text : token.raw }] }];
    }
  });
}

export function parseMarkdown(markdown: string): Paragraph[] {
  return parseTokens(MarkedLexer(markdown));
}

export function appendPlainText(paragraphs: Paragraph[], text: string): Paragraph[] {
  if (text.trim() === '') return paragraphs;
  const lastParagraph = paragraphs.at(-1) ?? { runs: [] };
  return [
    ...paragraphs.slice(0, -1),
    { ...lastParagraph, runs: [...lastParagraph.runs, { text }] },
  ];
}
