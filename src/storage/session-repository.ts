import { z } from 'zod';

import { accountSchema } from '@contracts/account';

import {
  createRecordRepository,
  type KeyValueStore,
  type RecordRepository,
} from './key-value-store';

const sessionSchema = z.object({
  uid: z.string(),
  account: accountSchema,
  hasDeclinedConsent: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export function createSessionRepository(store: KeyValueStore): RecordRepository<Session> {
  return createRecordRepository(store, 'session', sessionSchema);
}
