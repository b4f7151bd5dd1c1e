import {Refusal, SERVER_TIME_HEADER} from '@midmar/core';
import {AxiosError, type AxiosAdapter} from 'axios';
import {iso} from './routing.ts';

export interface Request {
  /** Such as `PUT /camels/:id`. */
  route: string;
  id: string;
  input: unknown;
  headers: Record<string, string | undefined>;
}

/**
 * What befalls one request. A `Refusal` answers in the route's place.
 * `until` holds back a reply that the server has already made.
 */
type Fault =
  | 'drop'
  | 'loseReply'
  | 'repeat'
  | 'hang'
  | 'portal'
  | 'badGateway'
  | Refusal
  | {until: Promise<unknown>};

const ID = /[0-9a-f-]{36}/;
const PAGE_STATUS = {portal: 200, badGateway: 502};

const onTheWire = (body: unknown, asBytes: boolean) => {
  if (typeof body === 'object' && body && 'byteLength' in body) {
    return body;
  }
  const json = body === undefined ? '' : JSON.stringify(body);
  return asBytes ? new TextEncoder().encode(json).buffer : json;
};

/** One phone's HTTP connection, which a test can cut or spoil. */
export const createLink = (
  handle: (request: Request) => unknown,
  now: () => number,
) => {
  const link = {
    online: true,
    /** Asked for each request while the link is online. */
    fault: (() => undefined) as (request: Request) => Fault | undefined,
    /** All that were sent while online, in order. */
    requests: [] as Request[],
  };

  const answer = (request: Request, fault: Fault | undefined) => {
    try {
      if (fault instanceof Refusal) {
        throw fault;
      }
      if (fault === 'repeat') {
        handle(request);
      }
      return {status: 200, body: handle(request)};
    } catch (error) {
      if (error instanceof Refusal) {
        return error;
      }
      throw error;
    }
  };

  const adapter: AxiosAdapter = async config => {
    const [path = ''] = (config.url ?? '').split('?');
    const sent: unknown = config.data ?? JSON.stringify(config.params ?? {});
    const request: Request = {
      route: `${config.method?.toUpperCase() ?? ''} ${path.replace(ID, ':id')}`,
      id: ID.exec(path)?.[0] ?? '',
      input: typeof sent === 'string' ? JSON.parse(sent) : sent,
      headers: config.headers.toJSON(true),
    };
    const fault = link.online ? link.fault(request) : 'drop';
    if (link.online) {
      link.requests.push(request);
    }
    const reply = {config, statusText: '', headers: {}};

    if (fault === 'hang') {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timed out', AxiosError.ETIMEDOUT);
    }
    if (fault === 'portal' || fault === 'badGateway') {
      return {...reply, status: PAGE_STATUS[fault], data: '<html></html>'};
    }
    const answered = fault !== 'drop' && answer(request, fault);
    if (!answered || fault === 'loseReply') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    const data = onTheWire(
      answered.body,
      config.responseType === 'arraybuffer',
    );
    const headers = {[SERVER_TIME_HEADER]: iso(now())};
    if (typeof fault === 'object' && 'until' in fault) {
      await fault.until;
    }
    return {...reply, status: answered.status, data, headers};
  };

  return Object.assign(link, {adapter});
};
