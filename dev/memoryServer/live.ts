import * as core from '@midmar/core';
import {liveRoundOf, tell, type Account} from './account.ts';
import {iso, read, type Routes} from './routing.ts';

const measured = ({startedAt, endedAt, distanceM}: core.Round) => ({
  startedAt: Date.parse(startedAt ?? ''),
  endedAt: endedAt === null ? null : Date.parse(endedAt),
  distanceM,
});

const fixesOf = ({tracking}: Account, round: core.Round, camelId: string) =>
  tracking.get(round.id)?.fixes.get(camelId) ?? [];

const standingsOf = (account: Account, round: core.Round, now: number) =>
  (round.startedAt ? round.camelIds : [])
    .map(camelId => {
      const fixes = fixesOf(account, round, camelId);
      const {state} = core.startRun(fixes, measured(round));
      return {
        camelId,
        signalLostAfterS: core.signalLostAfterS(),
        ...core.standingOf(state, measured(round), now),
      };
    })
    .sort(core.byPlace);

const statsOf = (account: Account, roundId: string): core.RoundStat[] => {
  const round = account.rounds.get(roundId);
  const standings =
    round.status === 'finished' ? standingsOf(account, round, Infinity) : [];
  return standings.map(({camelId, finished}, index) => ({
    roundId,
    camelId,
    ...core.measureRun(fixesOf(account, round, camelId), measured(round)),
    place: finished ? index + 1 : null,
    newBest: [],
  }));
};

const announce = (account: Account, round: core.Round, now: number) => {
  const isLive = round.status === 'live';
  const message: core.PushMessage = {
    seq: account.pushMessages.length + 1,
    title: isLive ? 'Round started' : 'Round ended',
    body: round.name,
    target: {
      screen: isLive ? 'liveRace' : 'raceResults',
      raceId: round.raceId,
      roundId: round.id,
    },
    sentAt: iso(now),
  };
  account.pushMessages.push(message);
  tell(account, {event: 'nudge', data: {subject: 'round', id: round.id}});
  tell(account, {event: 'push', data: message});
};

const finish = (account: Account, round: core.Round, now: number) => {
  round.status = 'finished';
  round.endedAt ??= iso(now);
  announce(account, round, now);
};

/** Takes a camel's fixes into the live round, as its tracker's report would. */
export const track = (
  account: Account,
  camelId: string,
  fixes: core.Fix[],
  now: number,
) => {
  const round = liveRoundOf(account);
  const tracking = round && account.tracking.get(round.id);
  if (!tracking) {
    throw new core.Refusal('round_not_live');
  }
  const logged = fixesOf(account, round, camelId);
  const {state} = core.startRun(logged, measured(round));
  const {points} = core.remeasureRun(state, fixes, measured(round), logged);
  tracking.fixes.set(camelId, [...logged, ...fixes]);
  tracking.points.push(...points.map(point => ({...point, camelId})));
  tracking.changedAt.set(camelId, ++tracking.version);
  tell(account, {event: 'nudge', data: {subject: 'feed', id: round.id}});
  if (standingsOf(account, round, now).every(({finished}) => finished)) {
    finish(account, round, now);
  }
};

const checkStart = (account: Account, {camelIds}: core.Round) => {
  const live = liveRoundOf(account);
  const camels = camelIds
    .filter(id => !account.devices.all().some(({camelId}) => camelId === id))
    .map(id => ({id, name: account.camels.get(id).name}));
  if (camelIds.length === 0) {
    throw new core.Refusal('round_has_no_camels');
  }
  if (camels.length > 0) {
    throw new core.Refusal('camels_without_device', {camels});
  }
  if (live) {
    throw new core.Refusal('another_round_live', {roundId: live.id});
  }
};

export const liveRoutes: Routes = {
  'POST /rounds/:id/start': (account, {id, now}) => {
    const round = account.rounds.get(id);
    if (round.status === 'finished') {
      throw new core.Refusal('round_not_draft');
    }
    if (round.status === 'draft') {
      checkStart(account, round);
      Object.assign(round, {status: 'live', startedAt: iso(now)});
      account.tracking.set(id, {
        fixes: new Map(),
        points: [],
        changedAt: new Map(),
        version: 0,
      });
      announce(account, round, now);
    }
    return round;
  },
  'POST /rounds/:id/end': (account, {id, input, now}) => {
    const {wait} = read(core.roundEndingSchema, input);
    const round = account.rounds.get(id);
    if (round.status === 'draft') {
      throw new core.Refusal('round_not_live');
    }
    round.endedAt ??= iso(now);
    if (round.status === 'live' && !wait) {
      finish(account, round, now);
    }
    return round;
  },
  /** Always packed, which is how the app asks for it. */
  'GET /rounds/:id/points': (account, {id, input, now}) => {
    const {afterSeq, afterVersion = -1} = read(core.feedQuerySchema, input);
    const round = account.rounds.get(id);
    const {
      points = [],
      changedAt,
      version = 0,
    } = account.tracking.get(id) ?? {};
    const page = points.slice(afterSeq, afterSeq + core.MAX_POINTS_PER_REPLY);
    const lastSeq = afterSeq + page.length;
    return core.packFeed(
      {
        status: round.status,
        serverTime: iso(now),
        startedAt: round.startedAt,
        endedAt: round.endedAt,
        points: page,
        standings: standingsOf(account, round, now).filter(
          ({camelId}) => (changedAt?.get(camelId) ?? 0) > afterVersion,
        ),
        lastSeq,
        version,
        more: lastSeq < points.length,
      },
      round.camelIds,
    );
  },
  'GET /rounds/:id/stats': (account, {id}) => statsOf(account, id),
  'GET /stats': (account, {input}) =>
    read(core.statsQuerySchema, input).roundId.flatMap(id =>
      statsOf(account, id),
    ),
};
