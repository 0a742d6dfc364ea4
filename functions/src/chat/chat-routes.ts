import { STOP_ANSWER } from '@contracts/chat';

import { cancelRequest } from './cancellation';
import { authenticateUser } from '../http/authenticate';
import { defineRoute, type Route } from '../http/route';

export const CHAT_ROUTES: Route[] = [
  defineRoute(STOP_ANSWER, authenticateUser, async (context, { requestId }) => {
    await cancelRequest(context, requestId);
    return {};
  }),
];
