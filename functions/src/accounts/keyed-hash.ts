import { createHmac } from 'node:crypto';

/** Returns the document ID for a record that outlives an account without naming it. */
export function createKeyedHash(hmacKey: string, value: string): string {
  return createHmac('sha256', hmacKey).update(value).digest('hex');
}
