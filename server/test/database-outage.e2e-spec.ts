import request from 'supertest';
import { MysqlProxy } from './support/mysql-proxy';
import { postBoard, setUpTestContext } from './support/test-server';

let proxy: MysqlProxy;
let databaseUrl: string;

beforeEach(async () => {
  proxy = new MysqlProxy();
  databaseUrl = await proxy.start();
});

afterEach(() => proxy.stop());

const context = setUpTestContext();
const startProxiedServer = () => context.startServer({ DATABASE_URL: databaseUrl });

it('reports ready while MySQL is reachable', async () => {
  const { url } = await startProxiedServer();
  await request(url).get('/health').expect(200, { status: 'ok' });
});

it('reports not ready while MySQL is down', async () => {
  const { url } = await startProxiedServer();
  proxy.refuseConnections();
  await request(url).get('/health').expect(503);
});

it('replies 503 without calling the provider while MySQL is down', async () => {
  const { url } = await startProxiedServer();
  proxy.refuseConnections();
  await postBoard(url).expect(503, /database_unavailable/);
  expect(context.provider.requestCount).toBe(0);
});

it('serves requests once MySQL comes up after the server', async () => {
  proxy.refuseConnections();
  const { url } = await startProxiedServer();
  proxy.forwardConnections();
  await postBoard(url).expect(200);
});

it.each([
  ['closes its connections', () => proxy.refuseConnections()],
  ['stops responding', () => proxy.stallConnections()],
])('recovers without a restart after MySQL %s', async (_name, startOutage) => {
  const { url } = await startProxiedServer();
  await postBoard(url).expect(200);
  startOutage();
  await postBoard(url).expect(503);
  proxy.forwardConnections();
  await postBoard(url).expect(200);
});

it('replies 503 to requests queued for the pool while MySQL does not respond', async () => {
  const { url } = await startProxiedServer();
  proxy.stallConnections();
  await Promise.all(Array.from({ length: 200 }, () => postBoard(url).expect(503)));
});
