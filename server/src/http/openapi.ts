import type {INestApplication} from '@nestjs/common';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {errorBodySchema} from '@midmar/core';

/** Serves `/openapi.json`, made from the routes' own schemas. */
export const serveOpenApi = (app: INestApplication): void => {
  const outline = new DocumentBuilder()
    .setTitle('Midmar')
    .addSecurity('sessionToken', {type: 'http', scheme: 'bearer'})
    .addSecurity('deviceSecret', {type: 'http', scheme: 'bearer'})
    .addSecurityRequirements('sessionToken')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal',
      standardSchema: errorBodySchema,
    })
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, outline),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'openapi.json',
    },
  );
};
