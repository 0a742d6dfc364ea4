import { useStore } from 'zustand';

import { type AccessLevel, getAccessLevel } from '@/services/auth/access-level';
import type { Account } from '@contracts/account';
import { hasAllConsents } from '@contracts/consents';

import { useRuntime } from './use-runtime';

/** Returns null while signed out, including the render in which a screen is being removed. */
export function useAccount(): Account | null {
  return useStore(useRuntime().session.store, ({ session }) => session?.account ?? null);
}

export function useHasAllConsents(): boolean {
  return hasAllConsents(useAccount()?.consents ?? []);
}

export function useAccessLevel(): AccessLevel {
  return useStore(useRuntime().session.store, ({ session }) => getAccessLevel(session));
}
