import {randomInt} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {
  Refusal,
  RESET_CODE_LIFE_MIN,
  type PasswordReset,
  type ResetRequest,
  type SignedIn,
} from '@midmar/core';
import type {SendMailOptions} from 'nodemailer';
import {DataSource} from 'typeorm';
import {Outbox} from '../mail/outbox.ts';
import {Clock} from '../platform/clock.ts';
import {Throttle} from '../platform/throttle.ts';
import {writeAsOwner} from '../records/ownership.ts';
import {UserEntity} from '../users/user.entity.ts';
import {AuthService} from './auth.service.ts';
import {ACCOUNT_LIMITS, pairOf, RESET_CODE_DIGITS} from './limits.ts';
import {PasswordResetEntity} from './password-reset.entity.ts';
import {matchesSlowHash, setPassword, slowHashOf} from './passwords.ts';
import {resetMail} from './reset-mail.ts';
import {SessionsService} from './sessions.service.ts';

interface IssuedCode {
  ownerId: string;
  codeHash: string;
}

const randomCode = () =>
  String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');

@Injectable()
export class PasswordResetService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly throttle: Throttle,
    private readonly outbox: Outbox,
    private readonly sessions: SessionsService,
    private readonly auth: AuthService,
  ) {
    outbox.composeWith('passwordReset', ownerId => this.issueCode(ownerId));
  }

  /** Answers and throttles alike whether or not the account exists. */
  async request({email}: ResetRequest, address: string): Promise<void> {
    const limits = ACCOUNT_LIMITS.resetMails;
    await this.throttle.spend(limits.byAddress, address);
    await this.throttle.spend(limits.byPair, pairOf(email, address));
    if (!(await this.throttle.allows(limits.byAccount, email))) {
      // No refusal: the owner goes on with the code that is already in their mailbox.
      return;
    }
    const user = await this.database.manager.findOneBy(UserEntity, {email});
    if (!user) {
      return;
    }
    const ownerId = user.id;
    await writeAsOwner(this.database, ownerId, async manager => {
      await manager.upsert(
        PasswordResetEntity,
        {ownerId, codeHash: null, expiresAt: null},
        ['ownerId'],
      );
      await this.outbox.queue(manager, {
        ownerId,
        kind: 'passwordReset',
        aboutId: ownerId,
      });
    });
  }

  async reset(
    {email, code, password}: PasswordReset,
    address: string,
  ): Promise<SignedIn> {
    const {throttle} = this;
    const {wrongResetCodes: limits, failedSignIns} = ACCOUNT_LIMITS;
    const pair = pairOf(email, address);
    const issued = await throttle.countingRefusals(
      limits.byAddress,
      address,
      () =>
        throttle.countingRefusals(limits.byPair, pair, () =>
          this.checkCode(email, code),
        ),
    );
    // Guesses at the old password must not keep the owner's other phones out.
    await throttle.forget(failedSignIns.byPair, pair);
    await throttle.forget(failedSignIns.byAccount, email);
    const {ownerId} = issued;
    return writeAsOwner(this.database, ownerId, async manager => {
      if (!(await manager.existsBy(PasswordResetEntity, issued))) {
        throw new Refusal('wrong_reset_code');
      }
      await setPassword(manager, ownerId, password);
      await this.sessions.revoke(manager, {ownerId});
      return this.auth.admit(
        manager,
        await manager.findOneByOrFail(UserEntity, {id: ownerId}),
      );
    });
  }

  private async checkCode(email: string, code: string): Promise<IssuedCode> {
    const [issued] = await this.database.query<IssuedCode[]>(
      `SELECT "ownerId", "codeHash" FROM password_resets JOIN users ON id = "ownerId"
       WHERE email = $1 AND "expiresAt" > $2`,
      [email, this.clock.date()],
    );
    if (!(await matchesSlowHash(issued?.codeHash, code)) || !issued) {
      throw new Refusal('wrong_reset_code');
    }
    return issued;
  }

  /** The code is made as its mail leaves, so an SMTP outage does not use up its life. */
  private async issueCode(ownerId: string): Promise<SendMailOptions | null> {
    const {manager} = this.database;
    const code = randomCode();
    const {affected} = await manager.update(PasswordResetEntity, ownerId, {
      codeHash: await slowHashOf(code),
      expiresAt: new Date(this.clock.now() + RESET_CODE_LIFE_MIN * 60_000),
    });
    const user = await manager.findOneBy(UserEntity, {id: ownerId});
    return affected && user
      ? {to: user.email, ...resetMail(user.language, code)}
      : null;
  }
}
