import { DELETE_CONVERSATION } from '@contracts/conversations';
import {
  CREATE_PROJECT,
  DELETE_PROJECT,
  MOVE_CONVERSATION,
  RENAME_PROJECT,
} from '@contracts/projects';

import { deleteConversation } from './delete-conversation';
import { createProject, deleteProject, moveConversation, renameProject } from './projects';
import { authenticateUser } from '../http/authenticate';
import { defineRoute, type Route } from '../http/route';

export const HISTORY_ROUTES: Route[] = [
  defineRoute(DELETE_CONVERSATION, authenticateUser, async (context, { conversationId }) => {
    await deleteConversation(context, conversationId);
    return {};
  }),
  defineRoute(
    MOVE_CONVERSATION,
    authenticateUser,
    async (context, { conversationId, projectId }) => {
      await moveConversation(context, conversationId, projectId);
      return {};
    },
  ),
  defineRoute(CREATE_PROJECT, authenticateUser, (context, { name }) =>
    createProject(context, name),
  ),
  defineRoute(RENAME_PROJECT, authenticateUser, (context, { projectId, name }) =>
    renameProject(context, projectId, name),
  ),
  defineRoute(DELETE_PROJECT, authenticateUser, (context, { projectId }) =>
    deleteProject(context, projectId),
  ),
];
