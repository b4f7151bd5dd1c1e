import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Commands1799000004100 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE commands (
        id uuid PRIMARY KEY,
        "ownerId" uuid NOT NULL,
        "deviceId" uuid NOT NULL CONSTRAINT commands_device_fk REFERENCES devices ON DELETE CASCADE,
        seq integer NOT NULL,
        kind text NOT NULL,
        payload jsonb NOT NULL,
        status text NOT NULL,
        failure text,
        "createdAt" timestamptz NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        "deadlineAt" timestamptz NOT NULL,
        "deliveredAt" timestamptz,
        "answeredAt" timestamptz,
        "carriedOut" boolean NOT NULL
      );
      CREATE UNIQUE INDEX commands_device ON commands ("deviceId", seq);
      CREATE INDEX commands_pending ON commands ("deviceId") WHERE status = 'pending';
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE commands');
  }
}
