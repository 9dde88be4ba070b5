import { parseArgs } from 'node:util';
import { ConsoleLogger } from '@nestjs/common';
import { ChatCompletionsProvider } from '../src/ai/provider/chat-completions.provider';
import { parseProviderConfig, parseServerConfig } from '../src/config/environment';
import { createApp, startListening } from '../src/create-app';
import { migrateDatabase } from '../src/database/migrate-database';
import { runEntryPoint } from '../src/run-entry-point';
import { createDatabase, getDatabaseUrl } from './database';
import { loadDevelopmentEnvironment, UNRESTRICTED_LIMITS } from './environment';
import { StandInProvider } from './stand-in.provider';

/** Browser tests get their own database and never reach a limit or a real provider. */
function createE2eOverrides(): NodeJS.ProcessEnv {
  return { ...UNRESTRICTED_LIMITS, DATABASE_URL: getDatabaseUrl('_e2e'), AI_BASE_URL: undefined };
}

runEntryPoint(async () => {
  const { e2e } = parseArgs({ options: { e2e: { type: 'boolean' } } }).values;
  const environment = { ...loadDevelopmentEnvironment(), ...(e2e ? createE2eOverrides() : {}) };
  const config = parseServerConfig(environment);
  const aiProvider = environment.AI_BASE_URL
    ? new ChatCompletionsProvider(parseProviderConfig(environment))
    : new StandInProvider();

  await createDatabase(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const logger = new ConsoleLogger({ compact: true });
  const app = await createApp(config, aiProvider, logger);
  // The browser preview is served from another origin. The phone app needs no CORS.
  app.enableCors();
  await startListening(app, config);
  logger.log(`AI provider: ${aiProvider.constructor.name}`, 'Server');
});
