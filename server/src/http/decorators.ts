import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  HttpStatus,
  Injectable,
  Param,
  type PipeTransform,
} from '@nestjs/common';
import {ApiResponse} from '@nestjs/swagger';
import {
  EDITED_AT_HEADER,
  editTimeOf,
  idSchema,
  instantSchema,
  type EditTime,
} from '@midmar/core';
import * as z from 'zod';
import {requestOf} from '../auth/access.ts';
import {Clock} from '../platform/clock.ts';
import {parseInput} from './input.pipe.ts';

/** The `:id` in the path. */
export const PathId = () => Param('id', {schema: idSchema});

/** Sets a route's status and puts its reply in the OpenAPI document. */
export const Replies = (schema: z.ZodType, status = HttpStatus.OK) =>
  applyDecorators(
    HttpCode(status),
    ApiResponse({status, standardSchema: schema}),
  );

export const RepliesEmpty = () =>
  applyDecorators(
    HttpCode(HttpStatus.NO_CONTENT),
    ApiResponse({status: HttpStatus.NO_CONTENT}),
  );

const editHeadersSchema = z.object({
  [EDITED_AT_HEADER]: instantSchema
    .transform(Date.parse)
    .pipe(z.number().min(0))
    .optional(),
});

@Injectable()
class EditTimePipe implements PipeTransform {
  constructor(private readonly clock: Clock) {}

  transform(headers: unknown): EditTime {
    return editTimeOf(
      parseInput(editHeadersSchema, headers)[EDITED_AT_HEADER],
      this.clock.now(),
    );
  }
}

const RequestHeaders = createParamDecorator(
  (_: unknown, context) => requestOf(context).headers,
);

/** When the request's edit was made, as an `EditTime`. */
export const EditedAt = () => RequestHeaders(EditTimePipe);
