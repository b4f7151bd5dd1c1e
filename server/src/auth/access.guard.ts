import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {Refusal} from '@midmar/core';
import {bearerOf, OpenTo, requestOf} from './access.ts';
import {SESSION_TOKEN_PREFIX, SessionsService} from './sessions.service.ts';

/** Closes every route that is not marked otherwise. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (!(await this.admits(context))) {
      throw new Refusal('unauthorized');
    }
    return true;
  }

  private async admits(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context);
    switch (this.reflector.get(OpenTo, context.getHandler())) {
      case 'anyone':
        return true;
      case 'devices':
        return !bearerOf(request).startsWith(SESSION_TOKEN_PREFIX);
      default:
        request.caller = await this.sessions.callerOf(bearerOf(request));
        return request.caller !== undefined;
    }
  }
}
