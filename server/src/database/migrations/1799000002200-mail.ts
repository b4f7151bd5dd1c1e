import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Mail1799000002200 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE queued_mail (
        id uuid PRIMARY KEY,
        "ownerId" uuid NOT NULL CONSTRAINT queued_mail_owner_fk REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        "aboutId" uuid NOT NULL,
        failures integer NOT NULL,
        "dueAt" timestamptz NOT NULL,
        "createdAt" timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX queued_mail_about ON queued_mail (kind, "aboutId");
      CREATE INDEX queued_mail_due ON queued_mail ("dueAt");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE queued_mail');
  }
}
