import type {MigrationInterface, QueryRunner} from 'typeorm';

export class Push1799000004200 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE push_feeds (
        "ownerId" uuid PRIMARY KEY CONSTRAINT push_feeds_owner_fk REFERENCES users ON DELETE CASCADE,
        "lastSeq" integer NOT NULL
      );

      CREATE TABLE push_messages (
        "ownerId" uuid CONSTRAINT push_messages_owner_fk REFERENCES users ON DELETE CASCADE,
        seq integer,
        title text NOT NULL,
        body text NOT NULL,
        target jsonb NOT NULL,
        "sentAt" timestamptz NOT NULL,
        PRIMARY KEY ("ownerId", seq)
      );
      CREATE INDEX push_messages_sent ON push_messages ("sentAt");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE push_messages, push_feeds');
  }
}
