import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { grantModeratorRole } from '@functions/moderation/moderator-role';

import { bundleConsole } from '../../scripts/bundle-console';
import { getFunctionsBaseUrl, PROJECT_ID } from '../addresses';
import { applyEmulatorEnvironment } from './offline-environment';
import { TEST_MODERATOR } from '../console/test-moderator';
import { createDevelopmentConsoleConfig } from '../functions/console-config';

export async function buildDevelopmentConsole(): Promise<void> {
  await bundleConsole('dev/console/index.tsx', createDevelopmentConsoleConfig().assetDirectory);
}

/** Creates the test moderator in the running Auth emulator and returns the line that `npm run dev` prints. */
export async function seedModerator(): Promise<string> {
  const { email, password } = TEST_MODERATOR;
  applyEmulatorEnvironment();
  const app = initializeApp({ projectId: PROJECT_ID }, 'moderator-seed');
  await grantModeratorRole(getAuth(app), email, password);
  await deleteApp(app);
  return `Moderator console: ${getFunctionsBaseUrl()}/serveWebPage/console (${email}, password "${password}")`;
}
