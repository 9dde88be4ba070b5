import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { AppModule } from '../src/app.module';
import { parseServerConfig } from '../src/config/environment';
import { runEntryPoint } from '../src/run-entry-point';
import { DEVELOPMENT_DEFAULTS } from './environment';
import { StandInProvider } from './stand-in.provider';

const OUTPUT_PATH = join(__dirname, '..', 'openapi.json');

async function createOpenApiJson(): Promise<string> {
  // Preview mode reads the controllers' metadata without instantiating any provider.
  const app = await NestFactory.create(
    AppModule.register(parseServerConfig(DEVELOPMENT_DEFAULTS), new StandInProvider()),
    { preview: true, logger: ['error'] },
  );
  const header = new DocumentBuilder()
    .setTitle('Wipeproof API')
    .setDescription('Summaries and to-dos for a scanned whiteboard. The server stores no content.')
    .setVersion('1.0.0')
    .build();
  const document = SwaggerModule.createDocument(app, header, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  return `${JSON.stringify(cleanupOpenApiDoc(document), null, 2)}\n`;
}

runEntryPoint(async () => {
  const { check } = parseArgs({ options: { check: { type: 'boolean' } } }).values;
  const json = await createOpenApiJson();
  if (!check) return writeFile(OUTPUT_PATH, json);
  if (json !== (await readFile(OUTPUT_PATH, 'utf8'))) {
    throw new Error('server/openapi.json is stale. Run: npm run openapi --prefix server');
  }
});
