import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CrisisHelpCard } from './CrisisHelpCard';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

async function renderCard({ isKeyboardVisible = false } = {}) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selectValue) => selectValue({ isVisible: isKeyboardVisible, height: 0 }));
  return renderScreen(<CrisisHelpCard />);
}

it('stays after the question is sent', async () => {
  const { runtime } = await renderCard();

  act(() => void runtime.chat.sendQuestion('I want to die'));
  await advanceTime();

  expect(screen.getByText('You are not alone')).toBeOnTheScreen();
});

it('is a single button while the keyboard is open', async () => {
  const { runtime } = await renderCard({ isKeyboardVisible: true });

  act(() => runtime.chat.setDraft('I want to die'));

  expect(screen.getByRole('button')).toHaveAccessibleName('Get help now');
});

it('opens the help screen', async () => {
  const { runtime, getUrl } = await renderCard();
  act(() => runtime.chat.setDraft('My husband hits me'));

  fireEvent.press(screen.getByRole('button', { name: /Talk to someone/ }));
  await advanceTime();

  expect(getUrl()).toBe('/help');
});

it('neither stores nor sends anything about a match', async () => {
  const { runtime, backend } = await renderCard();
  const readTraces = async () => [
    backend.requests.length,
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  ];
  const earlierTraces = await readTraces();

  act(() => runtime.chat.setDraft('I want to die'));
  await advanceTime(5_000);

  expect(await readTraces()).toEqual(earlierTraces);
});
