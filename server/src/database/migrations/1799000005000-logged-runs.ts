import type {MigrationInterface, QueryRunner} from 'typeorm';

export class LoggedRuns1799000005000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      ALTER TABLE devices ADD "unscannedFrom" timestamptz;
      ALTER TABLE fix_sources ADD "unscannedFrom" timestamptz;
      CREATE INDEX fix_sources_unscanned ON fix_sources ("unscannedFrom");

      CREATE TABLE logged_runs (
        "sourceId" integer CONSTRAINT logged_runs_source_fk REFERENCES fix_sources ON DELETE CASCADE,
        "endedAt" timestamptz,
        "brokeAt" timestamptz NOT NULL,
        "distanceM" double precision NOT NULL,
        "avgSpeedMs" double precision NOT NULL,
        "hasGap" boolean NOT NULL,
        PRIMARY KEY ("sourceId", "endedAt")
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE logged_runs;
      ALTER TABLE fix_sources DROP "unscannedFrom";
      ALTER TABLE devices DROP "unscannedFrom";
    `);
  }
}
