import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { IDENTITY_PROVIDERS, type IdentityProvider } from '@contracts/account';

import { getClientId, PROVIDER_BEHAVIOURS } from './provider-behaviours';
import { LOOPBACK_HOST } from '../../addresses';

/** What the user does on the provider's page, and how a test corrupts the result. */
export const signInScriptSchema = z.object({
  authorizationUrl: z.url(),
  outcome: z.enum(['approve', 'cancel', 'fail']).default('approve'),
  subject: z.string().min(1),
  /** Replaces claims of the ID token. */
  claims: z.record(z.string(), z.unknown()).optional(),
  signingKey: z.enum(['published', 'unpublished', 'otherTenant']).default('published'),
  /** Replaces the `state` that is returned to the callback. */
  state: z.string().optional(),
});
type SignInScript = z.output<typeof signInScriptSchema>;

const authorizationRequestSchema = z.object({
  client_id: z.string(),
  response_type: z.literal('code'),
  response_mode: z.literal('form_post').optional(),
  redirect_uri: z.url().refine((url) => new URL(url).hostname === LOOPBACK_HOST),
  scope: z.string().startsWith('openid'),
  state: z.string(),
  nonce: z.string().optional(),
  code_challenge: z.string().optional(),
});

export interface Grant {
  provider: IdentityProvider;
  request: z.infer<typeof authorizationRequestSchema>;
  script: SignInScript;
}

function createGrant(script: SignInScript): Grant {
  const { origin, pathname, searchParams } = new URL(script.authorizationUrl);
  const request = authorizationRequestSchema.parse(Object.fromEntries(searchParams));
  const provider = IDENTITY_PROVIDERS.find(
    (name) => PROVIDER_BEHAVIOURS[name].metadata.authorization_endpoint === origin + pathname,
  );
  if (!provider || request.client_id !== getClientId(provider)) {
    throw new Error(`client_id ${request.client_id} is not registered at ${origin}${pathname}`);
  }
  return { provider, request, script };
}

/**
 * Acts as the provider's page and the browser: sends the outcome of `script` to the callback, and
 * returns the URL to which the callback redirects. `grants` receives the authorization code.
 */
export async function runAuthorization(
  script: SignInScript,
  grants: Map<string, Grant>,
): Promise<string | null> {
  const grant = createGrant(script);
  const { redirect_uri: callbackUrl, response_mode: responseMode, state } = grant.request;
  const parameters = new URLSearchParams({ state: script.state ?? state });
  if (script.outcome === 'approve') {
    const code = randomUUID();
    grants.set(code, grant);
    parameters.set('code', code);
  } else {
    const { cancellationError } = PROVIDER_BEHAVIOURS[grant.provider];
    parameters.set('error', script.outcome === 'cancel' ? cancellationError : 'server_error');
  }

  const response =
    responseMode === 'form_post'
      ? await fetch(callbackUrl, { method: 'POST', body: parameters, redirect: 'manual' })
      : await fetch(`${callbackUrl}?${parameters}`, { redirect: 'manual' });
  return response.headers.get('location');
}
