import { randomUUID } from 'node:crypto';

import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';

import { HOUR_MS } from '@contracts/durations';
import { getActivePlan } from '@contracts/entitlement';
import { AppError } from '@contracts/errors';
import { PLANS } from '@contracts/plans';
import { type Project, projectSchema } from '@contracts/projects';

import { readEntitlement } from '../accounts/read-account';
import { runAccountTransaction } from '../firestore/account-transaction';
import { addUpdateTime } from '../firestore/update-time';
import type { UserContext } from '../http/authenticate';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit';

const PROJECT_CREATION_LIMIT: RateLimit = {
  name: 'projectCreation',
  maxRequestCount: 60,
  windowMs: HOUR_MS,
};

/** Runs `update`, or rejects with `upgrade_required` if the caller's plan has no projects. */
async function runProjectTransaction<Result>(
  context: UserContext,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const plan = getActivePlan(await readEntitlement(context), context.getCurrentTime());
  if (!PLANS[plan].hasProjects) {
    throw new AppError('upgrade_required', `Plan ${plan} cannot change projects`);
  }
  return runAccountTransaction(context, update);
}

async function readLiveDocument(
  transaction: Transaction,
  ref: DocumentReference,
): Promise<DocumentData> {
  const fields = (await transaction.get(ref)).data();
  if (!fields || fields.deletedAt) {
    throw new AppError('not_found', `${ref.parent.id}/${ref.id} is missing or deleted`);
  }
  return fields;
}

export async function createProject(context: UserContext, name: string): Promise<Project> {
  await enforceRateLimit(context, PROJECT_CREATION_LIMIT);
  const createdAt = context.getCurrentTime().toISOString();
  const project: Project = { id: randomUUID(), name, createdAt, deletedAt: null };
  return runProjectTransaction(context, async (transaction) => {
    transaction.create(context.refs.projects.doc(project.id), addUpdateTime(project));
    return project;
  });
}

export function renameProject(
  context: UserContext,
  projectId: string,
  name: string,
): Promise<Project> {
  const projectRef = context.refs.projects.doc(projectId);
  return runProjectTransaction(context, async (transaction) => {
    const project = projectSchema.parse(await readLiveDocument(transaction, projectRef));
    transaction.update(projectRef, addUpdateTime({ name }));
    return { ...project, name };
  });
}

export function deleteProject(context: UserContext, projectId: string): Promise<Project> {
  const { projects, conversations } = context.refs;
  const projectRef = projects.doc(projectId);
  const tombstoneFields = { name: '', deletedAt: context.getCurrentTime().toISOString() };
  return runProjectTransaction(context, async (transaction) => {
    const project = projectSchema.parse(await readLiveDocument(transaction, projectRef));
    const members = await transaction.get(
      conversations.where('projectId', '==', projectId).select(),
    );
    members.forEach(({ ref }) => transaction.update(ref, addUpdateTime({ projectId: null })));
    transaction.update(projectRef, addUpdateTime(tombstoneFields));
    return { ...project, ...tombstoneFields };
  });
}

export function moveConversation(
  context: UserContext,
  conversationId: string,
  projectId: string | null,
): Promise<void> {
  const conversationRef = context.refs.conversations.doc(conversationId);
  return runProjectTransaction(context, async (transaction) => {
    await readLiveDocument(transaction, conversationRef);
    if (projectId) await readLiveDocument(transaction, context.refs.projects.doc(projectId));
    transaction.update(conversationRef, addUpdateTime({ projectId }));
  });
}
