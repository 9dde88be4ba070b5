import { setTimeout } from 'node:timers/promises';
import request from 'supertest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/database';
import { replyWithSuccess } from '../dev/fake-provider-server';
import { NodeProcess } from '../dev/node-process';
import { MysqlProxy } from './support/mysql-proxy';
import { queryRows } from './support/test-database';
import { createTestEnvironment, postBoard, setUpTestContext } from './support/test-server';

const UNMIGRATED_DATABASE_URL = getDatabaseUrl(`_test_${process.pid}_new`);

const context = setUpTestContext();
const processes: NodeProcess[] = [];

function runScript(scriptPath: string, overrides: NodeJS.ProcessEnv = {}) {
  const script = new NodeProcess(scriptPath, createTestEnvironment(context.provider, overrides));
  processes.push(script);
  return script;
}

async function waitUntilRefusing(url: string) {
  while (
    await request(url)
      .get('/health')
      .then(Boolean, () => false)
  )
    await setTimeout(20);
}

afterEach(async () => {
  await Promise.all(processes.splice(0).map((script) => script.stop()));
  await dropDatabase(UNMIGRATED_DATABASE_URL);
});

describe('the production entry', () => {
  it('refuses to start without a retention declaration', async () => {
    const server = runScript('src/main.ts', { AI_PROVIDER_RETENTION: undefined });
    expect(await server.exitCode).toBe(1);
    expect(server.output).toContain('AI_PROVIDER_RETENTION');
  });

  it('completes a request in flight after SIGTERM', async () => {
    const server = runScript('src/main.ts');
    const url = await server.waitUntilListening();
    const heldResponse = context.provider.holdNextRequest();
    const status = postBoard(url).then((response) => response.status);
    const providerResponse = await heldResponse;

    server.child.kill('SIGTERM');
    await waitUntilRefusing(url);
    replyWithSuccess(providerResponse);

    expect(await status).toBe(200);
    await server.exitCode;
  });
});

describe('migrations', () => {
  beforeEach(() => createDatabase(UNMIGRATED_DATABASE_URL));

  it('are applied once by concurrent runners', async () => {
    const environment = { DATABASE_URL: UNMIGRATED_DATABASE_URL };
    const runners = [1, 2, 3].map(() => runScript('src/migrate.ts', environment));
    expect(await Promise.all(runners.map((runner) => runner.exitCode))).toEqual([0, 0, 0]);
    expect(await queryRows('SHOW TABLES', UNMIGRATED_DATABASE_URL)).toHaveLength(3);
  });

  it('are required for the server to report ready', async () => {
    const { url } = await context.startServer({ DATABASE_URL: UNMIGRATED_DATABASE_URL });
    await request(url).get('/health').expect(503);
  });
});

describe('the dev entry', () => {
  it('serves the stand-in to any origin from a database that it creates', async () => {
    const environment = { DATABASE_URL: UNMIGRATED_DATABASE_URL, AI_BASE_URL: '' };
    const url = await runScript('dev/main.ts', environment).waitUntilListening();
    await postBoard(url)
      .expect('Access-Control-Allow-Origin', '*')
      .expect(200, { todos: ['call plumber', 'pay rent'] });
  });

  it('uses a configured provider', async () => {
    await postBoard(await runScript('dev/main.ts').waitUntilListening()).expect(200);
    expect(context.provider.requestCount).toBe(1);
  });

  it('fails with the setting to change when MySQL is unreachable', async () => {
    const proxy = new MysqlProxy();
    proxy.refuseConnections();
    const check = runScript('dev/check-mysql.ts', { DATABASE_URL: await proxy.start() });
    expect(await check.exitCode.finally(() => proxy.stop())).toBe(1);
    expect(check.output).toContain('set DATABASE_URL');
  });
});
