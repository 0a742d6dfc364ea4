import { createHmac } from 'node:crypto';

/** Returns a stable ID for `value` that reveals nothing about it without `hmacKey`. */
export function createKeyedHash(hmacKey: string, value: string): string {
  return createHmac('sha256', hmacKey).update(value).digest('hex');
}
