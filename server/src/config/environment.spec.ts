import { DEVELOPMENT_DEFAULTS } from '../../dev/environment';
import { FakeProviderServer } from '../../dev/fake-provider-server';
import { parseProviderConfig, parseServerConfig } from './environment';

describe('parseServerConfig', () => {
  const parseWith = (overrides: object) =>
    parseServerConfig({ ...DEVELOPMENT_DEFAULTS, ...overrides });

  it('defaults to a provider timeout of 25 s', () => {
    expect(parseWith({}).AI_TIMEOUT_MS).toBe(25_000);
  });

  it('treats an empty variable as unset', () => {
    expect(parseWith({ PORT: '' }).PORT).toBe(3000);
  });

  it('splits TRUSTED_PROXIES at commas', () => {
    const config = parseWith({ TRUSTED_PROXIES: '10.0.0.0/8, ::1' });
    expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'not a URL'],
    ['DATABASE_URL', 'postgres://localhost/wipeproof'],
    ['DATABASE_URL', 'mysql://localhost'],
    ['RATE_LIMIT_SECRET', undefined],
    ['RATE_LIMIT_SECRET', 'short'],
    ['RATE_LIMIT_MAX_REQUESTS', 'many'],
    ['DAILY_REQUEST_BUDGET', '0'],
    ['TRUSTED_PROXIES', 'true'],
    ['AI_TIMEOUT_MS', '25001'],
    ['PORT', '65536'],
  ])('rejects %s=%s by name', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(name);
  });

  it('does not quote an invalid value', () => {
    expect(() => parseWith({ RATE_LIMIT_SECRET: 'MARKER' })).toThrow(/^(?!.*MARKER)/s);
  });
});

describe('parseProviderConfig', () => {
  const parseWith = (overrides: object) =>
    parseProviderConfig({
      ...new FakeProviderServer().environment,
      AI_BASE_URL: 'https://provider.example/v1',
      ...overrides,
    });

  it.each([
    ['AI_BASE_URL', 'http://localhost:11434/v1'],
    ['AI_PROVIDER_RETENTION', 'self-hosted'],
    ['AI_PROVIDER_RETENTION', 'zero-retention-agreement'],
  ])('accepts %s=%s', (name, value) => {
    expect(parseWith({ [name]: value })).toHaveProperty(name, value);
  });

  it.each([
    ['AI_BASE_URL', undefined],
    ['AI_BASE_URL', ''],
    ['AI_BASE_URL', 'http://provider.example/v1'],
    ['AI_MODEL', undefined],
    ['AI_API_KEY', undefined],
    ['AI_PROVIDER_RETENTION', undefined],
    ['AI_PROVIDER_RETENTION', 'true'],
  ])('rejects %s=%s by name', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(name);
  });
});
