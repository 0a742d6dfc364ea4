import type { SpeechSegment } from '@contracts/speech-text';

import type { DeviceVoice, Utterance } from './voice-services';

/**
 * Android drops an utterance over 4,000 characters without an error. A chunk has about 500 at most:
 * whole sentences if possible, otherwise whole words.
 */
const CHUNK_PATTERN = /.{1,500}(?:$|[.!?؟۔।]\s|。)|.{1,500}\s|.{1,500}/gsu;

export function findVoices(voices: DeviceVoice[], language: string): DeviceVoice[] {
  const matchingVoices = voices.filter((voice) => voice.language === language);
  // iOS has no Bosnian voice; a Croatian one reads Bosnian correctly.
  return matchingVoices.length === 0 && language === 'bs'
    ? findVoices(voices, 'hr')
    : matchingVoices;
}

/** Skips a segment without a voice, which Android would read with the voice of another language. */
export function createUtterances(
  segments: SpeechSegment[],
  voices: DeviceVoice[],
  preferredVoiceId: string | null,
): Utterance[] {
  return segments.flatMap((segment) => {
    const candidates = findVoices(voices, segment.language);
    const language = candidates[0]?.language;
    if (!language) return [];
    const voiceId = candidates.find(({ id }) => id === preferredVoiceId)?.id;
    const chunks = segment.text.match(CHUNK_PATTERN) ?? [];
    return chunks.map((chunk) => ({ text: chunk.trim(), language, voiceId }));
  });
}
