import {Refusal} from '@midmar/core';

const RETRY_AFTER_S = 2;

/** The refusal for an outage, an overload or a shutdown. */
export const unavailable = (): Refusal =>
  new Refusal('unavailable', {retryAfterS: RETRY_AFTER_S});
