import {Body, Controller, Get, Post, Put} from '@nestjs/common';
import {
  accountErasureSchema,
  passwordChangeSchema,
  pushRegistrationSchema,
  userChangesSchema,
  userSchema,
  type AccountErasure,
  type EditTime,
  type PasswordChange,
  type PushRegistration,
  type User,
  type UserChanges,
} from '@midmar/core';
import {OwnerId, SignedInCaller} from '../auth/access.ts';
import {SessionsService, type Caller} from '../auth/sessions.service.ts';
import {EditedAt, Replies, RepliesEmpty} from '../http/decorators.ts';
import {UsersService} from './users.service.ts';

@Controller('me')
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
  ) {}

  @Get()
  @Replies(userSchema)
  get(@OwnerId() id: string): Promise<User> {
    return this.users.get(id);
  }

  @Put()
  @Replies(userSchema)
  update(
    @OwnerId() id: string,
    @Body({schema: userChangesSchema}) changes: UserChanges,
    @EditedAt() time: EditTime,
  ): Promise<User> {
    return this.users.update(id, changes, time);
  }

  @Put('push-token')
  @RepliesEmpty()
  registerPushToken(
    @SignedInCaller() caller: Caller,
    @Body({schema: pushRegistrationSchema}) {token}: PushRegistration,
  ): Promise<void> {
    return this.sessions.takePushToken(caller, token);
  }

  @Post('password')
  @RepliesEmpty()
  changePassword(
    @SignedInCaller() caller: Caller,
    @Body({schema: passwordChangeSchema}) body: PasswordChange,
  ): Promise<void> {
    return this.users.changePassword(caller, body);
  }

  @Post('erase')
  @RepliesEmpty()
  erase(
    @SignedInCaller() caller: Caller,
    @Body({schema: accountErasureSchema}) body: AccountErasure,
  ): Promise<void> {
    return this.users.erase(caller, body);
  }
}
