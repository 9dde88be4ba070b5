import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

const ENV_FILE_PATH = join(__dirname, '..', '.env');

export const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: 'mysql://root@127.0.0.1:3306/wipeproof_dev',
  RATE_LIMIT_SECRET: 'development-only-rate-limit-secret',
};

/** Limits that automated runs never reach. */
export const UNRESTRICTED_LIMITS = {
  RATE_LIMIT_MAX_REQUESTS: '1000000',
  DAILY_REQUEST_BUDGET: '1000000',
};

/** The process environment overrides server/.env, which overrides the development defaults. */
export function loadDevelopmentEnvironment(): NodeJS.ProcessEnv {
  const fileText = existsSync(ENV_FILE_PATH) ? readFileSync(ENV_FILE_PATH, 'utf8') : '';
  // trimStart removes a byte order mark, which would become part of the first name.
  return { ...DEVELOPMENT_DEFAULTS, ...parseEnv(fileText.trimStart()), ...process.env };
}
