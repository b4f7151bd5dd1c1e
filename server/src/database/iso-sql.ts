/** A time as the API gives it. In a long list, parsing dates only to print them takes a third of the time. */
export const isoOf = (timestamp: string): string =>
  `to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
