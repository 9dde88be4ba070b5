import request from 'supertest';
import { replyWithOutput } from '../dev/fake-provider-server';
import { MAX_BODY_BYTES } from '../src/http/api-error';
import { BOARD, postBoard, setUpTestContext } from './support/test-server';

const context = setUpTestContext();
let url: string;

beforeEach(async () => {
  ({ url } = await context.startServer());
});

describe('POST /ai/summary', () => {
  it("returns the provider's summary", async () => {
    context.provider.responder = replyWithOutput({ summary: ' Zwei Einkäufe. ' });
    await postBoard(url, '/ai/summary').expect(200, { summary: 'Zwei Einkäufe.' });
  });

  it('replies 502 to a blank summary', async () => {
    context.provider.responder = replyWithOutput({ summary: ' \n' });
    await postBoard(url, '/ai/summary').expect(502);
  });
});

describe('POST /ai/todos', () => {
  it("returns the provider's to-dos", async () => {
    context.provider.responder = replyWithOutput({ todos: ['call plumber', 'pay rent'] });
    await postBoard(url).expect(200, { todos: ['call plumber', 'pay rent'] });
  });

  it('returns an empty list for a board without tasks', async () => {
    context.provider.responder = replyWithOutput({ todos: [] });
    await postBoard(url).expect(200, { todos: [] });
  });

  it('returns at most 50 to-dos of at most 200 characters', async () => {
    context.provider.responder = replyWithOutput({ todos: Array(60).fill('a'.repeat(300)) });
    await postBoard(url).expect(200, { todos: Array(50).fill(`${'a'.repeat(199)}…`) });
  });
});

describe.each(['/ai/summary', '/ai/todos'])('validation of POST %s', (path) => {
  it.each([
    ['empty ocrText', { ocrText: '' }],
    ['ocrText of 20,000 characters', { ocrText: 'a'.repeat(20_000) }],
    ['ocrText of 20,000 emoji', { ocrText: '😀'.repeat(20_000) }],
    ['an image of 2,000,000 base64 characters', { image: '/9j/'.padEnd(2_000_000, 'A') }],
  ])('accepts %s', async (_name, fields) => {
    await postBoard(url, path, { ...BOARD, ...fields }).expect(200);
  });

  it.each([
    ['missing ocrText', { image: BOARD.image }],
    ['numeric ocrText', { ...BOARD, ocrText: 1 }],
    ['ocrText of 20,001 characters', { ...BOARD, ocrText: 'a'.repeat(20_001) }],
    ['a missing image', { ocrText: '' }],
    ['an image that is not base64', { ...BOARD, image: '/9j/ "!?' }],
    ['a PNG image', { ...BOARD, image: 'iVBORw0KGgo=' }],
    ['a data URL', { ...BOARD, image: `data:image/jpeg;base64,${BOARD.image}` }],
    ['an array', [BOARD]],
    ['an empty body', ''],
    ['malformed JSON', '{"ocrText":'],
    ['deeply nested JSON', `{"ocrText":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ])('replies 400 to %s without calling the provider', async (_name, body) => {
    await postBoard(url, path, body).expect(400, /invalid_request/);
    expect(context.provider.requestCount).toBe(0);
  });

  it('replies 400 to a form-encoded body', async () => {
    await request(url).post(path).type('form').send(BOARD).expect(400);
  });

  it('replies 413 to an oversized body without calling the provider', async () => {
    const image = '/9j/'.padEnd(MAX_BODY_BYTES, 'A');
    await postBoard(url, path, { ...BOARD, image }).expect(413, /body_too_large/);
    expect(context.provider.requestCount).toBe(0);
  });

  it('names the invalid fields', async () => {
    const response = await postBoard(url, path, { ...BOARD, image: '?' });
    expect(response.body).toMatchObject({ invalidFields: ['image'] });
  });
});

it('sends no CORS header', async () => {
  const response = await postBoard(url).set('Origin', 'http://localhost:8081');
  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});
