import type { Conversation } from '@contracts/conversations';
import { AppError, getErrorCode } from '@contracts/errors';
import type { Message } from '@contracts/messages';
import {
  CREATE_PROJECT,
  DELETE_PROJECT,
  MOVE_CONVERSATION,
  type Project,
  RENAME_PROJECT,
} from '@contracts/projects';

import type { CoreRuntime } from '../core-runtime';
import type { AccountHistory } from './account-history';
import { restoreConversation } from './pull-changes';

/** These need the server. While offline they fail with `network_unavailable` and change nothing. */
export interface HistoryActions {
  downloadConversation: (conversationId: string) => Promise<void>;
  renameConversation: (conversationId: string, title: string) => Promise<void>;
  moveConversation: (conversationId: string, projectId: string | null) => Promise<void>;
  /** Resolves to a function that undoes the deletion during the next `undoDurationMs`. */
  deleteConversation: (conversationId: string, undoDurationMs: number) => Promise<() => void>;
  setAnswerSaved: (answer: Message, isSaved: boolean) => Promise<void>;
  createProject: (name: string) => Promise<Project>;
  renameProject: (projectId: string, name: string) => Promise<Project>;
  deleteProject: (projectId: string) => Promise<Project>;
}

export function createHistoryActions(
  { api, isOffline }: CoreRuntime,
  getAccount: () => AccountHistory,
): HistoryActions {
  async function runAction<Result>(
    action: (account: AccountHistory) => Promise<Result> | Result,
  ): Promise<Result> {
    if (isOffline()) throw new AppError('network_unavailable');
    const account = getAccount();
    try {
      return await action(account);
    } finally {
      // A sync in progress may carry an older copy, and a refusal means that the cache is out of date.
      void account.synchronize();
    }
  }

  function updateConversation(
    conversationId: string,
    fields: Partial<Conversation>,
    sendUpdate: (account: AccountHistory) => Promise<unknown>,
  ): Promise<void> {
    return runAction(async (account) => {
      await sendUpdate(account).catch((error: unknown) => {
        // A chat whose first question never arrived exists on this device only.
        const isOnServer = account.cache.store
          .getState()
          .conversations.get(conversationId)?.isOnServer;
        if (isOnServer || getErrorCode(error) !== 'not_found') throw error;
      });
      account.cache.updateConversation(conversationId, fields);
    });
  }

  function updateProject(sendUpdate: () => Promise<Project>): Promise<Project> {
    return runAction(async ({ cache }) => {
      const project = await sendUpdate();
      cache.applyProjects([project]);
      return project;
    });
  }

  return {
    downloadConversation: (conversationId) =>
      runAction((account) => restoreConversation(account, conversationId)),
    renameConversation: (conversationId, title) =>
      updateConversation(conversationId, { title }, ({ remote, uid }) =>
        remote.renameConversation(uid, conversationId, title),
      ),
    moveConversation: (conversationId, projectId) =>
      updateConversation(conversationId, { projectId }, () =>
        api.callEndpoint(MOVE_CONVERSATION, { conversationId, projectId }),
      ),
    deleteConversation: (conversationId, undoDurationMs) =>
      runAction(({ deletions }) => deletions.scheduleDeletion(conversationId, undoDurationMs)),
    setAnswerSaved: (answer, isSaved) =>
      runAction(async ({ remote, uid, cache }) => {
        await remote.setAnswerSaved(uid, answer.id, isSaved);
        await cache.applyMessages([{ ...answer, isSaved }]);
      }),
    createProject: (name) => updateProject(() => api.callEndpoint(CREATE_PROJECT, { name })),
    renameProject: (projectId, name) =>
      updateProject(() => api.callEndpoint(RENAME_PROJECT, { projectId, name })),
    deleteProject: (projectId) =>
      updateProject(() => api.callEndpoint(DELETE_PROJECT, { projectId })),
  };
}
