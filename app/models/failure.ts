import {
  Refusal,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@midmar/core';

export type FailureCode = ErrorCode | 'offline' | 'timeout' | 'storage_failed';

/** Why something could not be done: the server's refusal, or the phone's own reason. */
export interface Failure extends Omit<ErrorBody, 'code'> {
  code: FailureCode;
}

/** What every action rejects with. */
export class ApiFailure extends Error {
  readonly body: Failure;

  constructor(body: Failure) {
    super(body.message);
    this.body = body;
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof ApiFailure
    ? error.body
    : {code: 'internal', message: String(error)};

/** A refusal that the phone can give without asking the server. */
export const refusal = (code: ErrorCode, details?: ErrorDetails) =>
  new ApiFailure(new Refusal(code, details).body);
