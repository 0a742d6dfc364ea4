import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AppError } from '@contracts/errors';

import { ChatScreen } from './ChatScreen';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

function typeQuestion(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your question'), text);
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function renderWithQuestion(options?: Parameters<typeof renderScreen>[1]) {
  const context = await renderScreen(<ChatScreen />, options);
  typeQuestion('What is sabr?');
  await pressButton('Send');
  return { ...context, stream: context.backend.streams[0] };
}

async function renderWithAnswer() {
  const context = await renderWithQuestion();
  context.stream.sendText('Sabr is steadfastness.');
  context.stream.sendEvent({ type: 'followUps', followUps: ['What is tawakkul?'] });
  context.stream.finish();
  await advanceTime();
  return context;
}

const NO_CREDITS = {
  handlers: { '/streamAnswer': () => Promise.reject(new AppError('insufficient_credits')) },
};

it('sends a starter question', async () => {
  const { backend } = await renderScreen(<ChatScreen />);

  await pressButton(/How do I perform wudu/);

  expect(backend.streams[0].request.text).toBe('How do I perform wudu?');
});

it('shows "Asking…" before the first text', async () => {
  await renderWithQuestion();

  expect(screen.getByText('Asking…')).toBeOnTheScreen();
});

it('shows text while it streams', async () => {
  const { stream } = await renderWithQuestion();

  stream.sendText('Sabr is');
  await advanceTime();

  expect(screen.getByText(/Sabr is/)).toBeOnTheScreen();
});

it('lowers the balance by the charge', async () => {
  await renderWithAnswer();

  expect(screen.getByRole('button', { name: '1,988 credits' })).toBeOnTheScreen();
});

it('shows the charge below the answer', async () => {
  await renderWithAnswer();

  expect(screen.getByText('12 credits')).toBeOnTheScreen();
});

it('sends a follow-up chip', async () => {
  const { backend } = await renderWithAnswer();

  await pressButton(/What is tawakkul/);

  expect(backend.streams[1].request.text).toBe('What is tawakkul?');
});

it('shares an answer with the AI label', async () => {
  const { services } = await renderWithAnswer();

  await pressButton('Share');

  expect(services.shareText).toHaveBeenCalledWith(
    'Sabr is steadfastness.\n\nAI-generated answer — may contain errors',
  );
});

it('opens the answer menu on a long press', async () => {
  await renderWithAnswer();

  fireEvent(screen.getByText('Sabr is steadfastness.'), 'longPress');
  await advanceTime(500);

  expect(screen.getByRole('heading', { name: 'This answer' })).toBeOnTheScreen();
});

it('offers Retry after Stop', async () => {
  await renderWithQuestion();

  await pressButton('Stop');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens the paywall when the server refuses for lack of credits', async () => {
  const { getUrl } = await renderWithQuestion(NO_CREDITS);

  expect(getUrl()).toBe('/subscription?reason=credits');
});

it('names the limit for a question over 8,000 characters', async () => {
  await renderScreen(<ChatScreen />);

  typeQuestion('a'.repeat(8_001));

  expect(screen.getByText(/8,000 characters/)).toBeOnTheScreen();
});

it('disables Send while offline', async () => {
  const { setIsOnline } = await renderScreen(<ChatScreen />);
  typeQuestion('What is sabr?');

  act(() => setIsOnline(false));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('announces only the start and the finish of a 300-chunk answer', async () => {
  const { stream } = await renderWithQuestion();

  for (let chunkIndex = 0; chunkIndex < 300; chunkIndex += 1) {
    stream.sendText('word ');
    await advanceTime(2);
  }
  stream.finish();
  await advanceTime();

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Asking…'],
    ['Answer finished'],
  ]);
});
