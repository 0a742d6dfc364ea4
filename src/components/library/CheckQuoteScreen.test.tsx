import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@contracts/errors';

import { CheckQuoteScreen } from './CheckQuoteScreen';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

const QUOTE = 'Seek knowledge';
const NOT_FOUND = {
  text: QUOTE,
  status: 'not_found',
  isTranslation: true,
  difference: null,
  sources: [],
  language: 'en',
};

async function submitQuote(text: string, handleCheck = () => ({ results: [NOT_FOUND] })) {
  await renderScreen(<CheckQuoteScreen />, { handlers: { '/sources/check-quote': handleCheck } });
  fireEvent.changeText(screen.getByLabelText('Verse or hadith'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Check' }));
  await advanceTime();
}

it.each([
  ['Enter at least two words.', 'sabr'],
  ['Shorten the text to 2,000 characters.', 'sabr '.repeat(500)],
])('shows "%s" beside the field', async (message, text) => {
  await submitQuote(text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('reports an unmatched text as not in our library', async () => {
  await submitQuote(QUOTE);

  expect(screen.getByRole('heading', { name: 'Not in our library' })).toBeOnTheScreen();
});

it('returns from the result to the submitted text', async () => {
  await submitQuote(QUOTE);

  fireEvent.press(screen.getByRole('button', { name: 'Edit text' }));
  await advanceTime();

  expect(screen.getByDisplayValue(QUOTE)).toBeOnTheScreen();
});

it('keeps the text and names the cause when the check is refused', async () => {
  await submitQuote(QUOTE, () => Promise.reject(new AppError('rate_limited')));

  expect(screen.getByRole('alert')).toHaveTextContent(/Too many requests/);
  expect(screen.getByDisplayValue(QUOTE)).toBeOnTheScreen();
});
