import { useTranslation } from 'react-i18next';

import type { Message } from '@contracts/messages';
import { createSpeechSegments } from '@contracts/speech-text';

import type { AnswerAction } from '../chat/answer-action';
import { useRuntime } from '../use-runtime';
import { useIsPlaying, usePlaySpeech } from './use-speech-playback';

export function useReadAloudAction(answer: Message): AnswerAction {
  const { t } = useTranslation();
  const { stopSpeech } = useRuntime().voice.player;
  const playSpeech = usePlaySpeech();
  const isPlaying = useIsPlaying(answer.id);

  function readAnswer(): void {
    playSpeech({
      id: answer.id,
      language: answer.language,
      segments: createSpeechSegments(answer),
    });
  }

  return {
    id: 'readAloud',
    icon: isPlaying ? 'stop-circle' : 'volume-high',
    label: t(isPlaying ? 'voice.stopReading' : 'voice.readAloud'),
    isActive: isPlaying,
    perform: isPlaying ? stopSpeech : readAnswer,
  };
}
