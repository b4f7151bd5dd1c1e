// Measuring counts in epoch milliseconds, and numbers cross the wire far more cheaply than dates.

export const epochMsOf = (timestamp: string): string =>
  `round(date_part('epoch', ${timestamp}) * 1000)`;

export const timestampOf = (epochMs: string): string =>
  `to_timestamp(${epochMs}::float8 / 1000)`;
