/** A device put on a camel. With one side null, the other is only freed. */
export interface Swap {
  deviceId: string | null;
  camelId: string | null;
  /** When it was made, in epoch milliseconds. */
  at: number;
}

const pairOf = ({deviceId, camelId}: Swap) =>
  `${deviceId ?? ''} ${camelId ?? ''}`;

// Swaps of the same instant go by their ids, so that arrival order never decides.
const latestFirst = (a: Swap, b: Swap) =>
  b.at - a.at || (pairOf(a) < pairOf(b) ? 1 : -1);

/**
 * Gives each swap, oldest first, the time until which it held: that of the next
 * swap to name its device or its camel, or null while the device is still worn.
 * A swap that only frees ends as it begins.
 */
export const fittingsOf = <T extends Swap>(
  swaps: readonly T[],
): (T & {until: number | null})[] => {
  const nextSwapAt = new Map<string | null, number>();
  return [...swaps]
    .sort(latestFirst)
    .map(swap => {
      const sides = [swap.deviceId, swap.camelId];
      const until = sides.includes(null)
        ? swap.at
        : Math.min(...sides.map(id => nextSwapAt.get(id) ?? Infinity));
      sides.forEach(id => nextSwapAt.set(id, swap.at));
      return {...swap, until: until === Infinity ? null : until};
    })
    .reverse();
};
