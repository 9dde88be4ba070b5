import { Logger, type LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { AiProvider } from './ai/provider/ai.provider';
import { AppModule } from './app.module';
import type { ServerConfig } from './config/environment';
import { MAX_BODY_BYTES } from './http/api-error';
import { logRequest } from './http/log-request.middleware';

export async function createApp(
  config: ServerConfig,
  aiProvider: AiProvider,
  logger: LoggerService | false,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(config, aiProvider),
    { bodyParser: false, logger },
  );
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.disable('x-powered-by');
  app.disable('etag');
  // Registered before the body parser, so that rejected bodies are logged too.
  app.use(logRequest);
  app.useBodyParser('json', { limit: MAX_BODY_BYTES });
  return app;
}

/** Listens until SIGTERM or SIGINT, then completes the requests in flight and exits. */
export async function startListening(
  app: NestExpressApplication,
  config: ServerConfig,
): Promise<void> {
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  Logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}
