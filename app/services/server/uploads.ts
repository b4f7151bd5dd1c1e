import type {AxiosInstance, AxiosRequestConfig} from 'axios';

const LONGEST_STALL_MS = 120_000;

/** On a thin link a photo needs minutes, so an upload fails only when no byte has gone up for a while. */
export const createUploader = (http: AxiosInstance, firstStallMs: number) => {
  let stallMs = firstStallMs;

  return async (config: AxiosRequestConfig) => {
    const stall = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const expectProgress = () => {
      clearTimeout(timer);
      timer = setTimeout(() => stall.abort(), stallMs);
    };
    expectProgress();
    try {
      return await http.request<unknown>({
        ...config,
        timeout: 0,
        signal: stall.signal,
        onUploadProgress: expectProgress,
      });
    } finally {
      clearTimeout(timer);
      // The phone's send buffer can take a whole photo, and shows no progress while it drains.
      if (stall.signal.aborted) {
        stallMs = Math.min(2 * stallMs, LONGEST_STALL_MS);
      }
    }
  };
};
