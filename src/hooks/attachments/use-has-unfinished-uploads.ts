import { useStore } from 'zustand';

import { useRuntime } from '../use-runtime';

/** Returns true while a file in the composer is in progress or has failed. */
export function useHasUnfinishedUploads(): boolean {
  return useStore(useRuntime().attachments.store, ({ drafts }) =>
    drafts.some(({ upload }) => upload.status !== 'ready'),
  );
}
