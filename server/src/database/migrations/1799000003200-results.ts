import type {MigrationInterface, QueryRunner} from 'typeorm';

// The curve and the path make a row wide, so bests and rankings are read from an index alone.
export class Results1799000003200 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE results (
        "roundId" uuid CONSTRAINT results_round_fk REFERENCES rounds ON DELETE CASCADE,
        "camelId" uuid,
        "ownerId" uuid NOT NULL,
        "startedAt" timestamptz NOT NULL,
        "roundDistanceM" integer NOT NULL,
        rank smallint NOT NULL,
        finished boolean NOT NULL,
        timed boolean NOT NULL,
        "totalTimeS" double precision NOT NULL,
        "runningTimeS" double precision,
        "distanceM" double precision NOT NULL,
        "avgSpeedMs" double precision NOT NULL,
        "topSpeedMs" double precision NOT NULL,
        "lastKmSpeedMs" double precision,
        marks text[] NOT NULL,
        splits double precision[] NOT NULL,
        "gapSplits" integer[] NOT NULL,
        "lastStretch" json,
        curve json NOT NULL,
        path text NOT NULL,
        PRIMARY KEY ("roundId", "camelId")
      );
      CREATE INDEX results_camel_started ON results ("camelId", "startedAt");
      CREATE INDEX results_owner_started ON results ("ownerId", "startedAt");
      CREATE INDEX results_times ON results ("ownerId", "roundDistanceM", "camelId", "startedAt")
        INCLUDE ("roundId", "totalTimeS", "runningTimeS", "lastKmSpeedMs", timed);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE results');
  }
}
