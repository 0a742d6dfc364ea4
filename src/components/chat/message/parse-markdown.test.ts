import fc from 'fast-check';

import {
  appendPlainText,
  type Paragraph,
  parseMarkdown,
  splitBlocks,
  splitPlainSuffix,
} from './parse-markdown';

function getText({ runs }: Paragraph) {
  return runs.map(({ text }) => text).join('');
}

/** Lists each visible character with its formatting, so that differently divided runs compare equal. */
function describeCharacters(paragraphs: Paragraph[]) {
  return paragraphs.flatMap(({ runs, ...paragraphFormat }, paragraphIndex) =>
    runs.flatMap(({ text, ...runFormat }) =>
      [...text.replace(/\s/g, '')].map((character) => ({
        character,
        paragraphIndex,
        ...paragraphFormat,
        ...runFormat,
      })),
    ),
  );
}

it('splits blocks at blank lines and top-level list items', () => {
  expect(splitBlocks('Intro\n\n1. First\n   - nested\n2. Second')).toEqual([
    'Intro',
    '1. First\n   - nested',
    '2. Second',
  ]);
});

it('keeps the number of a list item that is parsed alone', () => {
  expect(parseMarkdown('3. Third')).toMatchObject([{ listMarker: 3, listDepth: 1 }]);
});

it('indents a nested list item', () => {
  expect(parseMarkdown('- outer\n  - inner').map(({ listDepth }) => listDepth)).toEqual([1, 2]);
});

it('marks bold text', () => {
  expect(parseMarkdown('**Sabr** is')[0].runs).toEqual([
    { text: 'Sabr', isBold: true },
    { text: ' is' },
  ]);
});

it.each(['[label](https://host.invalid)', '![label](https://host.invalid/a.png)'])(
  'reduces %s to its label',
  (markdown) => {
    expect(parseMarkdown(markdown)[0].runs).toEqual([{ text: 'label' }]);
  },
);

it('keeps a citation tag that is followed by a parenthesis', () => {
  expect(parseMarkdown('[[quran:2:153]](patience)').map(getText)).toEqual([
    '[[quran:2:153]](patience)',
  ]);
});

it('turns a table row into labelled lines', () => {
  expect(parseMarkdown('| School | View |\n|-|-|\n| Hanafi | No |').map(getText)).toEqual([
    'School: Hanafi\nView: No',
  ]);
});

it('renders a block the same whether or not its plain suffix is lexed', () => {
  const prefix = fc.constantFrom('', '## ', '- ', '12. ', '> ', '> - ');
  const word = fc.constantFrom(
    'sabr',
    'is',
    'صبر',
    '**bold text**',
    '*soft*',
    '**open',
    '`code`',
    '[[quran:2:153]]',
    '(note)',
    '2.5%',
    'end.',
    '\nnext',
    '\n  - item',
  );

  fc.assert(
    fc.property(prefix, fc.array(word, { minLength: 1 }), (blockPrefix, words) => {
      const block = blockPrefix + words.join(' ');
      const { markup, plainSuffix } = splitPlainSuffix(block);

      expect(describeCharacters(appendPlainText(parseMarkdown(markup), plainSuffix))).toEqual(
        describeCharacters(parseMarkdown(block)),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
