import {
  createApi,
  EDITED_AT_HEADER,
  editTimeOf,
  Refusal,
  type DeviceType,
  type ErrorBody,
  type Fix,
} from '@midmar/core';
import axios from 'axios';
import {createDeviceRoutes} from './devices.ts';
import {createLink, type Request} from './link.ts';
import {liveRoutes, track} from './live.ts';
import {raceRoutes} from './races.ts';
import {iso, type Call, type Routes} from './routing.ts';
import {createSignIn} from './signIn.ts';
import {createSocketClass} from './socket.ts';
import {stableRoutes} from './stable.ts';

/** A stand-in for the server in the app's Jest tests. dev/test/contract.test.ts holds it to the real one. */
export const createMemoryServer = (now = () => Date.now()) => {
  const signIn = createSignIn();
  const inventory = new Map<string, DeviceType>();
  const routes: Routes = {
    ...signIn.routes,
    ...stableRoutes,
    ...createDeviceRoutes(inventory, signIn.accounts),
    ...raceRoutes,
    ...liveRoutes,
  };

  const handle = ({route, id, input, headers}: Request) => {
    const editedAt = headers[EDITED_AT_HEADER];
    const call: Call = {
      id,
      input,
      token: headers.authorization?.replace('Bearer ', '') ?? '',
      now: now(),
      time: editTimeOf(editedAt ? Date.parse(editedAt) : undefined, now()),
    };
    if (signIn.openRoutes[route]) {
      return signIn.openRoutes[route](call);
    }
    if (!routes[route]) {
      throw new Refusal('not_found');
    }
    return routes[route](signIn.holderOf(call.token), call);
  };

  /** Rejects a refusal with an error that has its `status` and its body's fields. */
  const apiWith = (headers: Record<string, string> = {}) => {
    const {adapter} = createLink(handle, now);
    const http = axios.create({adapter, headers});
    return createApi(async request => {
      const {status, data} = await http.request<unknown>(request);
      if (status >= 400) {
        throw Object.assign(new Error(), data as ErrorBody, {status});
      }
      return data;
    });
  };

  return {
    /** A test adds or replaces here the routes that it needs, such as `GET /camels/:id/form`. */
    routes,
    api: apiWith(),
    /** One phone's way to the server: its `ServerLink`, with the knobs that spoil it. */
    connect: () => {
      const link = createLink(handle, now);
      const WebSocket = createSocketClass(signIn.holderOf, link);
      return Object.assign(link, {url: 'https://memory.invalid', WebSocket});
    },
    /** Puts an unclaimed device in the inventory, and gives its serial. */
    provision: (type: DeviceType = 'trackerB') => {
      const serial = `SERIAL${inventory.size + 1}`;
      inventory.set(serial, type);
      return serial;
    },
    /** Registers a new owner, for a test to act as from outside the app. */
    signUp: async (email = `owner${signIn.accounts.size + 1}@example.com`) => {
      const credentials = {email, password: 'a long test password'};
      const {token, user} = await apiWith().auth.register(credentials);
      const authorization = `Bearer ${token}`;
      const account = signIn.holderOf(token);
      return {
        credentials,
        user,
        account,
        api: apiWith({authorization}),
        editingAt: (at: number) =>
          apiWith({authorization, [EDITED_AT_HEADER]: iso(at)}),
        /** Fixes of a camel in the live round. */
        track: (camelId: string, fixes: Fix[]) =>
          track(account, camelId, fixes, now()),
        /** Ends every sign-in but this one. */
        revokeOtherTokens: () => signIn.revokeTokens(account, token),
      };
    },
  };
};
