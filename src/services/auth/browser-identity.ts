import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';

import type { IdentityProvider } from '@contracts/account';
import { AppError } from '@contracts/errors';
import {
  APP_REDIRECT_URI,
  REDEEM_TICKET,
  SIGN_IN_CANCELLED,
  START_SIGN_IN,
} from '@contracts/sign-in';

import type { IdentityService } from './identity-service';

/** Shows the provider's page at `url`, and resolves when the user returns from it. */
export type SignInPrompt = (
  request: AuthRequest,
  url: string,
  provider: IdentityProvider,
) => Promise<AuthSessionResult>;

const promptInSystemBrowser: SignInPrompt = (request, url) => request.promptAsync({}, { url });

/** Returns null when the user closed the browser or cancelled on the provider's page. */
function getTicket(result: AuthSessionResult): string | null {
  if (result.type !== 'success' && result.type !== 'error') return null;
  if (result.params.error === SIGN_IN_CANCELLED) return null;
  if (result.type === 'success' && result.params.ticket) return result.params.ticket;
  throw new AppError('sign_in_failed', `Sign-in ended with error ${result.error?.code}`);
}

export function createBrowserIdentity(promptUser = promptInSystemBrowser): IdentityService {
  return {
    async requestCredential(provider, api) {
      // The server holds the client IDs. This request supplies the state and the verifier.
      const request = new AuthRequest({ clientId: provider, redirectUri: APP_REDIRECT_URI });
      const { codeChallenge = '' } = await request.getAuthRequestConfigAsync();
      const { state: appState, codeVerifier = '' } = request;
      const { authorizationUrl } = await api.callEndpoint(START_SIGN_IN, {
        provider,
        codeChallenge,
        appState,
      });
      const ticket = getTicket(await promptUser(request, authorizationUrl, provider));
      return ticket ? api.callEndpoint(REDEEM_TICKET, { ticket, codeVerifier }) : null;
    },
  };
}
