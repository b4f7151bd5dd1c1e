import {randomUUID} from 'node:crypto';
import {createApi, EDITED_AT_HEADER} from '@midmar/core';
import axios from 'axios';

export const TEST_PASSWORD = 'a long test password';

/**
 * `api` rejects a refusal with an error that has `status`, `headers` and the body's fields.
 * `http` is the bare client, which resolves whatever the status.
 */
export const clientOf = (
  url: string,
  token?: string,
  headers: Record<string, string> = {},
) => {
  const http = axios.create({
    baseURL: url,
    proxy: false,
    validateStatus: null,
    headers: {...headers, ...(token && {authorization: `Bearer ${token}`})},
  });
  const api = createApi(async request => {
    const reply = await http.request<unknown>(request);
    if (reply.status < 400) {
      return reply.data;
    }
    const body: unknown = Buffer.isBuffer(reply.data)
      ? JSON.parse(reply.data.toString())
      : reply.data;
    throw Object.assign(new Error(), body, {
      status: reply.status,
      headers: reply.headers,
    });
  });
  return {http, api};
};

/** Registers a new owner. `editingAt` gives their API as a phone replaying an edit made at that time. */
export const signUpAt = async (
  url: string,
  headers?: Record<string, string>,
) => {
  const email = `${randomUUID()}@example.com`;
  const {token, user} = await clientOf(
    url,
    undefined,
    headers,
  ).api.auth.register({
    email,
    password: TEST_PASSWORD,
  });
  return {
    ...clientOf(url, token),
    email,
    token,
    user,
    editingAt: (at: number) =>
      clientOf(url, token, {[EDITED_AT_HEADER]: new Date(at).toISOString()})
        .api,
  };
};
