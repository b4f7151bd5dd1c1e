import {randomUUID} from 'node:crypto';
import {Inject, Injectable, Logger} from '@nestjs/common';
import type {NodemailerError, SendMailOptions, Transporter} from 'nodemailer';
import {DataSource, LessThanOrEqual, type EntityManager} from 'typeorm';
import {Clock} from '../platform/clock.ts';
import {SETTINGS, type Settings} from '../platform/settings.ts';
import {Sweeper} from '../platform/sweeper.ts';
import {QueuedMailEntity, type MailKind} from './queued-mail.entity.ts';
import {smtpOf} from './smtp.ts';

const SWEEP_EVERY_MS = 1000;
/** How long a process has to send a mail before it is taken to have died. */
const CLAIM_MS = 5 * 60_000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 15 * 60_000;
/** Even a permanent refusal is retried this long, since a wrongly set up relay gives one too. */
const GIVE_UP_AFTER_MS = 3 * 24 * 3_600_000;

/** Gives null if there is no longer anything to say. */
type Composer = (aboutId: string) => Promise<SendMailOptions | null>;

/** Sends each queued mail at least once, from whichever process gets to it. */
@Injectable()
export class Outbox {
  private readonly logger = new Logger(Outbox.name);
  private readonly composers = {} as Record<MailKind, Composer>;

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    sweeper: Sweeper,
    @Inject(SETTINGS) settings: Settings,
  ) {
    const smtp = smtpOf(settings);
    if (smtp) {
      sweeper.every(SWEEP_EVERY_MS, 'send mail', stopping =>
        this.sendDue(smtp, stopping),
      );
    } else {
      this.logger.warn(
        'SMTP_URL is not set, so reset codes and support mail stay queued',
      );
    }
  }

  /** Call it from a constructor. */
  composeWith(kind: MailKind, composer: Composer): void {
    this.composers[kind] = composer;
  }

  /** Takes the place of any unsent mail about the same record. */
  async queue(
    manager: EntityManager,
    mail: Pick<QueuedMailEntity, 'ownerId' | 'kind' | 'aboutId'>,
  ): Promise<void> {
    const now = this.clock.date();
    await manager.upsert(
      QueuedMailEntity,
      {...mail, id: randomUUID(), failures: 0, dueAt: now, createdAt: now},
      ['kind', 'aboutId'],
    );
  }

  private async sendDue(
    smtp: Transporter,
    stopping: AbortSignal,
  ): Promise<void> {
    while (!stopping.aborted) {
      const mail = await this.claimNext();
      if (!mail || !(await this.send(smtp, mail))) {
        return;
      }
    }
  }

  /** The claim is committed before sending, so no lock waits on a slow SMTP server. */
  private claimNext(): Promise<QueuedMailEntity | null> {
    return this.database.transaction(async manager => {
      const mail = await manager.findOne(QueuedMailEntity, {
        where: {dueAt: LessThanOrEqual(this.clock.date())},
        order: {failures: 'ASC', dueAt: 'ASC'},
        lock: {mode: 'pessimistic_write', onLocked: 'skip_locked'},
      });
      if (mail) {
        await manager.update(QueuedMailEntity, mail.id, {
          dueAt: new Date(this.clock.now() + CLAIM_MS),
        });
      }
      return mail;
    });
  }

  /** Tells whether the SMTP server answered, and so is worth another mail now. */
  private async send(
    smtp: Transporter,
    mail: QueuedMailEntity,
  ): Promise<boolean> {
    try {
      const message = await this.composers[mail.kind](mail.aboutId);
      if (message) {
        await smtp.sendMail(message);
      }
    } catch (error) {
      const failure = error as NodemailerError;
      await this.putBack(mail, failure);
      return failure.responseCode !== undefined;
    }
    await this.database.manager.delete(QueuedMailEntity, mail.id);
    return true;
  }

  private async putBack(
    {id, kind, failures, createdAt}: QueuedMailEntity,
    err: NodemailerError,
  ): Promise<void> {
    const {manager} = this.database;
    const now = this.clock.now();
    if (err.permanent && now - createdAt.getTime() >= GIVE_UP_AFTER_MS) {
      await manager.delete(QueuedMailEntity, id);
      this.logger.error({msg: 'Mail refused for good', kind, err});
      return;
    }
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    await manager.update(QueuedMailEntity, id, {
      failures: failures + 1,
      dueAt: new Date(now + waitMs),
    });
    this.logger.warn({msg: 'Mail not sent yet', kind, waitMs, err});
  }
}
