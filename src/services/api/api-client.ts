import type { z } from 'zod';

import type { Endpoint } from '@contracts/endpoint';
import { AppError, errorResponseSchema } from '@contracts/errors';

import type { AuthService } from '../auth/auth-service';

const ENDPOINT_TIMEOUT_MS = 30_000;

interface PostOptions {
  body: string | Uint8Array<ArrayBuffer>;
  /** `Content-Type` defaults to JSON. */
  headers?: Record<string, string>;
  signal: AbortSignal;
}

type FetchResponse = Pick<Response, 'ok' | 'status' | 'text' | 'body'>;
export type Fetch = (
  url: string,
  options: PostOptions & { method: 'POST' },
) => Promise<FetchResponse>;

/** Both methods reject with an `AppError`; an abort or a connection failure is `network_unavailable`. */
export interface ApiClient {
  /** `path` starts with the function's name. Resolves once the headers of a successful response arrive. */
  postRequest: (path: string, options: PostOptions) => Promise<FetchResponse>;
  callEndpoint: <Request extends z.ZodType, Response extends z.ZodType>(
    endpoint: Endpoint<Request, Response>,
    body: z.input<Request>,
  ) => Promise<z.output<Response>>;
}

function throwNetworkError(): never {
  throw new AppError('network_unavailable');
}

/** A body that is not JSON was cut off, or comes from a gateway or a captive portal. */
export function readJson(response: FetchResponse): Promise<unknown> {
  return response.text().then(JSON.parse).catch(throwNetworkError);
}

async function readError(response: FetchResponse): Promise<AppError> {
  const code = errorResponseSchema.safeParse(await readJson(response)).data?.code ?? 'internal';
  return new AppError(code, `Request failed with status ${response.status} and code ${code}`);
}

interface ApiConnection {
  fetch: Fetch;
  auth: Pick<AuthService, 'getIdToken' | 'signOut'>;
  functionsBaseUrl: string;
}

export function createApiClient(
  { fetch, auth, functionsBaseUrl }: ApiConnection,
  isOffline?: () => boolean,
): ApiClient {
  async function postWithToken(
    path: string,
    options: PostOptions,
    forceRefresh: boolean,
  ): Promise<FetchResponse> {
    const idToken = await auth.getIdToken(forceRefresh);
    const headers = {
      'Content-Type': 'application/json',
      ...options.headers,
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    };
    return fetch(`${functionsBaseUrl}${path}`, { ...options, method: 'POST', headers }).catch(
      throwNetworkError,
    );
  }

  async function postRequest(path: string, options: PostOptions): Promise<FetchResponse> {
    if (isOffline?.()) throwNetworkError();
    let response = await postWithToken(path, options, false);
    // With a wrong device clock, Firebase treats an expired token as valid.
    if (response.status === 401) response = await postWithToken(path, options, true);
    if (response.ok) return response;

    const error = await readError(response);
    if (error.code === 'unauthenticated') await auth.signOut();
    throw error;
  }

  return {
    postRequest,
    async callEndpoint(endpoint, body) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), ENDPOINT_TIMEOUT_MS);
      try {
        const response = await postRequest(`/handleApiRequest${endpoint.path}`, {
          body: JSON.stringify(body),
          signal: controller.signal,
        });
        return endpoint.responseSchema.parse(await readJson(response));
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
