export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the ISO 8601 timestamp that is `durationMs` after `start`. */
export function getTimestampAfter(start: Date, durationMs: number): string {
  return new Date(start.getTime() + durationMs).toISOString();
}
