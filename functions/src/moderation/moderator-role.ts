import { randomUUID } from 'node:crypto';

import type { Request } from 'express';
import type { Auth } from 'firebase-admin/auth';

import { AppError } from '@contracts/errors';

import type { FunctionDependencies } from '../dependencies';
import { verifyBearerToken } from '../http/authenticate';

interface ModeratorContext extends FunctionDependencies {
  moderatorName: string;
}

export async function authenticateModerator(
  dependencies: FunctionDependencies,
  request: Request,
): Promise<ModeratorContext> {
  const { uid } = await verifyBearerToken(dependencies, request);
  // The ID token's copy of the claim stays valid for up to an hour after the role is revoked.
  const { customClaims, email } = await dependencies.auth.getUser(uid);
  if (customClaims?.moderator !== true) {
    throw new AppError('forbidden', `uid ${uid} does not have the moderator role`);
  }
  return { ...dependencies, moderatorName: email ?? uid };
}

/** Grants the role to `email`. A missing Auth user is created with `initialPassword`. */
export async function grantModeratorRole(
  auth: Auth,
  email: string,
  initialPassword: string = randomUUID(),
): Promise<void> {
  const { users } = await auth.getUsers([{ email }]);
  const user =
    users[0] ?? (await auth.createUser({ email, emailVerified: true, password: initialPassword }));
  // Firebase lets anyone register any address with a password of their choice.
  if (!user.emailVerified) {
    throw new Error(
      `email ${email} belongs to the unverified Auth user ${user.uid}. Delete that user, then grant the role again.`,
    );
  }
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, moderator: true });
}

export async function revokeModeratorRole(auth: Auth, email: string): Promise<void> {
  const { uid, customClaims } = await auth.getUserByEmail(email);
  await auth.setCustomUserClaims(uid, { ...customClaims, moderator: false });
}
