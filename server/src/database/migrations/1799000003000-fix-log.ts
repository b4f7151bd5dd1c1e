import type {MigrationInterface, QueryRunner} from 'typeorm';

// The server makes the day partitions as time passes.
export class FixLog1799000003000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE fix_sources (
        id serial PRIMARY KEY,
        "ownerId" uuid NOT NULL,
        "deviceId" uuid NOT NULL
      );
      CREATE INDEX fix_sources_owner ON fix_sources ("ownerId");
      CREATE UNIQUE INDEX fix_sources_device ON fix_sources ("deviceId");

      CREATE TABLE fixes (
        "sourceId" integer,
        "speedMs" real,
        t timestamptz,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        PRIMARY KEY ("sourceId", t)
      ) PARTITION BY RANGE (t);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE fixes, fix_sources');
  }
}
