import { deviceStore } from '@/storage/key-value-store';

import { createMockRemoteHistory } from './mocks/remote-history';
import { launchTestRuntime, type TestRuntimeOptions } from './test-runtime';
import type { TestChat } from '../support/history-builders';

type MockRemoteHistory = ReturnType<typeof createMockRemoteHistory>;

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export function runPendingWork(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function writeChats(remote: MockRemoteHistory, chats: TestChat[]) {
  remote.writeDocuments(
    'conversations',
    chats.map(({ conversation }) => conversation),
  );
  remote.writeDocuments(
    'messages',
    chats.flatMap(({ messages }) => messages),
  );
  return remote;
}

export function writeTombstone(remote: MockRemoteHistory, { conversation }: TestChat) {
  remote.writeDocuments('conversations', [
    { ...conversation, title: '', preview: '', deletedAt: new Date().toISOString() },
  ]);
}

/** Returns every stored key and value as one string. */
export async function dumpStorage() {
  return JSON.stringify(await deviceStore.multiGet(await deviceStore.getAllKeys()));
}

/** Launches on fake timers, with `chats` on the server, and waits for the first sync. */
export async function launchWithChats(chats: TestChat[] = [], options: TestRuntimeOptions = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const remote = writeChats(createMockRemoteHistory(), chats);

  async function launchApp(launchOptions?: TestRuntimeOptions) {
    const context = await launchTestRuntime({
      ...launchOptions,
      services: { remoteHistory: remote },
    });
    await runPendingWork();
    const { chat, history } = context.runtime;

    /** Sends `text` as the draft. `refusal` resolves to the error with which sending rejects, if any. */
    async function sendDraft(text = 'What is sabr?') {
      chat.setDraft(text);
      const refusal = chat.sendDraft([]).catch((error) => error);
      await runPendingWork();
      return { ...context.backend.streams.at(-1), refusal };
    }

    return {
      ...context,
      chat,
      history,
      remote,
      sendDraft,
      getChat: chat.store.getState,
      getLastMessage: () => chat.store.getState().messages.at(-1),
    };
  }

  return { ...(await launchApp(options)), relaunchApp: launchApp };
}
