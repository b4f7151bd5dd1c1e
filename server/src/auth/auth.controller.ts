import {Body, Controller, HttpStatus, Post} from '@nestjs/common';
import {
  credentialsSchema,
  passwordResetSchema,
  registrationSchema,
  resetRequestSchema,
  signedInSchema,
  type Credentials,
  type PasswordReset,
  type Registration,
  type ResetRequest,
  type SignedIn,
} from '@midmar/core';
import {Replies, RepliesEmpty} from '../http/decorators.ts';
import {Public, SignedInCaller} from './access.ts';
import {AuthService} from './auth.service.ts';
import {ClientAddress} from './client-address.ts';
import {PasswordResetService} from './password-reset.service.ts';
import type {Caller} from './sessions.service.ts';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly resets: PasswordResetService,
  ) {}

  @Post('register')
  @Public()
  @Replies(signedInSchema, HttpStatus.CREATED)
  register(
    @Body({schema: registrationSchema}) body: Registration,
    @ClientAddress() address: string,
  ): Promise<SignedIn> {
    return this.auth.register(body, address);
  }

  @Post('login')
  @Public()
  @Replies(signedInSchema)
  login(
    @Body({schema: credentialsSchema}) body: Credentials,
    @ClientAddress() address: string,
  ): Promise<SignedIn> {
    return this.auth.signIn(body, address);
  }

  @Post('forgot')
  @Public()
  @RepliesEmpty()
  forgot(
    @Body({schema: resetRequestSchema}) body: ResetRequest,
    @ClientAddress() address: string,
  ): Promise<void> {
    return this.resets.request(body, address);
  }

  @Post('reset')
  @Public()
  @Replies(signedInSchema)
  reset(
    @Body({schema: passwordResetSchema}) body: PasswordReset,
    @ClientAddress() address: string,
  ): Promise<SignedIn> {
    return this.resets.reset(body, address);
  }

  @Post('logout')
  @RepliesEmpty()
  logout(@SignedInCaller() caller: Caller): Promise<void> {
    return this.auth.signOut(caller);
  }
}
