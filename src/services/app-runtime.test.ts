import { AppState } from 'react-native';

import { AppError } from '@contracts/errors';

import { buildChat } from '../../tests/support/history-builders';
import {
  dumpStorage,
  launchWithChats,
  runPendingWork,
  writeTombstone,
} from '../../tests/unit/history-runtime';

describe('sign-out', () => {
  it('erases the school of law from the device', async () => {
    const { runtime } = await launchWithChats([], { settings: { school: 'jafari' } });

    await runtime.session.signOut();
    await runPendingWork();

    expect(await dumpStorage()).not.toContain('jafari');
  });

  it('keeps the display settings', async () => {
    const { runtime } = await launchWithChats([], { settings: { textSize: 'XL' } });

    await runtime.session.signOut();

    expect(runtime.settings.store.getState().textSize).toBe('XL');
  });

  it("stops a temporary chat's answer", async () => {
    const { runtime, chat, backend, sendDraft } = await launchWithChats();
    chat.toggleTemporaryChat();
    await sendDraft();

    await runtime.session.signOut();

    expect(backend.requests.map(({ path }) => path)).toContain('/chat/stop');
  });

  it('keeps a question that waits for the lease from being sent again', async () => {
    const { runtime, backend, sendDraft } = await launchWithChats();
    const handleQuestion = jest.fn().mockRejectedValue(new AppError('request_in_progress'));
    backend.setHandler('/streamAnswer', handleQuestion);
    await sendDraft();

    await runtime.session.signOut();
    await runPendingWork(1_000);

    expect(handleQuestion).toHaveBeenCalledTimes(1);
  });
});

it('stores dictated text on entering the background, where timers do not run', async () => {
  const { runtime, services } = await launchWithChats();
  await runtime.voice.dictation.startDictation();
  await runPendingWork();
  services.voice.dictation.emitTranscript('Who can receive zakat?');
  services.voice.audioSession.playCue.mockReturnValue(new Promise(() => {}));

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  await runPendingWork();

  expect(await dumpStorage()).toContain('Who can receive zakat?');
});

it("deletes the device's export file when a chat is deleted", async () => {
  const deletedChat = buildChat();
  const { history, remote, services } = await launchWithChats([deletedChat]);
  jest.mocked(services.fileSharing.deleteFiles).mockClear();

  writeTombstone(remote, deletedChat);
  await history.synchronize();

  expect(services.fileSharing.deleteFiles).toHaveBeenCalled();
});

it('applies the stored theme to the system controls at launch', async () => {
  const { services } = await launchWithChats([], { settings: { theme: 'dark' } });

  expect(services.applyTheme).toHaveBeenCalledWith('dark');
});
