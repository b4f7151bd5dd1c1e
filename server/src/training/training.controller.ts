import {Body, Controller, HttpStatus, Post} from '@nestjs/common';
import {
  quickRunSchema,
  roundSchema,
  runRecoverySchema,
  type QuickRun,
  type Round,
  type RunRecovery,
} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {Replies} from '../http/decorators.ts';
import {TrainingService} from './training.service.ts';

@Controller('training')
export class TrainingController {
  constructor(private readonly training: TrainingService) {}

  @Post('quick-run')
  @Replies(roundSchema, HttpStatus.CREATED)
  quickRun(
    @OwnerId() ownerId: string,
    @Body({schema: quickRunSchema}) plan: QuickRun,
  ): Promise<Round> {
    return this.training.quickRun(ownerId, plan);
  }

  @Post('recover')
  @Replies(roundSchema, HttpStatus.CREATED)
  recover(
    @OwnerId() ownerId: string,
    @Body({schema: runRecoverySchema}) recovery: RunRecovery,
  ): Promise<Round> {
    return this.training.recover(ownerId, recovery);
  }
}
