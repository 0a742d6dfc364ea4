import { type ErrorCode, getErrorCode } from '@contracts/errors';

import { type CrashReporter, reportUnexpectedError } from '../crash-reports/crash-reporter';

const REFUSAL_CODES = [
  'network_unavailable',
  'unauthenticated',
  'consent_required',
  'subscription_required',
  'insufficient_credits',
  'request_in_progress',
  'rate_limited',
] as const satisfies ErrorCode[];

/** Each code names one sentence under `voice.errors`, which can be shown or spoken. */
export type VoiceErrorCode =
  | (typeof REFUSAL_CODES)[number]
  | 'answer_failed'
  | 'permission_denied'
  | 'language_unsupported'
  | 'recognition_failed'
  | 'no_speech'
  | 'voice_missing'
  | 'playback_failed';

export class VoiceError extends Error {
  readonly code: VoiceErrorCode;

  constructor(code: VoiceErrorCode) {
    super(code);
    this.name = 'VoiceError';
    this.code = code;
  }
}

/** Returns the code that explains `error`. An unexpected error is reported and gets `fallbackCode`. */
export function classifyVoiceError(
  error: unknown,
  fallbackCode: VoiceErrorCode,
  crashReporter: CrashReporter,
): VoiceErrorCode {
  if (error instanceof VoiceError) return error.code;
  reportUnexpectedError(crashReporter, error);
  return REFUSAL_CODES.find((code) => code === getErrorCode(error)) ?? fallbackCode;
}
