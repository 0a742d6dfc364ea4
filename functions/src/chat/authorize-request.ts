import { getChatRejectionCode } from '@contracts/account';
import type { ChatRequest } from '@contracts/chat';
import { getActivePlan } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';
import { type Plan, PLANS } from '@contracts/plans';

import { type AdmittedRequest, admitRequest } from './admit-request';
import { loadChatAttachments } from './chat-attachments';
import type { ChatState } from './read-chat-state';
import type { UserContext } from '../http/authenticate';

function assertAccountMayAsk(state: ChatState, now: Date, attachmentCredits: number): void {
  const rejectionCode = getChatRejectionCode(state, now, attachmentCredits);
  if (rejectionCode) throw new AppError(rejectionCode);
}

/** The message IDs must be unused, or name one exchange of this conversation. */
function assertMessageIds({ question, answer }: ChatState, request: ChatRequest): void {
  if (!question && !answer) return;
  if (
    answer?.questionId !== request.questionId ||
    answer.conversationId !== request.conversationId
  ) {
    throw new AppError(
      'invalid_request',
      `questionId ${request.questionId} and answerId ${request.answerId} are not one exchange`,
    );
  }
}

async function assertProjectAccess(
  { refs }: UserContext,
  projectId: string,
  plan: Plan,
): Promise<void> {
  if (!PLANS[plan].hasProjects)
    throw new AppError('upgrade_required', `Plan ${plan} has no projects`);
  const project = await refs.projects.doc(projectId).get();
  if (!project.exists || project.get('deletedAt')) {
    throw new AppError('not_found', `projectId ${projectId} does not exist`);
  }
}

/** Runs every check that precedes a model call, then admits the request. */
export async function authorizeRequest(
  context: UserContext,
  request: ChatRequest,
  state: ChatState,
): Promise<AdmittedRequest> {
  const now = context.getCurrentTime();
  const plan = getActivePlan(state.entitlement, now);

  assertAccountMayAsk(state, now, 0);
  if (state.lease.requestId) throw new AppError('request_in_progress');
  if (state.isRequestKnown) throw new AppError('request_finished');
  if (state.conversation?.deletedAt) throw new AppError('conversation_deleted');
  assertMessageIds(state, request);
  if (request.projectId && !state.conversation)
    await assertProjectAccess(context, request.projectId, plan);

  const attachments = await loadChatAttachments(context, request, state.conversation, plan);
  if (attachments) assertAccountMayAsk(state, now, attachments.credits);

  return admitRequest(context, request, state, attachments);
}
