import type { INestApplication } from '@nestjs/common';
import request from 'supertest';
import { DEVELOPMENT_DEFAULTS, UNRESTRICTED_LIMITS } from '../../dev/environment';
import { FakeProviderServer } from '../../dev/fake-provider-server';
import { ChatCompletionsProvider } from '../../src/ai/provider/chat-completions.provider';
import { parseProviderConfig, parseServerConfig } from '../../src/config/environment';
import { createApp } from '../../src/create-app';
import { clearCounters, TEST_DATABASE_URL } from './test-database';

export const BOARD = { ocrText: 'call plumber / pay rent', image: '/9j/4AAQSkZJRg==' };

export function postBoard(baseUrl: string, path = '/ai/todos', body: object | string = BOARD) {
  return request(baseUrl).post(path).type('json').send(body);
}

export function createTestEnvironment(provider: FakeProviderServer, overrides = {}) {
  return {
    ...DEVELOPMENT_DEFAULTS,
    ...UNRESTRICTED_LIMITS,
    ...provider.environment,
    DATABASE_URL: TEST_DATABASE_URL,
    ...overrides,
  };
}

/** Registers hooks that give each test empty counters and a fake provider, and close its servers. */
export function setUpTestContext() {
  const apps: INestApplication[] = [];
  const context = { provider: new FakeProviderServer(), startServer };

  /** Starts the application in this process, with the real adapter and real MySQL. */
  async function startServer(overrides: NodeJS.ProcessEnv = {}) {
    const environment = createTestEnvironment(context.provider, overrides);
    const aiProvider = new ChatCompletionsProvider(parseProviderConfig(environment));
    const app = await createApp(parseServerConfig(environment), aiProvider, false);
    apps.push(app);
    await app.listen(0, '127.0.0.1');
    return { app, url: await app.getUrl() };
  }

  beforeEach(async () => {
    context.provider = new FakeProviderServer();
    await context.provider.start();
    await clearCounters();
  });

  afterEach(async () => {
    context.provider.stop();
    await Promise.all(apps.splice(0).map((app) => app.close()));
  });

  return context;
}
