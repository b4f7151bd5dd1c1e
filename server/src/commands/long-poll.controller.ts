import {Controller, Get, Query, Res} from '@nestjs/common';
import {
  commandDeliverySchema,
  commandWaitQuerySchema,
  type CommandDelivery,
  type CommandWaitQuery,
} from '@midmar/core';
import type {FastifyReply} from 'fastify';
import {DeviceSecret, ForDevices} from '../auth/access.ts';
import {Replies} from '../http/decorators.ts';
import {LongPollService} from './long-poll.service.ts';

@Controller('device-link/commands')
export class LongPollController {
  constructor(private readonly polls: LongPollService) {}

  @Get()
  @ForDevices()
  @Replies(commandDeliverySchema)
  async awaitCommands(
    @DeviceSecret() secret: string,
    @Query({schema: commandWaitQuerySchema}) {waitS}: CommandWaitQuery,
    @Res({passthrough: true}) reply: FastifyReply,
  ): Promise<CommandDelivery> {
    const hangUp = new AbortController();
    reply.raw.once('close', () => hangUp.abort());
    const commands = await this.polls.awaitCommands(
      secret,
      waitS,
      hangUp.signal,
    );
    return {commands};
  }
}
