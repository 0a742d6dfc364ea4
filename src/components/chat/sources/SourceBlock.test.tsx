import { fireEvent, screen } from '@testing-library/react-native';

import { SourceBlock } from './SourceBlock';
import { SourceSheet } from './SourceSheet';
import { buildQuranSource } from '../../../../tests/support/builders';
import { advanceTime, renderScreen } from '../../../../tests/unit/render-screen';

const VERSE = buildQuranSource();
const HADITH = {
  kind: 'hadith',
  id: 'hadith:1',
  arabic: 'لا تغضب',
  translation: { text: 'Do not become angry.', language: 'en' },
  grade: 'Sahih',
  reference: 'Bukhari',
  attribution: 'Test edition',
};
const FIQH = {
  kind: 'fiqh',
  id: 'fiqh:test',
  language: 'en',
  question: 'Test question',
  positions: [
    { text: 'First view', schools: ['hanafi'] },
    { text: 'Second view', schools: ['maliki', 'hanbali'] },
  ],
  attribution: 'Test edition',
};
const FILE = { kind: 'file', id: 'file:1:3', fileName: 'notes.pdf', pageNumber: 3 };
const EMPTY_CONTEXT = {
  footnotes: null,
  commentary: null,
  schoolReferences: [],
  verseContext: null,
};

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1_000);
}

/** Without `context`, the request for it fails. */
async function renderOpenSheet(source, title: string | RegExp, context?: object) {
  const handlers = context && { '/sources/context': () => ({ ...EMPTY_CONTEXT, ...context }) };
  const rendered = await renderScreen(
    <>
      <SourceBlock source={source} language="en" />
      <SourceSheet />
    </>,
    { handlers },
  );
  await pressButton(title);
  await advanceTime();
  return rendered;
}

describe('a block', () => {
  it('labels a translation in another language, in the language of the answer', async () => {
    await renderScreen(<SourceBlock source={HADITH} language="de" />);

    expect(screen.getByText('Auf Englisch angezeigt')).toBeOnTheScreen();
  });

  it('takes the direction of the answer', async () => {
    await renderScreen(<SourceBlock source={VERSE} language="ur" />);

    expect(screen.getByTestId('source-block-quran')).toHaveStyle({ direction: 'rtl' });
  });

  it('shows the grade of a hadith', async () => {
    await renderScreen(<SourceBlock source={HADITH} language="en" />);

    expect(screen.getByText('Sahih')).toBeOnTheScreen();
  });

  it('says when it shows only the start of a long hadith', async () => {
    await renderScreen(
      <SourceBlock source={{ ...HADITH, arabic: 'لا تغضب '.repeat(100) }} language="en" />,
    );

    expect(screen.getByText('Read in full')).toBeOnTheScreen();
  });

  it('puts the view of the selected school first', async () => {
    await renderScreen(<SourceBlock source={FIQH} language="en" />, {
      settings: { school: 'hanbali' },
    });

    expect(screen.getAllByTestId('school-position')[0]).toHaveTextContent(/Second view/);
  });
});

describe('the sheet', () => {
  it('shows the footnotes and the tafsir of a verse', async () => {
    await renderOpenSheet(VERSE, 'Al-Ikhlas 112:1', {
      footnotes: { text: 'Test footnote', language: 'en' },
      commentary: { text: 'Test tafsir', language: 'en', attribution: 'Test edition' },
    });

    expect(screen.getByText('Test footnote')).toBeOnTheScreen();
    expect(screen.getByText('Test tafsir')).toBeOnTheScreen();
  });

  it('says that no scholar has reviewed the positions', async () => {
    await renderOpenSheet(FIQH, 'Test question', {});

    expect(screen.getByText(/not reviewed by a scholar/)).toBeOnTheScreen();
  });

  it('offers a retry when the context cannot be loaded', async () => {
    await renderOpenSheet(VERSE, 'Al-Ikhlas 112:1');

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('does not present a file as a library source', async () => {
    await renderOpenSheet(FILE, /notes\.pdf · p\. 3/);

    expect(screen.getByText(/not part of our library/)).toBeOnTheScreen();
  });

  it('adds its question to the draft without losing typed text', async () => {
    const { runtime } = await renderOpenSheet(VERSE, 'Al-Ikhlas 112:1', {});
    runtime.chat.setDraft('Typed text');

    await pressButton('Ask about this verse');

    expect(runtime.chat.store.getState().draft).toBe(
      'Typed text\nCan you explain this to me? Al-Ikhlas 112:1',
    );
  });
});
