export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the ISO 8601 timestamp that is `durationMs` after `start`. */
export function getTimestampAfter(start: Date, durationMs: number): string {
  return new Date(start.getTime() + durationMs).toISOString();
}

/** Returns true from `expiresAt` on. A record whose `expiresAt` is null never expires. */
export function isExpired({ expiresAt }: { expiresAt: string | null }, now: Date): boolean {
  return expiresAt !== null && now >= new Date(expiresAt);
}
