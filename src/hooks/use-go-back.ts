import { router } from 'expo-router';

import type { AccessLevel } from '@/services/auth/access-level';

import { useAccessLevel } from './use-session';

const START_PATHS: Record<AccessLevel, string> = {
  signedOut: '/welcome',
  consentRequired: '/consent',
  limited: '/settings',
  full: '/',
};

/** Returns a function that leaves the screen, also when a deep link opened it without a stack. */
export function useGoBack(): () => void {
  const startPath = START_PATHS[useAccessLevel()];
  return () => (router.canGoBack() ? router.back() : router.replace(startPath));
}
