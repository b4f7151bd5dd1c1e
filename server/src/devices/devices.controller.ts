import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  Put,
} from '@nestjs/common';
import {
  deviceChangesSchema,
  deviceClaimSchema,
  deviceSchema,
  newPhoneTrackerSchema,
  phoneTrackerSchema,
  type Device,
  type DeviceChanges,
  type DeviceClaim,
  type EditTime,
  type NewPhoneTracker,
  type PhoneTracker,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {EditedAt, PathId, Replies, RepliesEmpty} from '../http/decorators.ts';
import {DevicesService} from './devices.service.ts';

@Controller('devices')
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Get()
  @Replies(deviceSchema.array())
  list(@OwnerId() ownerId: string): Promise<Device[]> {
    return this.devices.list(ownerId);
  }

  @Get(':id')
  @Replies(deviceSchema)
  get(@OwnerId() ownerId: string, @PathId() id: string): Promise<Device> {
    return this.devices.get(ownerId, id);
  }

  @Post()
  @Replies(deviceSchema, HttpStatus.CREATED)
  claim(
    @OwnerId() ownerId: string,
    @Body({schema: deviceClaimSchema}) claim: DeviceClaim,
  ): Promise<Device> {
    return this.devices.claim(ownerId, claim);
  }

  @Post('phone')
  @Replies(phoneTrackerSchema, HttpStatus.CREATED)
  addPhone(
    @OwnerId() ownerId: string,
    @Body({schema: newPhoneTrackerSchema}) phone: NewPhoneTracker,
  ): Promise<PhoneTracker> {
    return this.devices.addPhone(ownerId, phone);
  }

  @Post(':id/secret')
  @Replies(phoneTrackerSchema)
  renewPhoneSecret(
    @OwnerId() ownerId: string,
    @PathId() id: string,
  ): Promise<PhoneTracker> {
    return this.devices.renewPhoneSecret(ownerId, id);
  }

  @Put(':id')
  @Replies(deviceSchema)
  update(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Body({schema: deviceChangesSchema}) changes: DeviceChanges,
    @EditedAt() time: EditTime,
  ): Promise<Device> {
    return this.devices.update(ownerId, id, changes, time);
  }

  @Delete(':id')
  @RepliesEmpty()
  remove(@OwnerId() ownerId: string, @PathId() id: string): Promise<void> {
    return this.devices.remove(ownerId, id);
  }
}
