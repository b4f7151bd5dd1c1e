import type {MigrationInterface, QueryRunner} from 'typeorm';

export class NotesAndPhotos1799000002000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE notes (
        id uuid PRIMARY KEY,
        "createdAt" timestamptz NOT NULL,
        "editStamps" jsonb NOT NULL DEFAULT '{}',
        "ownerId" uuid NOT NULL CONSTRAINT notes_owner_fk REFERENCES users ON DELETE CASCADE,
        "camelId" uuid NOT NULL CONSTRAINT notes_camel_fk REFERENCES camels ON DELETE CASCADE,
        "raceId" uuid CONSTRAINT notes_race_fk REFERENCES races ON DELETE SET NULL,
        rating smallint NOT NULL,
        text text NOT NULL,
        arrival bigserial
      );
      CREATE INDEX notes_owner_written ON notes ("ownerId", "createdAt", arrival);
      CREATE INDEX notes_camel_ratings ON notes ("camelId", "createdAt", arrival, rating);
      CREATE INDEX notes_race ON notes ("raceId");

      CREATE TABLE photos (
        "camelId" uuid PRIMARY KEY CONSTRAINT photos_camel_fk REFERENCES camels ON DELETE CASCADE,
        "full" bytea NOT NULL,
        thumbnail bytea NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE photos, notes');
  }
}
