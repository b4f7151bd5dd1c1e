import type {MigrationInterface, QueryRunner} from 'typeorm';

// A trigger deletes a round's points, since a foreign key would cost a lookup for each point stored.
export class LiveRounds1799000003100 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE round_entries (
        "roundId" uuid CONSTRAINT round_entries_round_fk REFERENCES rounds ON DELETE CASCADE,
        "camelId" uuid NOT NULL,
        "deviceId" uuid,
        version integer NOT NULL,
        lane smallint NOT NULL,
        state json NOT NULL,
        PRIMARY KEY ("roundId", "deviceId")
      ) WITH (fillfactor = 50);

      CREATE TABLE round_points (
        "roundId" uuid,
        seq integer,
        "trailIndex" integer NOT NULL,
        t timestamptz NOT NULL,
        lat double precision NOT NULL,
        lng double precision NOT NULL,
        "speedMs" double precision NOT NULL,
        "distanceM" double precision NOT NULL,
        lane smallint NOT NULL,
        PRIMARY KEY ("roundId", seq)
      );

      CREATE FUNCTION delete_round_points() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        DELETE FROM round_points WHERE "roundId" = OLD.id;
        RETURN NULL;
      END $$;
      CREATE TRIGGER rounds_delete_points AFTER DELETE ON rounds
        FOR EACH ROW EXECUTE FUNCTION delete_round_points();
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP FUNCTION delete_round_points CASCADE;
      DROP TABLE round_points, round_entries;
    `);
  }
}
