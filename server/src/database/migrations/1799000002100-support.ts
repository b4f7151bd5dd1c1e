import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Support1799000002100 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE support_messages (
        id uuid PRIMARY KEY,
        "ownerId" uuid NOT NULL CONSTRAINT support_messages_owner_fk REFERENCES users ON DELETE CASCADE,
        text text NOT NULL,
        "appVersion" text,
        "createdAt" timestamptz NOT NULL
      );
      CREATE INDEX support_messages_owner ON support_messages ("ownerId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE support_messages');
  }
}
