import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { AnswerFooter } from '@/components/chat/message/AnswerFooter';
import { useReadAloudAction } from '@/hooks/voice/use-read-aloud-action';

import { CarModeScreen } from './CarModeScreen';
import { VoiceSettingsScreen } from './VoiceSettingsScreen';
import { buildAnswer } from '../../../tests/support/builders';
import { advanceTime, renderScreen } from '../../../tests/unit/render-screen';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function ReadAloudFooter({ answer }) {
  return <AnswerFooter answer={answer} actions={[useReadAloudAction(answer)]} />;
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

describe('read-aloud', () => {
  it('stops with the button that started it', async () => {
    const { services } = await renderScreen(<ReadAloudFooter answer={buildAnswer()} />);
    services.voice.speech.speakUntilStopped();

    await pressControl('Read aloud');
    await pressControl('Stop reading');

    expect(screen.getByRole('button', { name: 'Read aloud' })).toBeOnTheScreen();
  });

  it('explains a missing voice', async () => {
    await renderScreen(<ReadAloudFooter answer={buildAnswer({ language: 'ur' })} />);

    await pressControl('Read aloud');

    expect(screen.getByText(/no voice for this language/)).toBeOnTheScreen();
  });
});

describe('voice picker', () => {
  it('plays a sample with the selected voice', async () => {
    const { services } = await renderScreen(<VoiceSettingsScreen />);
    await advanceTime();

    await pressControl(/Ava/, 'radio');

    expect(services.voice.speech.getUtterances()).toMatchObject([{ voiceId: 'en-voice' }]);
  });
});

describe('Car mode', () => {
  it('keeps the screen awake', async () => {
    await renderScreen(<CarModeScreen />);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('sends the question at a second tap', async () => {
    const { services, backend } = await renderScreen(<CarModeScreen />);
    await pressControl(/Tap to ask/);
    services.voice.dictation.emitTranscript('What is sabr?');

    await pressControl(/Listening/);

    expect(backend.streams[0].request.text).toBe('What is sabr?');
  });
});
