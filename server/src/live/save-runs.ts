import {trailLengthOf, type RunUpdate} from '@midmar/core';
import type {EntityManager} from 'typeorm';
import {queryPrepared} from '../database/query-prepared.ts';
import {timestampOf} from '../fix-log/epoch-sql.ts';
import type {Entry} from './entries.ts';
import {roundsOf, type StartedRound} from './started-round.ts';

export interface RunChange {
  round: StartedRound;
  /** As stored. */
  entry: Entry;
  update: RunUpdate;
}

const keptLengthOf = ({update}: RunChange) =>
  update.points[0]?.trailIndex ?? update.trailLength;

// Searching back from the newest point reads only the tail, however long the round has run.
const CUT_TAILS = `
  WITH tail AS MATERIALIZED (
    SELECT "roundId", lane, (
      SELECT seq FROM round_points point
      WHERE (point."roundId", point.lane, point."trailIndex") = (cut."roundId", cut.lane, cut.kept)
      ORDER BY seq DESC LIMIT 1
    )
    FROM json_to_recordset($1) AS cut ("roundId" uuid, lane smallint, kept integer)
  )
  DELETE FROM round_points point USING tail
  WHERE point."roundId" = tail."roundId" AND point.seq >= tail.seq AND point.lane = tail.lane`;

const cutTails = async (manager: EntityManager, changes: RunChange[]) => {
  const cuts = changes
    .filter(
      each => keptLengthOf(each) < trailLengthOf(each.entry.state.measure),
    )
    .map(each => ({
      roundId: each.round.id,
      lane: each.entry.lane,
      kept: keptLengthOf(each),
    }));
  if (cuts.length > 0) {
    await manager.query(CUT_TAILS, [JSON.stringify(cuts)]);
  }
};

const SAVE = `
  WITH counters AS (
    UPDATE rounds SET "lastSeq" = saved."lastSeq", version = saved.version
    FROM json_to_recordset($1) AS saved (id uuid, "lastSeq" integer, version integer)
    WHERE rounds.id = saved.id
  ), entries AS (
    INSERT INTO round_entries
    SELECT * FROM json_populate_recordset(NULL::round_entries, $2)
    ON CONFLICT ("roundId", "deviceId") DO UPDATE SET state = excluded.state, version = excluded.version
  )
  INSERT INTO round_points ("roundId", seq, lane, "trailIndex", t, lat, lng, "speedMs", "distanceM")
  SELECT "roundId", seq, lane, "trailIndex", ${timestampOf('t')}, lat, lng, "speedMs", "distanceM"
  FROM json_to_recordset($3) AS point (
    "roundId" uuid, seq integer, lane smallint, "trailIndex" integer,
    t float8, lat float8, lng float8, "speedMs" float8, "distanceM" float8
  )`;

/** Stores states and points, and counts each locked round's `lastSeq` and `version` on in place. */
export const saveRuns = async (
  manager: EntityManager,
  changes: RunChange[],
): Promise<void> => {
  if (changes.length === 0) {
    return;
  }
  await cutTails(manager, changes);
  const points = changes.flatMap(({round, entry, update}) =>
    update.points.map(point => ({
      roundId: round.id,
      seq: ++round.lastSeq,
      lane: entry.lane,
      ...point,
    })),
  );
  const counters = roundsOf(changes).map(round => ({
    id: round.id,
    lastSeq: round.lastSeq,
    version: ++round.version,
  }));
  const entries = changes.map(({round, entry, update}) => ({
    roundId: round.id,
    camelId: entry.camelId,
    deviceId: entry.deviceId,
    lane: entry.lane,
    version: round.version,
    state: update.state,
  }));
  await queryPrepared(
    manager,
    SAVE,
    [counters, entries, points].map(rows => JSON.stringify(rows)),
  );
};
