import { STOP_ANSWER } from '@contracts/chat';

import { createApiClient } from './api-client';

function buildResponse(status: number, body: string) {
  return { ok: status === 200, status, body: null, text: async () => body };
}

const SUCCESS = buildResponse(200, '{}');
const UNAUTHENTICATED = buildResponse(401, '{"code":"unauthenticated"}');

function createClient({ responses = [], isOffline = false }) {
  const pendingResponses = [...responses];
  const fetch = jest.fn(
    async () => pendingResponses.shift() ?? Promise.reject(new TypeError('Network request failed')),
  );
  const auth = {
    getIdToken: async (forceRefresh) => (forceRefresh ? 'fresh' : 'cached'),
    signOut: jest.fn(),
  };
  const api = createApiClient({ fetch, auth, functionsBaseUrl: '' }, () => isOffline);
  return { fetch, auth, callEndpoint: () => api.callEndpoint(STOP_ANSWER, { requestId: 'id' }) };
}

it("rejects with the server's error code", async () => {
  const { callEndpoint } = createClient({
    responses: [buildResponse(429, '{"code":"rate_limited"}')],
  });

  await expect(callEndpoint()).rejects.toMatchObject({ code: 'rate_limited' });
});

it('reports a connection failure as network_unavailable', async () => {
  await expect(createClient({}).callEndpoint()).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});

it("reports a captive portal's page as network_unavailable", async () => {
  const { callEndpoint } = createClient({ responses: [buildResponse(200, '<html>')] });

  await expect(callEndpoint()).rejects.toMatchObject({ code: 'network_unavailable' });
});

it('makes no request while offline', async () => {
  const { callEndpoint, fetch } = createClient({ isOffline: true });

  await Promise.allSettled([callEndpoint()]);

  expect(fetch).not.toHaveBeenCalled();
});

it('repeats a request with a fresh token after a 401', async () => {
  const { callEndpoint, fetch } = createClient({ responses: [UNAUTHENTICATED, SUCCESS] });

  await callEndpoint();

  expect(fetch.mock.calls.map(([, { headers }]) => headers.Authorization)).toEqual([
    'Bearer cached',
    'Bearer fresh',
  ]);
});

it('signs out when the fresh token is refused too', async () => {
  const { callEndpoint, auth } = createClient({ responses: [UNAUTHENTICATED, UNAUTHENTICATED] });

  await Promise.allSettled([callEndpoint()]);

  expect(auth.signOut).toHaveBeenCalledTimes(1);
});
