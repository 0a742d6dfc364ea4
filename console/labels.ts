import { FirebaseError } from 'firebase/app';

import { errors } from '@/i18n/locales/en.json';
import { type ErrorCode, getErrorCode } from '@contracts/errors';
import type { Queue } from '@contracts/moderation';
import type { ReviewStatus } from '@contracts/submissions';

export const QUEUE_LABELS: Record<Queue, string> = { reports: 'Reports', feedback: 'Feedback' };
export const STATUS_LABELS: Record<ReviewStatus, string> = { open: 'Open', resolved: 'Resolved' };

const API_ERROR_MESSAGES: Record<ErrorCode, string> = {
  ...errors,
  not_found: 'This no longer exists. Its author may have deleted their account.',
  request_finished: 'Another moderator resolved this first. Reopen it to send your note instead.',
};

const WRONG_CREDENTIALS_MESSAGE = 'The email address or the password is wrong.';

const AUTH_ERROR_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-disabled': 'This account has been disabled.',
  'auth/operation-not-allowed': 'Email and password sign-in is not enabled for this project.',
  'auth/too-many-requests': errors.rate_limited,
  'auth/network-request-failed': errors.network_unavailable,
};

export function formatError(error: unknown): string {
  if (!(error instanceof FirebaseError)) return API_ERROR_MESSAGES[getErrorCode(error)];
  return AUTH_ERROR_MESSAGES[error.code] ?? `${errors.internal} (${error.code})`;
}

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

export function formatLanguage(language: string): string {
  return LANGUAGE_NAMES.of(language) ?? language;
}
