import {Module} from '@nestjs/common';
import {CommandsController} from './commands.controller.ts';
import {CommandsService} from './commands.service.ts';
import {LongPollController} from './long-poll.controller.ts';
import {LongPollService} from './long-poll.service.ts';

@Module({
  controllers: [CommandsController, LongPollController],
  providers: [CommandsService, LongPollService],
})
export class CommandsModule {}
