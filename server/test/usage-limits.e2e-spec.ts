import { SchedulerRegistry } from '@nestjs/schedule';
import { RateLimitStorage } from '../src/usage/rate-limit.storage';
import { queryRows } from './support/test-database';
import { postBoard, setUpTestContext } from './support/test-server';

const context = setUpTestContext();
const SINGLE_REQUEST_LIMIT = { RATE_LIMIT_MAX_REQUESTS: '1', RATE_LIMIT_WINDOW_SECONDS: '60' };

function setTime(isoTime: string) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(isoTime));
}

/** Sends 200 concurrent requests, half to each of two instances, and counts the statuses. */
async function countConcurrentStatuses(environment: NodeJS.ProcessEnv) {
  const servers = [await context.startServer(environment), await context.startServer(environment)];
  const responses = await Promise.all(
    servers.flatMap(({ url }) => Array.from({ length: 100 }, () => postBoard(url))),
  );
  const statusCounts: Record<number, number> = {};
  for (const { status } of responses) statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  return statusCounts;
}

beforeEach(() => setTime('2030-05-01T23:00:15Z'));

describe('the rate limit', () => {
  it('replies 429 with the seconds left in the window', async () => {
    const { url } = await context.startServer(SINGLE_REQUEST_LIMIT);
    await postBoard(url).expect(200);
    await postBoard(url)
      .expect('Retry-After', '45')
      .expect(429, /rate_limited/);
  });

  it('is shared by both endpoints', async () => {
    const { url } = await context.startServer(SINGLE_REQUEST_LIMIT);
    await postBoard(url, '/ai/summary').expect(200);
    await postBoard(url, '/ai/todos').expect(429);
  });

  it('resets in the next window', async () => {
    const { url } = await context.startServer(SINGLE_REQUEST_LIMIT);
    await postBoard(url).expect(200);
    setTime('2030-05-01T23:01:00Z');
    await postBoard(url).expect(200);
  });

  it('is exact under 200 concurrent requests across two instances', async () => {
    const statusCounts = await countConcurrentStatuses({ RATE_LIMIT_MAX_REQUESTS: '73' });
    expect(statusCounts).toEqual({ 200: 73, 429: 127 });
    expect(context.provider.requestCount).toBe(73);
  });

  it('ignores X-Forwarded-For by default', async () => {
    const { url } = await context.startServer(SINGLE_REQUEST_LIMIT);
    await postBoard(url).set('X-Forwarded-For', '203.0.113.1').expect(200);
    await postBoard(url).set('X-Forwarded-For', '203.0.113.2').expect(429);
  });

  describe.each([
    ['separates two IPv4 clients', '203.0.113.1', '203.0.113.2', 200],
    ['ignores a hop added by the client', '203.0.113.1', '203.0.113.2, 203.0.113.1', 429],
    ['treats an IPv6 /64 as one client', '2001:db8::1', '2001:db8::2', 429],
  ])('behind a trusted proxy', (name, firstHeader, secondHeader, expectedStatus) => {
    it(name, async () => {
      const environment = { ...SINGLE_REQUEST_LIMIT, TRUSTED_PROXIES: '127.0.0.0/8' };
      const { url } = await context.startServer(environment);
      await postBoard(url).set('X-Forwarded-For', firstHeader).expect(200);
      await postBoard(url).set('X-Forwarded-For', secondHeader).expect(expectedStatus);
    });
  });
});

describe('the client key', () => {
  const countClientKeys = async () =>
    (await queryRows('SELECT DISTINCT client_key FROM rate_limit_windows')).length;

  it('changes at midnight UTC', async () => {
    const { url } = await context.startServer();
    await postBoard(url);
    setTime('2030-05-02T00:00:00Z');
    await postBoard(url);
    expect(await countClientKeys()).toBe(2);
  });

  it('depends on RATE_LIMIT_SECRET', async () => {
    await postBoard((await context.startServer({ RATE_LIMIT_SECRET: 'a'.repeat(32) })).url);
    await postBoard((await context.startServer({ RATE_LIMIT_SECRET: 'b'.repeat(32) })).url);
    expect(await countClientKeys()).toBe(2);
  });
});

describe('the purge', () => {
  it('deletes expired windows and keeps the current one', async () => {
    const { app, url } = await context.startServer(SINGLE_REQUEST_LIMIT);
    await postBoard(url);
    setTime('2030-05-01T23:01:00Z');
    await postBoard(url);

    await app.get(RateLimitStorage).purgeExpiredWindows();

    expect(await queryRows('SELECT window_end_ms FROM rate_limit_windows')).toEqual([
      { window_end_ms: Date.parse('2030-05-01T23:02:00Z') },
    ]);
  });

  it('is scheduled at start-up', async () => {
    const { app } = await context.startServer();
    expect(app.get(SchedulerRegistry).getCronJob('purgeExpiredWindows').isActive).toBe(true);
  });
});

describe('the daily budget', () => {
  it('replies 429 with the seconds until midnight UTC', async () => {
    const { url } = await context.startServer({ DAILY_REQUEST_BUDGET: '1' });
    await postBoard(url).expect(200);
    await postBoard(url)
      .expect('Retry-After', '3585')
      .expect(429, /budget_exhausted/);
  });

  it('resets at midnight UTC', async () => {
    const { url } = await context.startServer({ DAILY_REQUEST_BUDGET: '1' });
    await postBoard(url).expect(200);
    setTime('2030-05-02T00:00:00Z');
    await postBoard(url).expect(200);
  });

  it('is exact under 200 concurrent requests across two instances', async () => {
    const statusCounts = await countConcurrentStatuses({ DAILY_REQUEST_BUDGET: '121' });
    expect(statusCounts).toEqual({ 200: 121, 429: 79 });
    expect(context.provider.requestCount).toBe(121);
  });

  it('counts neither invalid nor rate-limited requests', async () => {
    const { url } = await context.startServer({ RATE_LIMIT_MAX_REQUESTS: '2' });
    await postBoard(url, '/ai/todos', {}).expect(400);
    await postBoard(url).expect(200);
    await postBoard(url).expect(429);
    expect(await queryRows('SELECT * FROM daily_usage')).toEqual([
      { usage_date: '2030-05-01', request_count: 1 },
    ]);
  });
});
