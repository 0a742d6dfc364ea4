import { GET_LEGAL_DETAILS } from '@contracts/legal';
import {
  DELETE_ACCOUNT,
  GET_EXPORT,
  GET_EXPORT_PART,
  REQUEST_EXPORT,
  WITHDRAW_CONSENT,
} from '@contracts/privacy';

import { deleteAccount } from './delete-account';
import { readExportJob, requestExport } from './export-jobs';
import { sendExportPart } from './export-parts';
import { withdrawConsent } from './withdraw-consent';
import { readAccount } from '../accounts/read-account';
import { authenticateUser } from '../http/authenticate';
import { allowAnonymous, defineRoute, type Route } from '../http/route';

export const PRIVACY_ROUTES: Route[] = [
  defineRoute(GET_LEGAL_DETAILS, allowAnonymous, async ({ operator }) => operator),
  defineRoute(WITHDRAW_CONSENT, authenticateUser, async (context, { type }) => {
    await withdrawConsent(context, type);
    return readAccount(context);
  }),
  defineRoute(REQUEST_EXPORT, authenticateUser, requestExport),
  defineRoute(GET_EXPORT, authenticateUser, readExportJob),
  { method: 'post', path: GET_EXPORT_PART.path, handleRequest: sendExportPart },
  defineRoute(DELETE_ACCOUNT, authenticateUser, async (context) => {
    await deleteAccount(context);
    return {};
  }),
];
