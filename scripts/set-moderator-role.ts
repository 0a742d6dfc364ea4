/** Grants or revokes the moderator role, with the operator's Application Default Credentials. */
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod';

import { grantModeratorRole, revokeModeratorRole } from '@functions/moderation/moderator-role';

const argumentsSchema = z.tuple([z.enum(['grant', 'revoke']), z.email(), z.string().min(1)]);

async function setModeratorRole(commandArguments: string[]): Promise<void> {
  const { data } = argumentsSchema.safeParse(commandArguments);
  if (!data) throw new Error('Usage: npm run moderator -- <grant|revoke> <email> <project ID>');
  const [action, email, projectId] = data;
  const auth = getAuth(initializeApp({ projectId }));

  if (action === 'grant') {
    await grantModeratorRole(auth, email);
    console.log(`Granted the moderator role to ${email} in ${projectId}.`);
    console.log('A new moderator chooses "Set or reset password" on the sign-in page.');
  } else {
    await revokeModeratorRole(auth, email);
    console.log(`Revoked the moderator role of ${email} in ${projectId}.`);
  }
}

setModeratorRole(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
