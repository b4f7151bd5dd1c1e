import type {ErrorCode} from '@midmar/core';

/** Null if the server refuses the request for this reason. */
export const unless = <T>(code: ErrorCode, request: Promise<T>) =>
  request.catch((error: unknown) => {
    if ((error as {code?: string}).code !== code) {
      throw error;
    }
    return null;
  });
