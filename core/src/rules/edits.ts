/** When each field was last written, in epoch milliseconds. */
export type EditStamps = Record<string, number>;

export interface EditTime {
  /** Epoch milliseconds on the server's clock. */
  at: number;
  /** True if the sender gave no usable time, so that the edit is the newest by arrival. */
  onArrival: boolean;
}

/** How far ahead a corrected phone clock can be through network delay alone. */
const CLOCK_SLACK_MS = 10_000;

export const editTimeOf = (
  claimedAt: number | undefined,
  now: number,
): EditTime =>
  claimedAt === undefined || claimedAt > now + CLOCK_SLACK_MS
    ? {at: now, onArrival: true}
    : {at: claimedAt, onArrival: false};

/**
 * Last write wins, field by field. Gives the changes that are newer than what
 * is stored, and the stamps to store with them. A repeated edit wins nothing.
 */
export const mergeEdit = <T extends object>(
  stamps: EditStamps,
  changes: T,
  time: EditTime,
): {winning: Partial<T>; stamps: EditStamps} => {
  const winning: Partial<T> = {};
  const merged = {...stamps};
  for (const field of Object.keys(changes) as (keyof T & string)[]) {
    const storedAt = stamps[field] ?? -Infinity;
    if (
      changes[field] !== undefined &&
      (time.onArrival || time.at > storedAt)
    ) {
      winning[field] = changes[field];
      merged[field] = Math.max(time.at, storedAt);
    }
  }
  return {winning, stamps: merged};
};
