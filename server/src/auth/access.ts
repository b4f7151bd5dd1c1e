import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {ApiSecurity} from '@nestjs/swagger';
import {Refusal} from '@midmar/core';
import type {FastifyRequest} from 'fastify';
import type {Caller} from './sessions.service.ts';

export type GuardedRequest = FastifyRequest & {caller?: Caller};

/** A route without it needs a signed-in owner. */
export const OpenTo = Reflector.createDecorator<'anyone' | 'devices'>();

export const Public = () => applyDecorators(OpenTo('anyone'), ApiSecurity({}));

/** The handler must check `@DeviceSecret()` itself, which lets it share one lookup among many requests. */
export const ForDevices = () =>
  applyDecorators(OpenTo('devices'), ApiSecurity('deviceSecret'));

export const requestOf = (context: ExecutionContext): GuardedRequest =>
  context.getArgByIndex<GuardedRequest>(0);

export const bearerOf = (request: FastifyRequest): string => {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (token === undefined) {
    throw new Refusal('unauthorized');
  }
  return token;
};

const callerOf = (context: ExecutionContext): Caller => {
  const {caller} = requestOf(context);
  if (!caller) {
    throw new Refusal('unauthorized');
  }
  return caller;
};

export const SignedInCaller = createParamDecorator((_: unknown, context) =>
  callerOf(context),
);
export const OwnerId = createParamDecorator(
  (_: unknown, context) => callerOf(context).ownerId,
);
export const DeviceSecret = createParamDecorator((_: unknown, context) =>
  bearerOf(requestOf(context)),
);
