import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Accounts1799000000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        "createdAt" timestamptz NOT NULL,
        "editStamps" jsonb NOT NULL DEFAULT '{}',
        email text NOT NULL,
        "passwordHash" text NOT NULL,
        "displayName" text NOT NULL,
        language text NOT NULL,
        "speedUnit" text NOT NULL,
        "notifyRoundStart" boolean NOT NULL,
        "notifyRoundEnd" boolean NOT NULL,
        "notifyLowBattery" boolean NOT NULL
      );
      CREATE UNIQUE INDEX users_email ON users (email);

      CREATE TABLE sessions (
        "tokenDigest" text PRIMARY KEY,
        "ownerId" uuid NOT NULL CONSTRAINT sessions_owner_fk REFERENCES users ON DELETE CASCADE,
        "pushToken" text,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX sessions_owner ON sessions ("ownerId");
      CREATE UNIQUE INDEX sessions_push_token ON sessions ("pushToken");

      CREATE TABLE password_resets (
        "ownerId" uuid PRIMARY KEY CONSTRAINT password_resets_owner_fk REFERENCES users ON DELETE CASCADE,
        "codeHash" text,
        "expiresAt" timestamptz,
        "triesLeft" smallint NOT NULL
      );

      CREATE TABLE tombstones (
        "ownerId" uuid CONSTRAINT tombstones_owner_fk REFERENCES users ON DELETE CASCADE,
        id uuid,
        PRIMARY KEY ("ownerId", id)
      );
      CREATE INDEX tombstones_id ON tombstones (id);

      CREATE TABLE throttle_counts (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE throttle_counts, tombstones, password_resets, sessions, users',
    );
  }
}
