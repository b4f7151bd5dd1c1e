import {
  type Api,
  createApi,
  errorBodySchema,
  type Fix,
  type ReportedFix,
} from '@midmar/core';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 40_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 5000;

export const reportedFixOf = ({t, lat, lng, speedMs}: Fix): ReportedFix => ({
  t: new Date(t).toISOString(),
  lat,
  lng,
  speedMs,
});

/** The device link as one device sees it, until `signal` cuts it. */
export const openLink = (
  url: string,
  secret: string,
  signal: AbortSignal,
): Api['deviceLink'] => {
  const http = axios.create({
    baseURL: url,
    headers: {authorization: `Bearer ${secret}`},
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });
  return createApi(async request => (await http.request<unknown>(request)).data)
    .deviceLink;
};

/** How long to wait after the nth failure in a row. Null if asking again cannot help. */
export const retryDelayMs = (
  error: unknown,
  failures: number,
): number | null => {
  if (!axios.isAxiosError(error)) {
    return null;
  }
  const {status = 503, headers} = error.response ?? {};
  if (status < 500 && status !== 408 && status !== 429) {
    return null;
  }
  return (
    Number(headers?.['retry-after']) * 1000 ||
    Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS)
  );
};

/** The server's own message, if it sent one. */
export const reasonOf = (error: unknown): string => {
  const refusal = axios.isAxiosError(error)
    ? errorBodySchema.safeParse(error.response?.data).data
    : undefined;
  return (
    refusal?.message ?? (error instanceof Error ? error.message : String(error))
  );
};
