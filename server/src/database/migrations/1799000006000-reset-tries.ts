import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ResetTries1799000006000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE password_resets DROP "triesLeft"');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'ALTER TABLE password_resets ADD "triesLeft" smallint NOT NULL DEFAULT 0',
    );
  }
}
