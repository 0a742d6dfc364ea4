import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

import { Composer } from '@/components/chat/composer/Composer';
import { VoiceError } from '@/services/voice/voice-error';

import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

const getDraft = () => screen.getByLabelText('Your question').props.value;

async function pressControl(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function startDictation({ draft = '', accessError = null } = {}) {
  const { services, backend } = await renderScreen(<Composer hasMessages={false} mayAsk />);
  const { dictation } = services.voice;
  if (accessError) dictation.requestAccess.mockRejectedValueOnce(new VoiceError(accessError));
  fireEvent.changeText(screen.getByLabelText('Your question'), draft);
  await pressControl('Dictate a question');
  return {
    backend,
    dictation,
    dictateText: (text: string) => act(() => dictation.emitTranscript(text)),
  };
}

function moveToBackground() {
  return act(async () => {
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener('background'));
  });
}

it('shows the transcript while listening', async () => {
  const { dictateText } = await startDictation();

  dictateText('What is');

  expect(screen.getByText('What is')).toBeOnTheScreen();
});

it('appends speech from before and after a pause of 3 seconds to the typed words', async () => {
  const { dictation, dictateText } = await startDictation({ draft: 'Can I' });

  dictateText('combine prayers');
  dictation.endUtterance();
  await advanceTime(3_000);
  dictateText('on a trip');
  await pressControl('Done');

  expect(getDraft()).toBe('Can I combine prayers on a trip');
});

it('ends after 20 seconds of silence without sending the draft', async () => {
  const { backend, dictateText } = await startDictation();

  dictateText('What is sabr');
  await advanceTime(20_000);

  expect(getDraft()).toBe('What is sabr');
  expect(backend.streams).toEqual([]);
});

it('leaves the draft unchanged on Cancel', async () => {
  const { dictateText } = await startDictation({ draft: 'Can I' });

  dictateText('combine prayers');
  await pressControl('Cancel');

  expect(getDraft()).toBe('Can I');
});

it('continues the transcript in another language', async () => {
  const { dictation, dictateText } = await startDictation();
  dictateText('What is');

  await pressControl('Spoken language: English');
  await pressControl('العربية', 'radio');
  dictateText('الصبر');

  expect(dictation.recognizeUtterance.mock.lastCall[0].language).toBe('ar');
  expect(screen.getByText('What is الصبر')).toBeOnTheScreen();
});

it('keeps the words that preceded a failure', async () => {
  const { dictation, dictateText } = await startDictation();
  dictateText('What is');

  dictation.failUtterance(new VoiceError('network_unavailable'));
  await advanceTime();
  await pressControl('Done');

  expect(getDraft()).toBe('What is');
});

it('keeps the words when the app moves to the background', async () => {
  const { dictateText } = await startDictation();
  dictateText('What is');

  await moveToBackground();
  await advanceTime();

  expect(getDraft()).toBe('What is');
});

it('links a denied microphone to the system settings', async () => {
  await startDictation({ accessError: 'permission_denied' });

  await pressControl('Open system settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('listens again after an unsupported language is replaced', async () => {
  await startDictation({ accessError: 'language_unsupported' });

  await pressControl('Deutsch', 'radio');

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});
