import {Body, Controller, HttpStatus, Ip, Post} from '@nestjs/common';
import {
  credentialsSchema,
  registrationSchema,
  signedInSchema,
  type Credentials,
  type Registration,
  type SignedIn,
} from '@midmar/core';
import {Replies} from '../http/decorators.ts';
import {Public} from './access.ts';
import {AuthService} from './auth.service.ts';

@Controller('auth')
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('register')
  @Public()
  @Replies(signedInSchema, HttpStatus.CREATED)
  register(
    @Body({schema: registrationSchema}) body: Registration,
    @Ip() address: string,
  ): Promise<SignedIn> {
    return this.auth.register(body, address);
  }

  @Post('login')
  @Public()
  @Replies(signedInSchema)
  login(
    @Body({schema: credentialsSchema}) body: Credentials,
  ): Promise<SignedIn> {
    return this.auth.signIn(body);
  }
}
