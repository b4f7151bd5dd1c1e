export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** `YYYY-MM-DD` in this machine's time zone, which is how Swedish writes a date. */
export const dayOf = (t: number) => new Date(t).toLocaleDateString('sv');

/** The latest 06:10 whose run is over by now. */
export const lastDawn = (now: number) => {
  const dawn = new Date(now).setHours(6, 10, 0, 0);
  return dawn + 15 * MINUTE_MS < now ? dawn : dawn - DAY_MS;
};
