import {Body, Controller, Get, HttpStatus, Post, Query} from '@nestjs/common';
import {
  deviceCommandSchema,
  newCommandSchema,
  pageQuerySchema,
  type DeviceCommand,
  type NewCommand,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {PathId, Replies} from '../http/decorators.ts';
import {CommandsService, type Page} from './commands.service.ts';

@Controller()
export class CommandsController {
  constructor(private readonly commands: CommandsService) {}

  @Post('devices/:id/commands')
  @Replies(deviceCommandSchema, HttpStatus.CREATED)
  create(
    @OwnerId() ownerId: string,
    @PathId() deviceId: string,
    @Body({schema: newCommandSchema}) body: NewCommand,
  ): Promise<DeviceCommand> {
    return this.commands.create(ownerId, deviceId, body);
  }

  @Get('devices/:id/commands')
  @Replies(deviceCommandSchema.array())
  list(
    @OwnerId() ownerId: string,
    @PathId() deviceId: string,
    @Query({schema: pageQuerySchema}) page: Page,
  ): Promise<DeviceCommand[]> {
    return this.commands.list(ownerId, deviceId, page);
  }

  @Get('commands/:id')
  @Replies(deviceCommandSchema)
  get(
    @OwnerId() ownerId: string,
    @PathId() id: string,
  ): Promise<DeviceCommand> {
    return this.commands.get(ownerId, id);
  }
}
