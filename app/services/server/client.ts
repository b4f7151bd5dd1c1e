import {
  errorBodySchema,
  SERVER_TIME_HEADER,
  type ApiRequest,
} from '@midmar/core';
import axios, {type AxiosResponse} from 'axios';
import type {ServerLink} from '..';
import {ApiFailure, type Failure} from '../../models/failure';
import {createUploader} from './uploads';

const TIMEOUT_MS = 15_000;

/** The server read its clock at some moment between the phone's `sentAt` and `receivedAt`. */
export interface ClockReading {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
}

interface CallOptions {
  token?: string;
  onAnswer: (reading: ClockReading) => void;
  onSilence: () => void;
}

/** A refused download has its JSON as bytes. */
const bodyOf = ({data, config}: AxiosResponse<unknown>): unknown => {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(
      String.fromCharCode(...new Uint8Array(data as ArrayBuffer)),
    );
  } catch {
    return null;
  }
};

const silenceOf = (error: unknown): Failure =>
  axios.isCancel(error) ||
  (axios.isAxiosError(error) && error.code === 'ETIMEDOUT')
    ? {code: 'timeout', message: 'The server took too long'}
    : {code: 'offline', message: 'The server could not be reached'};

/** The one HTTP client. A call resolves with the reply's body or rejects with an `ApiFailure`. */
export const createClient = ({url, adapter}: ServerLink) => {
  const http = axios.create({
    baseURL: url,
    adapter,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    transitional: {clarifyTimeoutError: true},
  });
  const upload = createUploader(http, TIMEOUT_MS);

  let sentCount = 0;
  let latestAnswered = 0;

  return async (
    request: ApiRequest,
    {token, onAnswer, onSilence}: CallOptions,
  ): Promise<unknown> => {
    const number = ++sentCount;
    const unanswered = (error?: unknown) => {
      // An answer to a later request says more about the link than this silence.
      if (number > latestAnswered) {
        onSilence();
      }
      throw new ApiFailure(silenceOf(error));
    };
    const sentAt = Date.now();
    const send = request.data instanceof ArrayBuffer ? upload : http<unknown>;
    const reply = await send({
      ...request,
      headers: {...request.headers, authorization: token && `Bearer ${token}`},
    }).catch(unanswered);

    const serverTime = Date.parse(String(reply.headers[SERVER_TIME_HEADER]));
    // A proxy or a captive portal answers too, but without the server's clock.
    const isOurs = !Number.isNaN(serverTime);
    // A download may come from the phone's HTTP cache, with an old time on it.
    if (isOurs && !request.responseType) {
      latestAnswered = Math.max(latestAnswered, number);
      onAnswer({serverTime, sentAt, receivedAt: Date.now()});
    }
    if (isOurs && reply.status < 300) {
      return reply.data;
    }
    const refusal = errorBodySchema.safeParse(bodyOf(reply)).data;
    if (!refusal && !isOurs) {
      return unanswered();
    }
    throw new ApiFailure(
      refusal ?? {code: 'internal', message: `HTTP ${reply.status}`},
    );
  };
};

export type Client = ReturnType<typeof createClient>;
