import type {MigrationInterface, QueryRunner} from 'typeorm';

// Reports rewrite device and round rows all the time. Spare room in each page spares their indexes.
export class Stable1799000001000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE camels (
        id uuid PRIMARY KEY,
        "createdAt" timestamptz NOT NULL,
        "editStamps" jsonb NOT NULL DEFAULT '{}',
        "ownerId" uuid NOT NULL CONSTRAINT camels_owner_fk REFERENCES users ON DELETE CASCADE,
        name text NOT NULL,
        sex text NOT NULL,
        "birthYear" smallint,
        breed text,
        "registrationNo" text,
        "microchipNo" text,
        "ownerLabel" text,
        "photoVersion" text,
        deleted boolean NOT NULL DEFAULT false,
        "updatedAt" timestamptz NOT NULL
      );
      CREATE INDEX camels_owner ON camels ("ownerId");

      CREATE TABLE hardware (
        serial text PRIMARY KEY,
        type text NOT NULL,
        "secretDigest" text NOT NULL,
        "everClaimed" boolean NOT NULL DEFAULT false,
        "createdAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX hardware_secret ON hardware ("secretDigest");

      CREATE TABLE devices (
        id uuid PRIMARY KEY,
        "createdAt" timestamptz NOT NULL,
        "editStamps" jsonb NOT NULL DEFAULT '{}',
        "ownerId" uuid NOT NULL CONSTRAINT devices_owner_fk REFERENCES users ON DELETE CASCADE,
        serial text NOT NULL CONSTRAINT devices_hardware_fk REFERENCES hardware,
        type text NOT NULL,
        "displayName" text NOT NULL,
        "camelId" uuid CONSTRAINT devices_camel_fk REFERENCES camels ON DELETE SET NULL,
        "takesFixesFrom" timestamptz,
        settings jsonb NOT NULL,
        "confirmedSettings" jsonb NOT NULL,
        reporting boolean NOT NULL DEFAULT true,
        "batteryPct" smallint,
        "lowBatteryTold" boolean NOT NULL DEFAULT false,
        "lastSeenAt" timestamptz,
        "lastFixAt" timestamptz,
        "lastLat" double precision,
        "lastLng" double precision,
        "burstSpent" real NOT NULL DEFAULT 0
      ) WITH (fillfactor = 50);
      CREATE UNIQUE INDEX devices_serial ON devices (serial);
      CREATE UNIQUE INDEX devices_camel ON devices ("camelId");
      CREATE INDEX devices_owner ON devices ("ownerId");

      CREATE TABLE races (
        id uuid PRIMARY KEY,
        "createdAt" timestamptz NOT NULL,
        "editStamps" jsonb NOT NULL DEFAULT '{}',
        "ownerId" uuid NOT NULL CONSTRAINT races_owner_fk REFERENCES users ON DELETE CASCADE,
        name text NOT NULL,
        date text NOT NULL,
        track text NOT NULL,
        kind text NOT NULL
      );
      CREATE INDEX races_owner_date ON races ("ownerId", date, "createdAt");

      CREATE TABLE rounds (
        id uuid PRIMARY KEY,
        "createdAt" timestamptz NOT NULL,
        "editStamps" jsonb NOT NULL DEFAULT '{}',
        "ownerId" uuid NOT NULL CONSTRAINT rounds_owner_fk REFERENCES users ON DELETE CASCADE,
        "raceId" uuid NOT NULL CONSTRAINT rounds_race_fk REFERENCES races ON DELETE CASCADE,
        "order" integer NOT NULL,
        name text NOT NULL,
        "distanceM" integer NOT NULL,
        "camelIds" uuid[] NOT NULL,
        status text NOT NULL,
        "startedAt" timestamptz,
        "endedAt" timestamptz,
        "deadlineAt" timestamptz,
        "lastSeq" integer NOT NULL DEFAULT 0,
        version integer NOT NULL DEFAULT 0
      ) WITH (fillfactor = 40);
      CREATE INDEX rounds_race ON rounds ("raceId");
      CREATE INDEX rounds_owner_started ON rounds ("ownerId", "startedAt");
      CREATE UNIQUE INDEX rounds_one_live ON rounds ("ownerId") WHERE status = 'live';
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE rounds, races, devices, hardware, camels');
  }
}
