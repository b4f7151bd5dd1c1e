import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Fittings1799000004000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE fittings (
        id uuid PRIMARY KEY,
        "ownerId" uuid NOT NULL CONSTRAINT fittings_owner_fk REFERENCES users ON DELETE CASCADE,
        "deviceId" uuid,
        "camelId" uuid,
        at timestamptz NOT NULL,
        until timestamptz
      );
      CREATE INDEX fittings_owner ON fittings ("ownerId", until);
      CREATE INDEX fittings_device ON fittings ("deviceId", until);
      CREATE INDEX fittings_camel ON fittings ("camelId", until);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE fittings');
  }
}
