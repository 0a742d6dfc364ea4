import Bugsnag, { type Event } from '@bugsnag/expo';

import type { CrashReporter } from './crash-reporter';

/**
 * An error's message may quote a question or an answer, and so may what Bugsnag derives from it:
 * metadata, and stack frames parsed from the lines of a multi-line message.
 */
function removePersonalData(event: Event): void {
  for (const error of event.errors) {
    const message = error.errorMessage;
    error.stacktrace = error.stacktrace.filter(({ file }) => file && !message.includes(file));
    error.errorMessage = '';
  }
  // Both IDs identify the installation.
  event.device.id = undefined;
  event.setUser();
}

export function startBugsnag(apiKey: string): CrashReporter {
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    // Matches every key of the metadata, which holds a thrown value that is not an `Error`.
    redactedKeys: [/^/],
    onError: removePersonalData,
  });
  return {
    reportError: (error) => Bugsnag.notify(error instanceof Error ? error : new TypeError()),
  };
}
