import { createFunctions } from './create-functions';
import { createProductionDependencies, SECRETS } from './production-dependencies';

export const {
  streamAnswer,
  handleApiRequest,
  uploadAttachment,
  serveWebPage,
  buildExport,
  purgeDeletedAccount,
  purgeAccounts,
  syncSubscriptions,
  deleteExpiredRecords,
} = createFunctions(createProductionDependencies, SECRETS);
