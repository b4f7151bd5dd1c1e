import type {DeviceCommand} from '@midmar/core';

/** Whole seconds until the server will take another trigger. The server has the last word. */
export const whipWaitS = (
  last: DeviceCommand | undefined,
  whipIntervalS: number,
  now: number,
): number => {
  if (!last) {
    return 0;
  }
  const {failure, createdAt, expiresAt, ackAt} = last;
  const restsFrom =
    failure === 'not_delivered'
      ? Date.parse(createdAt)
      : Math.min(Date.parse(ackAt ?? expiresAt), Date.parse(expiresAt));
  return Math.max(0, Math.ceil((restsFrom - now) / 1000 + whipIntervalS));
};
