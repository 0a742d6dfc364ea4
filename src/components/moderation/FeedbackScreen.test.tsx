import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { FeedbackScreen } from './FeedbackScreen';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

async function sendFeedback(text: string) {
  await renderScreen(<FeedbackScreen />);
  fireEvent.changeText(screen.getByLabelText('Your feedback'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send feedback' }));
  await advanceTime();
}

it('rejects blank text', async () => {
  await sendFeedback(' \n');

  expect(screen.getByText('Write a few words first.')).toBeOnTheScreen();
});

it('rejects 2,001 characters', async () => {
  await sendFeedback('a'.repeat(2_001));

  expect(screen.getByText('Please shorten this to 2,000 characters.')).toBeOnTheScreen();
});

it('shows a connection failure beside the kept text', async () => {
  await sendFeedback('Please add prayer times');

  expect(screen.getByText(/needs an internet connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Please add prayer times')).toBeOnTheScreen();
});

it('disables sending while offline', async () => {
  await renderScreen(<FeedbackScreen />, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Send feedback' })).toBeDisabled();
});

it.each([
  ['Keep writing', '/'],
  ['Discard', '/settings'],
])('asks before leaving with text, and after "%s" is at %s', async (buttonLabel, expectedUrl) => {
  const { getUrl } = await renderScreen(<FeedbackScreen />);
  fireEvent.changeText(screen.getByLabelText('Your feedback'), 'Please add prayer times');

  act(() => router.replace('/settings'));
  fireEvent.press(screen.getByLabelText(buttonLabel));
  await advanceTime();

  expect(getUrl()).toBe(expectedUrl);
});
