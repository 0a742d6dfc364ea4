import { expect, it, vi } from 'vitest';

import { createProductionDependencies, SECRETS } from './production-dependencies';

// Reading a secret that is not set at all logs a warning.
SECRETS.forEach(({ name }) => vi.stubEnv(name, ''));

it.each(['OPERATOR_EMAIL', 'GOOGLE_CLIENT_ID', 'APPLE_SIGN_IN_PRIVATE_KEY'])(
  'fails at start with the name %s when it is missing',
  (name) => {
    expect(createProductionDependencies).toThrow(name);
  },
);
