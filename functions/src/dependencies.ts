import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { StoreConfig } from './billing/store-config';
import type { ChatTimeouts } from './chat/chat-limits';
import type { IdentityConfig } from './identity/identity-config';
import type { ModelConfigs } from './models/model-config';
import type { ConsoleConfig } from './moderation/console-config';
import type { OperatorConfig } from './privacy/operator-config';

/** Everything that differs between production, development and tests. */
export interface FunctionDependencies {
  firestore: Firestore;
  auth: Auth;
  getCurrentTime: () => Date;
  /** The public URL under which each function is served by name, without a trailing slash. */
  functionsBaseUrl: string;
  corpusPath: string;
  /**
   * Keys the document IDs of trials, subscriptions and identities. Rotating it reopens every trial,
   * and cuts Microsoft and LinkedIn users off from their accounts.
   */
  hmacKey: string;
  chatTimeouts: ChatTimeouts;
  models: ModelConfigs;
  identity: IdentityConfig;
  stores: StoreConfig;
  operator: OperatorConfig;
  console: ConsoleConfig;
}
