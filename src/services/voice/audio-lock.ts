import type { AudioSession } from './voice-services';

/** Lets one task at a time use the microphone or the synthesizer. */
export interface AudioLock {
  /** Aborts the current task, waits for its end, then runs `task` within an active audio session. */
  runExclusively: <Result>(task: (signal: AbortSignal) => Promise<Result>) => Promise<Result>;
  abortCurrentTask: () => void;
}

export function createAudioLock(session: AudioSession): AudioLock {
  let controller: AbortController | undefined;
  let previousTask: Promise<unknown> = Promise.resolve();

  return {
    runExclusively(task) {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      const result = previousTask
        .then(session.activate)
        .then(() => task(signal))
        .finally(session.deactivate);
      previousTask = Promise.allSettled([result]);
      return result;
    },
    abortCurrentTask: () => controller?.abort(),
  };
}
