import {Controller, Get} from '@nestjs/common';
import {foundRunSchema, type FoundRun} from '@midmar/core';
import {OwnerId} from '../auth/access.ts';
import {PathId, Replies} from '../http/decorators.ts';
import {FoundRunsService} from './found-runs.service.ts';

@Controller()
export class FoundRunsController {
  constructor(private readonly foundRuns: FoundRunsService) {}

  @Get('camels/:id/found-runs')
  @Replies(foundRunSchema.array())
  ofCamel(
    @OwnerId() ownerId: string,
    @PathId() id: string,
  ): Promise<FoundRun[]> {
    return this.foundRuns.ofCamel(ownerId, id);
  }
}
