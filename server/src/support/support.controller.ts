import {Body, Controller, HttpStatus, Post} from '@nestjs/common';
import {
  newSupportMessageSchema,
  supportMessageSchema,
  type NewSupportMessage,
  type SupportMessage,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {Replies} from '../http/decorators.ts';
import {SupportService} from './support.service.ts';

@Controller('support')
export class SupportController {
  constructor(private readonly support: SupportService) {}

  @Post()
  @Replies(supportMessageSchema, HttpStatus.CREATED)
  create(
    @OwnerId() ownerId: string,
    @Body({schema: newSupportMessageSchema}) body: NewSupportMessage,
  ): Promise<SupportMessage> {
    return this.support.create(ownerId, body);
  }
}
