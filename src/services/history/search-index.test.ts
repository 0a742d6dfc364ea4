import { findMatchRanges } from '@contracts/text-normalization';

import { createSearchIndex } from './search-index';
import { createExcerpt, getSearchableText, parseSearchTerms } from './search-text';
import { buildQuranSource } from '../../../tests/support/builders';
import { buildChat, buildLongChat } from '../../../tests/support/history-builders';

const verseChat = buildChat({
  texts: ['May I shorten prayers?', 'Yes.\n\n[[quran:4:101]]'],
  lastAnswer: {
    sources: [
      buildQuranSource({
        id: 'quran:4:101',
        surahNumber: 4,
        verses: [{ number: 101, arabic: 'أَن تَقْصُرُوا۟ مِنَ ٱلصَّلَوٰةِ' }],
        translation: { text: 'When you travel through the land', language: 'en' },
      }),
    ],
  },
});

function createIndex(chats) {
  return createSearchIndex(async (id) => chats.find((chat) => chat.id === id).messages);
}

async function searchChats(chats, query: string, index = createIndex(chats)) {
  const conversations = chats.map(({ conversation }) => ({ revision: 1, ...conversation }));
  while (!(await index.indexNextBatch(conversations)));
  return index.search(conversations, parseSearchTerms(query));
}

function buildChatWithAnswer(text: string) {
  return buildChat({ texts: ['Question', text] });
}

it.each([
  ['کریم', 'رمضان كريم'],
  ['اللہ', 'بسم الله'],
  ['iftar', 'İFTAR DUASI'],
  ['namazi', 'YATSI NAMAZI'],
  ['priere', 'La prière du soir'],
  ['صبر', 'الصَّبْرُ جميل'],
  ['می‌خواهم', 'می خواهم بدانم'],
  ['নামাজ', 'নামাজের নিয়ম'],
  ['quran', 'The Qur’an says'],
  ['"stead', 'Sabr is **steadfastness**.'],
  ['gold  zakat ', 'Zakat is due on gold.'],
])('finds %s in "%s"', async (query, text) => {
  expect(await searchChats([buildChatWithAnswer(text)], query)).toHaveLength(1);
});

it.each([
  ['پدر', 'غزوة بدر'],
  ['zakat silver', 'Zakat is due on gold.'],
  ['.*', 'Zakat is due on gold.'],
  ['notice', '[[notice:verse_removed]]'],
])('does not find %s in "%s"', async (query, text) => {
  expect(await searchChats([buildChatWithAnswer(text)], query)).toEqual([]);
});

it.each(['صلاة', 'travel', '4:101', '٤:١٠١'])('finds a quoted verse by %s', async (query) => {
  expect(await searchChats([verseChat], query)).toMatchObject([
    { match: { messageId: verseChat.answer.id } },
  ]);
});

it('highlights the Uthmani spelling of صلاة in the excerpt', () => {
  const terms = parseSearchTerms('صلاة');
  const excerpt = createExcerpt(getSearchableText(verseChat.answer), terms);

  const ranges = findMatchRanges(excerpt, terms);

  expect(ranges.map(({ start, end }) => excerpt.slice(start, end))).toEqual(['ٱلصَّلَوٰةِ']);
});

it('starts an excerpt three words before the match', () => {
  const text = 'First line\none two three four five zakat six seven eight nine';

  expect(createExcerpt(text, ['zakat'])).toBe('…three four five zakat six seven eight nine');
});

it('locates the message that has the most terms', async () => {
  const longChat = buildLongChat(60);

  const [{ match }] = await searchChats([longChat], 'message 25');

  expect(match).toEqual({ messageId: longChat.messages[24].id, pageIndex: 1 });
});

it('ranks a title before one message, and one message before terms in several', async () => {
  const chats = [
    buildChat({ title: 'Several', texts: ['Is zakat due?', 'On gold, yes.'] }),
    buildChat({ title: 'One', texts: ['Is zakat due on gold?', 'Yes.'] }),
    buildChat({ title: 'Zakat on gold' }),
  ];

  const results = await searchChats(chats, 'zakat gold');

  expect(results.map(({ conversation }) => conversation.title)).toEqual([
    'Zakat on gold',
    'One',
    'Several',
  ]);
});

it('searches more conversations than one batch holds', async () => {
  const chats = Array.from({ length: 120 }, () => buildChat());

  expect(await searchChats(chats, 'sabr')).toHaveLength(120);
});

it('forgets the text of an answer that was replaced', async () => {
  const chat = buildChatWithAnswer('Partial');
  const index = createIndex([chat]);
  await searchChats([chat], 'partial', index);

  chat.answer.text = 'Complete';
  chat.conversation.revision = 2;

  expect(await searchChats([chat], 'partial', index)).toEqual([]);
});
