import { AppError } from '@contracts/errors';

import { buildChat, buildLongChat, buildProject } from '../../../tests/support/history-builders';
import {
  dumpStorage,
  launchWithChats,
  runPendingWork,
  writeTombstone,
} from '../../../tests/unit/history-runtime';

const sabrChat = buildChat();
const longChat = buildLongChat(200);

async function launchInChat({ id }) {
  const app = await launchWithChats([sabrChat, longChat]);
  await app.chat.openConversation(id);
  return app;
}

/** Sends `text`, and returns a function with which the server refuses it later. */
async function sendWithDelayedRefusal({ backend, sendDraft }, text: string) {
  let rejectRequest;
  backend.setHandler(
    '/streamAnswer',
    () => new Promise((_resolve, reject) => (rejectRequest = reject)),
  );
  const { refusal } = await sendDraft(text);
  return (code = 'insufficient_credits') => {
    rejectRequest(new AppError(code));
    return refusal;
  };
}

describe('a conversation of 200 messages', () => {
  it('opens with only its newest messages', async () => {
    const { getChat } = await launchInChat(longChat);

    expect(getChat().messages).toEqual(longChat.messages.slice(-40));
  });

  it('pages backwards', async () => {
    const { chat, getChat } = await launchInChat(longChat);

    await chat.loadEarlierMessages();

    expect(getChat().messages).toEqual(longChat.messages.slice(-60));
  });

  it('includes an old message at which it is opened', async () => {
    const { chat, getChat } = await launchInChat(longChat);

    await chat.openConversation(longChat.id, longChat.messages[7].id);

    expect(getChat().messages).toContainEqual(longChat.messages[7]);
  });
});

describe('switching chats', () => {
  it('shows only the chat that was opened last', async () => {
    const { chat, getChat } = await launchWithChats([sabrChat, longChat]);

    await Promise.all([chat.openConversation(longChat.id), chat.openConversation(sabrChat.id)]);

    expect(getChat().messages).toEqual(sabrChat.messages);
  });

  it('keeps the draft of each conversation', async () => {
    const { chat, getChat } = await launchInChat(sabrChat);
    chat.setDraft('And tawakkul?');
    await chat.openConversation(longChat.id);
    chat.setDraft('Another draft');

    await chat.openConversation(sabrChat.id);

    expect(getChat().draft).toBe('And tawakkul?');
  });

  it('keeps the draft of a new chat', async () => {
    const { chat, getChat } = await launchWithChats([sabrChat]);
    chat.setDraft('What is zakat?');
    await chat.openConversation(sabrChat.id);

    chat.startNewChat();

    expect(getChat().draft).toBe('What is zakat?');
  });

  it('saves an answer that finishes while another chat is open', async () => {
    const { chat, sendDraft, getLastMessage } = await launchInChat(sabrChat);
    const stream = await sendDraft();
    await chat.openConversation(longChat.id);
    stream.sendText('Finished in the background.');
    stream.finish();
    await runPendingWork();

    await chat.openConversation(sabrChat.id);

    expect(getLastMessage()).toMatchObject({ text: 'Finished in the background.', status: 'done' });
  });

  it('keeps that answer out of the open chat', async () => {
    const { chat, sendDraft, getChat } = await launchInChat(longChat);
    const stream = await sendDraft();
    await chat.openConversation(sabrChat.id);

    stream.finish();
    await runPendingWork();

    expect(getChat().messages).toEqual(sabrChat.messages);
  });

  it('returns a refused question to the chat in which it was sent', async () => {
    const app = await launchInChat(sabrChat);
    const refuseRequest = await sendWithDelayedRefusal(app, 'And tawakkul?');
    await app.chat.openConversation(longChat.id);

    await refuseRequest();

    expect([...app.history.store.getState().drafts]).toEqual([[sabrChat.id, 'And tawakkul?']]);
  });

  it('returns a refused first question to the new chat that is open', async () => {
    const app = await launchWithChats();
    const refuseRequest = await sendWithDelayedRefusal(app, 'What is zakat?');
    app.chat.startNewChat();

    await refuseRequest();

    expect(app.getChat().draft).toBe('What is zakat?');
  });
});

it('restores the open chat and its draft after flushWrites and a reload', async () => {
  const { chat, history, relaunchApp } = await launchInChat(sabrChat);
  chat.setDraft('And tawakkul?');
  await history.flushWrites();

  const { getChat } = await relaunchApp();

  expect(getChat()).toMatchObject({ messages: sabrChat.messages, draft: 'And tawakkul?' });
});

it('moves the draft to a new chat when another device deletes the open one', async () => {
  const { chat, history, remote, getChat } = await launchInChat(sabrChat);
  chat.setDraft('And tawakkul?');

  writeTombstone(remote, sabrChat);
  await history.synchronize();

  expect(getChat()).toMatchObject({
    messages: [],
    draft: 'And tawakkul?',
    replacesDeletedChat: true,
  });
});

it('moves a question to a new chat when the server says that its chat was deleted', async () => {
  const app = await launchInChat(sabrChat);
  const refuseRequest = await sendWithDelayedRefusal(app, 'And tawakkul?');

  await refuseRequest('conversation_deleted');

  expect(app.getChat()).toMatchObject({ messages: [], draft: 'And tawakkul?' });
});

describe('a new chat in a project', () => {
  const project = buildProject();

  async function launchInProject() {
    const app = await launchWithChats();
    app.remote.writeDocuments('projects', [project]);
    await app.history.synchronize();
    app.chat.startNewChat({ projectId: project.id });
    return app;
  }

  it('sends the project ID', async () => {
    const { sendDraft } = await launchInProject();

    const { request } = await sendDraft();

    expect(request.projectId).toBe(project.id);
  });

  it('leaves a project that is deleted', async () => {
    const { remote, history, getChat } = await launchInProject();

    remote.writeDocuments('projects', [{ ...project, deletedAt: project.createdAt }]);
    await history.synchronize();

    expect(getChat().projectId).toBeNull();
  });
});

describe('a temporary chat', () => {
  async function launchWithTemporaryAnswer() {
    const app = await launchWithChats();
    app.chat.toggleTemporaryChat();
    const stream = await app.sendDraft('SENTINEL question');
    stream.sendText('SENTINEL answer');
    stream.finish();
    await runPendingWork();
    return app;
  }

  it('stores neither its messages nor its draft', async () => {
    const { chat, history } = await launchWithTemporaryAnswer();
    chat.setDraft('SENTINEL draft');

    await history.flushWrites();

    expect(await dumpStorage()).not.toContain('SENTINEL');
  });

  it('sends its earlier turns', async () => {
    const { sendDraft } = await launchWithTemporaryAnswer();

    const { request } = await sendDraft('And then?');

    expect(request.temporaryChat.earlierMessages).toMatchObject([
      { text: 'SENTINEL question' },
      { text: 'SENTINEL answer' },
    ]);
  });

  it('is discarded with its draft when the mode is turned off', async () => {
    const { chat, getChat } = await launchWithTemporaryAnswer();
    chat.setDraft('SENTINEL draft');

    chat.toggleTemporaryChat();

    expect(getChat()).toMatchObject({ isTemporary: false, messages: [], draft: '' });
  });

  it('stops its answer on leaving', async () => {
    const { chat, backend, sendDraft } = await launchWithTemporaryAnswer();
    await sendDraft();

    chat.startNewChat();
    await runPendingWork();

    expect(backend.requests.map(({ path }) => path)).toContain('/chat/stop');
  });

  it('stores no question that is refused after leaving', async () => {
    const app = await launchWithTemporaryAnswer();
    const refuseRequest = await sendWithDelayedRefusal(app, 'SENTINEL refused');
    app.chat.startNewChat();

    await refuseRequest();
    await app.history.flushWrites();

    expect(await dumpStorage()).not.toContain('SENTINEL');
  });

  it('takes the draft of an empty chat out of storage', async () => {
    const { chat, history, getChat } = await launchWithChats();
    chat.setDraft('SENTINEL draft');
    await history.flushWrites();

    chat.toggleTemporaryChat();
    await runPendingWork();

    expect(getChat().draft).toBe('SENTINEL draft');
    expect(await dumpStorage()).not.toContain('SENTINEL');
  });
});
