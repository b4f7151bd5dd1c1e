import {randomUUID} from 'node:crypto';
import {Inject, Injectable} from '@nestjs/common';
import type {NewSupportMessage, SupportMessage} from '@midmar/core';
import type {SendMailOptions} from 'nodemailer';
import {DataSource} from 'typeorm';
import {ACCOUNT_LIMITS} from '../auth/limits.ts';
import {Outbox} from '../mail/outbox.ts';
import {Clock} from '../platform/clock.ts';
import {SETTINGS, type Settings} from '../platform/settings.ts';
import {Throttle} from '../platform/throttle.ts';
import {findRepeat, writeAsOwner} from '../records/ownership.ts';
import {UserEntity} from '../users/user.entity.ts';
import {SupportMessageEntity} from './support-message.entity.ts';

const toSupportMessage = (message: SupportMessageEntity): SupportMessage => ({
  id: message.id,
  userId: message.ownerId,
  text: message.text,
  createdAt: message.createdAt.toISOString(),
});

@Injectable()
export class SupportService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
    private readonly outbox: Outbox,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {
    outbox.composeWith('supportMessage', id => this.mailAbout(id));
  }

  async create(
    ownerId: string,
    {id, text, appVersion}: NewSupportMessage,
  ): Promise<SupportMessage> {
    await this.throttle.spend(ACCOUNT_LIMITS.supportMessagesByAccount, ownerId);
    return writeAsOwner(this.database, ownerId, async manager => {
      const repeat = await findRepeat(
        manager,
        SupportMessageEntity,
        ownerId,
        id,
      );
      if (repeat) {
        return toSupportMessage(repeat);
      }
      const message = manager.create(SupportMessageEntity, {
        id: id ?? randomUUID(),
        ownerId,
        text,
        appVersion: appVersion || null,
        createdAt: this.clock.date(),
      });
      await manager.insert(SupportMessageEntity, message);
      await this.outbox.queue(manager, {
        ownerId,
        kind: 'supportMessage',
        aboutId: message.id,
      });
      return toSupportMessage(message);
    });
  }

  /** Plain text, with nothing of the user's in a header but their validated address. */
  private async mailAbout(id: string): Promise<SendMailOptions> {
    const {manager} = this.database;
    const message = await manager.findOneByOrFail(SupportMessageEntity, {id});
    const user = await manager.findOneByOrFail(UserEntity, {
      id: message.ownerId,
    });
    return {
      to: this.settings.SUPPORT_EMAIL,
      replyTo: user.email,
      subject: `Midmar support: ${user.email}`,
      text: [
        `Name: ${user.displayName}`,
        `Language: ${user.language}`,
        `App version: ${message.appVersion ?? 'not given'}`,
        `Received: ${message.createdAt.toISOString()}`,
        '',
        message.text,
      ].join('\n'),
    };
  }
}
