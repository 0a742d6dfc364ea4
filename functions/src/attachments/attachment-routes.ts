import { DELETE_ATTACHMENT } from '@contracts/attachments';

import { deleteExpiringAttachment } from './delete-attachments';
import { authenticateUser } from '../http/authenticate';
import { defineRoute, type Route } from '../http/route';

export const ATTACHMENT_ROUTES: Route[] = [
  defineRoute(DELETE_ATTACHMENT, authenticateUser, async (context, { attachmentId }) => {
    await deleteExpiringAttachment(context, attachmentId);
    return {};
  }),
];
