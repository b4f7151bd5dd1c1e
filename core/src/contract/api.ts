import type {input as In} from 'zod';
import type * as account from './account.ts';
import type * as camels from './camels.ts';
import type * as commands from './commands.ts';
import type * as link from './deviceLink.ts';
import type * as devices from './devices.ts';
import type {FeedQuery, RoundFeed} from './feed.ts';
import type * as form from './form.ts';
import type * as notes from './notes.ts';
import type {PackedFeed} from './packedFeed.ts';
import type {pageQuerySchema} from './paging.ts';
import type * as races from './races.ts';
import type * as results from './results.ts';
import type * as rounds from './rounds.ts';
import type * as training from './training.ts';

/** Shaped so that axios takes it as it is. */
export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: object;
  data?: unknown;
  headers?: Record<string, string>;
  responseType?: 'arraybuffer';
}

/** Makes the request and resolves with the reply's body. */
export type Transport = (request: ApiRequest) => Promise<unknown>;

type FeedCursor = Partial<Omit<FeedQuery, 'packed'>>;

/** Every route as a typed call, over whatever transport the caller has. */
export const createApi = (transport: Transport) => {
  const send = <T>(request: ApiRequest) => transport(request) as Promise<T>;
  const get = <T>(url: string, params?: object) =>
    send<T>({method: 'GET', url, params});
  const post = <T = void>(url: string, data: unknown = {}) =>
    send<T>({method: 'POST', url, data});
  const put = <T = void>(url: string, data: unknown) =>
    send<T>({method: 'PUT', url, data});
  const remove = <T = void>(url: string) => send<T>({method: 'DELETE', url});
  const download = (url: string, params: object) =>
    send<ArrayBuffer>({
      method: 'GET',
      url,
      params,
      responseType: 'arraybuffer',
    });

  interface Collection<T, New, Changes, Query> {
    list: (query?: In<Query>) => Promise<T[]>;
    get: (id: string) => Promise<T>;
    create: (body: In<New>) => Promise<T>;
    update: (id: string, changes: In<Changes>) => Promise<T>;
    remove: (id: string) => Promise<void>;
  }

  const collection = <T, New, Changes, Query = never>(
    path: string,
  ): Collection<T, New, Changes, Query> => ({
    list: query => get(path, query ?? undefined),
    get: id => get(`${path}/${id}`),
    create: body => post(path, body),
    update: (id, changes) => put(`${path}/${id}`, changes),
    remove: id => remove(`${path}/${id}`),
  });

  return {
    auth: {
      register: (body: In<typeof account.registrationSchema>) =>
        post<account.SignedIn>('/auth/register', body),
      login: (body: account.Credentials) =>
        post<account.SignedIn>('/auth/login', body),
      forgot: (body: account.ResetRequest) => post('/auth/forgot', body),
      reset: (body: account.PasswordReset) =>
        post<account.SignedIn>('/auth/reset', body),
      logout: () => post('/auth/logout'),
    },
    me: {
      get: () => get<account.User>('/me'),
      update: (changes: account.UserChanges) =>
        put<account.User>('/me', changes),
      changePassword: (body: account.PasswordChange) =>
        post('/me/password', body),
      registerPushToken: (body: account.PushRegistration) =>
        put('/me/push-token', body),
      erase: (body: account.AccountErasure) => post('/me/erase', body),
    },
    support: {
      create: (body: account.NewSupportMessage) =>
        post<account.SupportMessage>('/support', body),
    },
    /** Listed whole, oldest first. */
    camels: {
      ...collection<
        camels.Camel,
        typeof camels.newCamelSchema,
        typeof camels.camelChangesSchema,
        typeof camels.camelsQuerySchema
      >('/camels'),
      photo: (id: string, query: camels.PhotoQuery) =>
        download(`/camels/${id}/photo`, query),
      setPhoto: (id: string, image: ArrayBuffer) =>
        send<camels.Camel>({
          method: 'PUT',
          url: `/camels/${id}/photo`,
          data: image,
          headers: {'content-type': 'application/octet-stream'},
        }),
      removePhoto: (id: string) => remove<camels.Camel>(`/camels/${id}/photo`),
      form: (id: string) => get<form.CamelForm>(`/camels/${id}/form`),
      /** Newest first. */
      foundRuns: (id: string) =>
        get<training.FoundRun[]>(`/camels/${id}/found-runs`),
    },
    /** Listed newest first. */
    notes: collection<
      notes.Note,
      typeof notes.newNoteSchema,
      typeof notes.noteChangesSchema,
      typeof notes.notesQuerySchema
    >('/notes'),
    /** Listed whole, oldest first. */
    devices: {
      ...collection<
        devices.Device,
        typeof devices.deviceClaimSchema,
        typeof devices.deviceChangesSchema
      >('/devices'),
      addPhone: (body: devices.NewPhoneTracker) =>
        post<devices.PhoneTracker>('/devices/phone', body),
      renewPhoneSecret: (id: string) =>
        post<devices.PhoneTracker>(`/devices/${id}/secret`),
    },
    commands: {
      /** Newest first. */
      list: (deviceId: string, query?: In<typeof pageQuerySchema>) =>
        get<commands.DeviceCommand[]>(`/devices/${deviceId}/commands`, query),
      create: (deviceId: string, body: commands.NewCommand) =>
        post<commands.DeviceCommand>(`/devices/${deviceId}/commands`, body),
      get: (id: string) => get<commands.DeviceCommand>(`/commands/${id}`),
    },
    /** Listed by date, latest first. */
    races: collection<
      races.Race,
      typeof races.newRaceSchema,
      typeof races.raceChangesSchema,
      typeof races.racesQuerySchema
    >('/races'),
    /** Listed as their races are, and by `order` within a race. */
    rounds: {
      ...collection<
        rounds.Round,
        typeof rounds.newRoundSchema,
        typeof rounds.roundChangesSchema,
        typeof rounds.roundsQuerySchema
      >('/rounds'),
      start: (id: string) => post<rounds.Round>(`/rounds/${id}/start`),
      end: (id: string, body?: rounds.RoundEnding) =>
        post<rounds.Round>(`/rounds/${id}/end`, body),
      feed: (id: string, cursor?: FeedCursor) =>
        get<RoundFeed>(`/rounds/${id}/points`, cursor),
      packedFeed: (id: string, cursor?: FeedCursor) =>
        get<PackedFeed>(`/rounds/${id}/points`, {...cursor, packed: true}),
      /** Winner first. Empty until the round has finished. */
      stats: (id: string) => get<results.RoundStat[]>(`/rounds/${id}/stats`),
      statsOfMany: (ids: string[]) =>
        get<results.RoundStat[]>('/stats', {roundId: ids.join()}),
      export: (id: string, query: results.ExportQuery) =>
        download(`/rounds/${id}/export`, query),
    },
    runs: {
      /** Newest first. */
      list: (query?: In<typeof form.runsQuerySchema>) =>
        get<form.PastRun[]>('/runs', query),
      /** Fastest first. */
      ranking: (query: In<typeof form.rankingQuerySchema>) =>
        get<form.RankedCamel[]>('/runs/ranking', query),
      /** Shortest first. */
      distances: () => get<form.RacedDistance[]>('/runs/distances'),
    },
    training: {
      /** Answers with the round, live. */
      quickRun: (body: In<typeof training.quickRunSchema>) =>
        post<rounds.Round>('/training/quick-run', body),
      /** Answers with the round, finished. */
      recover: (body: In<typeof training.runRecoverySchema>) =>
        post<rounds.Round>('/training/recover', body),
    },
    /** The bearer token is the device's secret. */
    deviceLink: {
      report: (body: In<typeof link.deviceReportSchema>) =>
        post<link.ReportReply>('/device-link/reports', body),
      awaitCommands: (query?: link.CommandWaitQuery) =>
        get<link.CommandDelivery>('/device-link/commands', query),
    },
  };
};

export type Api = ReturnType<typeof createApi>;
