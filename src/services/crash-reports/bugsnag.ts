import type { CrashReporter } from './crash-reporter';

// SEAM
export function startBugsnag(_apiKey: string): CrashReporter {
  return { reportError: () => {} };
}
