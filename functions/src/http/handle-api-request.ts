import { combineRoutes, type Route } from './route';
import { ACCOUNT_ROUTES } from '../accounts/account-routes';
import { ATTACHMENT_ROUTES } from '../attachments/attachment-routes';
import { BILLING_ROUTES } from '../billing/billing-routes';
import { CHAT_ROUTES } from '../chat/chat-routes';
import { HISTORY_ROUTES } from '../history/history-routes';
import { IDENTITY_ROUTES } from '../identity/identity-routes';
import { MODERATION_ROUTES } from '../moderation/moderation-routes';
import { PRIVACY_ROUTES } from '../privacy/privacy-routes';
import { SOURCE_ROUTES } from '../sources/source-routes';

export const API_ROUTES: Route[] = [
  ...ACCOUNT_ROUTES,
  ...ATTACHMENT_ROUTES,
  ...BILLING_ROUTES,
  ...CHAT_ROUTES,
  ...HISTORY_ROUTES,
  ...IDENTITY_ROUTES,
  ...MODERATION_ROUTES,
  ...PRIVACY_ROUTES,
  ...SOURCE_ROUTES,
];

export const handleApiRequest = combineRoutes(API_ROUTES);
