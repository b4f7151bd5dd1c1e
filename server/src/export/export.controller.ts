import type {Readable} from 'node:stream';
import {Controller, Get, Query, Res} from '@nestjs/common';
import {ApiProduces} from '@nestjs/swagger';
import {exportQuerySchema, type ExportQuery} from '@midmar/core';
import type {FastifyReply} from 'fastify';
import * as z from 'zod';
import {OwnerId} from '../auth/access.ts';
import {PathId, Replies} from '../http/decorators.ts';
import {EXPORT_FORMATS, ExportService} from './export.service.ts';

@Controller()
export class ExportController {
  constructor(private readonly exports: ExportService) {}

  @Get('rounds/:id/export')
  @ApiProduces(...Object.values(EXPORT_FORMATS).map(({type}) => type))
  @Replies(z.string())
  async ofRound(
    @OwnerId() ownerId: string,
    @PathId() id: string,
    @Query({schema: exportQuerySchema}) query: ExportQuery,
    @Res({passthrough: true}) reply: FastifyReply,
  ): Promise<string | Readable> {
    const {name, type, content} = await this.exports.fileOf(ownerId, id, query);
    reply
      .type(`${type}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="${name}"`);
    return content;
  }
}
