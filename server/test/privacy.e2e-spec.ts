import request from 'supertest';
import {
  FakeProviderServer,
  replyWithOutput,
  replyWithStalledBody,
} from '../dev/fake-provider-server';
import { NodeProcess } from '../dev/node-process';
import { MAX_BODY_BYTES } from '../src/http/api-error';
import { MysqlProxy } from './support/mysql-proxy';
import { createProviderFailures } from './support/provider-failures';
import { clearCounters, queryRows } from './support/test-database';
import { createTestEnvironment, postBoard } from './support/test-server';

// Short enough to appear whole in the excerpt that a JSON.parse error quotes, and valid base64.
const MARKER = 'XMARKERX';
const CLIENT_ADDRESS = '203.0.113.77';
const MARKED_BOARD = { ocrText: MARKER, image: `/9j/${MARKER}` };

const provider = new FakeProviderServer();
const proxy = new MysqlProxy();
let server: NodeProcess;
let url: string;
let errorReplyText = '';

function createMarkedRequest(body: object | string = MARKED_BOARD, path = '/ai/todos') {
  return postBoard(url, `${path}?query=${MARKER}`, body).set({
    'User-Agent': MARKER,
    Cookie: MARKER,
    'X-Forwarded-For': CLIENT_ADDRESS,
  });
}

async function recordFailure(markedRequest: request.Test, expectedStatus: number) {
  const response = await markedRequest.expect(expectedStatus);
  errorReplyText += JSON.stringify(response.headers) + response.text;
}

async function sendSuccessfulRequests() {
  provider.responder = replyWithOutput({ summary: MARKER, todos: [MARKER] });
  await createMarkedRequest(MARKED_BOARD, '/ai/summary').expect(200, { summary: MARKER });
  await createMarkedRequest().expect(200, { todos: [MARKER] });
}

async function sendInvalidRequests() {
  await recordFailure(createMarkedRequest(`{"ocrText": ${MARKER}}`), 400);
  await recordFailure(createMarkedRequest(MARKER), 400);
  await recordFailure(createMarkedRequest({ [MARKER]: MARKER, image: MARKER }), 400);
  await recordFailure(createMarkedRequest().type(`application/json; charset=utf-${MARKER}`), 400);
  await recordFailure(createMarkedRequest().set('Content-Encoding', MARKER), 400);
  await recordFailure(createMarkedRequest({ ocrText: MARKER.padEnd(MAX_BODY_BYTES) }), 413);
  await recordFailure(createMarkedRequest(MARKED_BOARD, `/${MARKER}`), 404);
}

async function sendRequestsThatTheProviderFails() {
  for (const [, statusCode, , responder] of createProviderFailures(MARKER)) {
    provider.responder = responder;
    await recordFailure(createMarkedRequest(), statusCode);
  }
  provider.responder = replyWithStalledBody(MARKER);
  await recordFailure(createMarkedRequest(), 504);
}

async function sendAbortedRequest() {
  const heldResponse = provider.holdNextRequest();
  const markedRequest = createMarkedRequest();
  markedRequest.end(() => undefined);
  await heldResponse;
  markedRequest.abort();
}

async function sendRequestsOverTheLimits() {
  await queryRows('UPDATE daily_usage SET request_count = 2000000');
  await recordFailure(createMarkedRequest().expect(/budget_exhausted/), 429);
  await queryRows('UPDATE rate_limit_windows SET request_count = 2000000');
  await recordFailure(createMarkedRequest().expect(/rate_limited/), 429);
}

async function dumpAllTables() {
  const tableNames = (await queryRows('SHOW TABLES')).flatMap(Object.values<string>);
  const tables = await Promise.all(tableNames.map((name) => queryRows(`SELECT * FROM ${name}`)));
  return tables
    .flat()
    .flatMap(Object.values<unknown>)
    .map(String)
    .join('\n');
}

// Runs the production entry as a child process, so that everything it prints is captured.
beforeAll(async () => {
  await clearCounters();
  await provider.start();
  const environment = createTestEnvironment(provider, {
    DATABASE_URL: await proxy.start(),
    TRUSTED_PROXIES: '127.0.0.1',
    RATE_LIMIT_WINDOW_SECONDS: '86400',
    AI_TIMEOUT_MS: '3000',
    OPENAI_LOG: 'debug',
  });
  server = new NodeProcess('src/main.ts', environment);
  url = await server.waitUntilListening();
  server.output = '';

  await sendSuccessfulRequests();
  await sendInvalidRequests();
  await sendRequestsThatTheProviderFails();
  await sendAbortedRequest();
  await sendRequestsOverTheLimits();
  proxy.refuseConnections();
  await recordFailure(createMarkedRequest(), 503);
  await server.stop();
});

afterAll(async () => {
  provider.stop();
  proxy.stop();
  await server.stop();
});

it.each([200, 400, 404, 413, 422, 429, 499, 502, 503, 504])('logs status %i', (statusCode) => {
  expect(server.output).toContain(`"statusCode":${statusCode}`);
});

describe.each([
  ['the log', () => server.output],
  ['an error reply', () => errorReplyText],
  ['a table', dumpAllTables],
])('%s', (_name, getText) => {
  it.each([
    ['content or header', MARKER],
    ['client address', CLIENT_ADDRESS],
    ['peer address', '127.0.0.1'],
    ['provider key', provider.environment.AI_API_KEY!],
  ])('holds no %s', async (_description, forbiddenText) => {
    const text = await getText();
    expect(text).not.toBe('');
    expect(text.toLowerCase()).not.toContain(forbiddenText.toLowerCase());
  });
});
