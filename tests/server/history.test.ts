import { randomUUID } from 'node:crypto';

import { WriteBatch } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';

import { DELETE_CONVERSATION } from '@contracts/conversations';
import { HOUR_MS } from '@contracts/durations';
import {
  CREATE_PROJECT,
  DELETE_PROJECT,
  MOVE_CONVERSATION,
  RENAME_PROJECT,
} from '@contracts/projects';
import { deleteExpiredRecords } from '@functions/firestore/delete-expired-records';

import { startStalledAnswer } from './support/stalled-answer';
import { startTestServer } from './support/test-server';
import { findDocumentsContaining } from '../support/firestore-scan';
import { buildChat, buildLongChat, buildProject } from '../support/history-builders';
import { seedHistory } from '../support/seed-history';

const server = await startTestServer();
const project = buildProject();
const chat = buildChat({ texts: ['SENTINEL question', 'SENTINEL answer'], projectId: project.id });
const ids = { conversationId: chat.id, projectId: project.id };

async function createUserWithProject(plan = 'tier3') {
  const user = await server.createUser({ plan });
  await seedHistory(user, [chat], [project]);
  const readConversation = async (id = chat.id) =>
    (await user.refs.conversations.doc(id).get()).data();
  return { ...user, readConversation };
}

describe('deleting a conversation', () => {
  it('leaves none of its text', async () => {
    const user = await createUserWithProject();

    await user.callEndpoint(DELETE_CONVERSATION, ids);

    expect(await findDocumentsContaining(user.refs.user, 'SENTINEL')).toEqual([]);
  });

  it('leaves a tombstone that other devices read as a change', async () => {
    const user = await createUserWithProject();
    const { updatedAt } = await user.readConversation();

    await user.callEndpoint(DELETE_CONVERSATION, ids);

    const changes = await user.refs.conversations.where('updatedAt', '>', updatedAt).get();
    expect(changes.docs.map((change) => change.get('deletedAt'))).toEqual([expect.any(String)]);
  });

  it('removes 450 messages and keeps those of other conversations', async () => {
    const user = await createUserWithProject('none');
    const longChat = buildLongChat(450);
    await seedHistory(user, [longChat]);

    await user.callEndpoint(DELETE_CONVERSATION, { conversationId: longChat.id });

    expect((await user.refs.messages.get()).size).toBe(chat.messages.length);
  });

  it('is finished by the schedule after an interruption', async () => {
    const user = await createUserWithProject();
    const deleteSpy = vi.spyOn(WriteBatch.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unavailable');
    });
    await expect(user.callEndpoint(DELETE_CONVERSATION, ids)).rejects.toThrow();
    deleteSpy.mockRestore();

    server.clock.advance(HOUR_MS);
    await deleteExpiredRecords(server.dependencies);

    expect(await findDocumentsContaining(user.refs.user, 'SENTINEL')).toEqual([]);
  });

  it('does not reach the conversation of another user', async () => {
    const [owner, otherUser] = await Promise.all([createUserWithProject(), server.createUser()]);

    await otherUser.callEndpoint(DELETE_CONVERSATION, ids);

    expect(await owner.readConversation()).toMatchObject(chat.conversation);
  });

  it('refuses a first question that arrives after the deletion', async () => {
    const user = await server.createUser();
    const conversationId = randomUUID();

    await user.callEndpoint(DELETE_CONVERSATION, { conversationId });

    await expect(user.askQuestion({ conversationId })).rejects.toMatchObject({
      code: 'conversation_deleted',
    });
  });
});

describe('a conversation that is deleted mid-stream', () => {
  async function deleteMidStream() {
    const user = await server.createUser();
    const answerText = 'SENTINEL answer. '.repeat(30);
    const stream = await startStalledAnswer(server, user, { text: 'SENTINEL?' }, answerText);
    await user.callEndpoint(DELETE_CONVERSATION, stream.request);
    return { user, ...(await stream.readToEnd()) };
  }

  it('stops its answer', async () => {
    const { answer } = await deleteMidStream();

    expect(answer.status).toBe('stopped');
  });

  it('stays deleted', async () => {
    const { user } = await deleteMidStream();

    expect(await findDocumentsContaining(user.refs.user, 'SENTINEL')).toEqual([]);
  });
});

describe('projects', () => {
  it('stores a name on one trimmed line', async () => {
    const user = await server.createUser({ plan: 'tier3' });

    const { id } = await user.callEndpoint(CREATE_PROJECT, { name: ' Hajj\n plans ' });

    expect((await user.refs.projects.doc(id).get()).get('name')).toBe('Hajj plans');
  });

  it.each([' ', '\u200F', 'a'.repeat(81)])('refuses the name "%s"', async (name) => {
    const user = await server.createUser({ plan: 'tier3' });

    await expect(user.callEndpoint(CREATE_PROJECT, { name })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it('renames a project to 80 characters', async () => {
    const user = await createUserWithProject();
    const name = 'a'.repeat(80);

    await user.callEndpoint(RENAME_PROJECT, { ...ids, name });

    expect((await user.refs.projects.doc(project.id).get()).get('name')).toBe(name);
  });

  it('keeps the chats of a deleted project', async () => {
    const user = await createUserWithProject();

    await user.callEndpoint(DELETE_PROJECT, ids);

    expect(await user.readConversation()).toMatchObject({ ...chat.conversation, projectId: null });
  });

  it('moves a chat into another project', async () => {
    const user = await createUserWithProject();
    const { id: projectId } = await user.callEndpoint(CREATE_PROJECT, { name: 'Hajj' });

    await user.callEndpoint(MOVE_CONVERSATION, { ...ids, projectId });

    expect(await user.readConversation()).toMatchObject({ projectId });
  });

  it('moves a chat out of its project', async () => {
    const user = await createUserWithProject();

    await user.callEndpoint(MOVE_CONVERSATION, { ...ids, projectId: null });

    expect(await user.readConversation()).toMatchObject({ projectId: null });
  });

  it('refuses to move a chat into a deleted project', async () => {
    const user = await createUserWithProject();
    await user.callEndpoint(DELETE_PROJECT, ids);

    await expect(user.callEndpoint(MOVE_CONVERSATION, ids)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it("refuses to move a chat into another user's project", async () => {
    const [user, otherUser] = await Promise.all([createUserWithProject(), createUserWithProject()]);
    const { id: projectId } = await otherUser.callEndpoint(CREATE_PROJECT, { name: 'Hajj' });

    await expect(user.callEndpoint(MOVE_CONVERSATION, { ...ids, projectId })).rejects.toMatchObject(
      { code: 'not_found' },
    );
  });

  it.each([CREATE_PROJECT, RENAME_PROJECT, DELETE_PROJECT, MOVE_CONVERSATION])(
    'refuses $path on Tier 2',
    async (endpoint) => {
      const user = await createUserWithProject('tier2');

      await expect(user.callEndpoint(endpoint, { ...ids, name: 'Hajj' })).rejects.toMatchObject({
        code: 'upgrade_required',
      });
    },
  );

  it.each([RENAME_PROJECT, DELETE_PROJECT, MOVE_CONVERSATION])(
    'refuses $path with the IDs of another user',
    async (endpoint) => {
      const [, otherUser] = await Promise.all([
        createUserWithProject(),
        server.createUser({ plan: 'tier3' }),
      ]);

      await expect(
        otherUser.callEndpoint(endpoint, { ...ids, name: 'Hajj' }),
      ).rejects.toMatchObject({ code: 'not_found' });
    },
  );
});
