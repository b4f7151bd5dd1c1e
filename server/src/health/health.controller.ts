import {Controller, Get} from '@nestjs/common';
import {DataSource} from 'typeorm';
import * as z from 'zod';
import {Public} from '../auth/access.ts';
import {Replies} from '../http/decorators.ts';

const healthSchema = z.object({status: z.literal('ok')});
type Health = z.infer<typeof healthSchema>;

@Controller('health')
export class HealthController {
  constructor(private readonly database: DataSource) {}

  @Get('live')
  @Public()
  @Replies(healthSchema)
  live(): Health {
    return {status: 'ok'};
  }

  @Get('ready')
  @Public()
  @Replies(healthSchema)
  async ready(): Promise<Health> {
    await this.database.query('SELECT 1');
    return {status: 'ok'};
  }
}
