import { i18n } from '@/i18n';
import type { SpeechSegment } from '@contracts/speech-text';

import { getDictationLanguage } from './dictation-language';
import { findVoices } from './utterances';
import type { VoiceErrorCode } from './voice-error';
import type { CoreRuntime } from '../core-runtime';

export type PromptKey = 'common.disclaimer' | 'help.spoken' | `voice.errors.${VoiceErrorCode}`;

/** Returns the prompt in the UI language, or else in the dictation language, if it has a voice; otherwise in English. */
export async function translatePrompt(
  { services, settings }: CoreRuntime,
  key: PromptKey,
): Promise<SpeechSegment> {
  const voices = await services.voice.speech.listVoices();
  const candidates = [settings.getUiLanguage(), getDictationLanguage(settings)];
  const language = candidates.find((candidate) => findVoices(voices, candidate).length > 0) ?? 'en';
  return { text: i18n.t(key, { lng: language }), language };
}
