export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A calendar day can be shorter or longer: use `getDayRange` for its bounds. */
export const DAY_MS = 24 * HOUR_MS;

/** Returns the whole seconds from `startTime` to `endTime`, or 0 if `endTime` is earlier. */
export function getElapsedSeconds(startTime: number, endTime: number): number {
  return Math.max(0, Math.floor((endTime - startTime) / SECOND_MS));
}
