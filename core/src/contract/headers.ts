/** Request header: when the edit was made, in ISO 8601 on the server's clock. Absent means now. */
export const EDITED_AT_HEADER = 'x-edited-at';

/** Reply header: the server's clock in ISO 8601, by which the app corrects the phone's. */
export const SERVER_TIME_HEADER = 'x-server-time';
