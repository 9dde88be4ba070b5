import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Leaves 5 s of the app's 30 s timeout for the upload and the counters. */
const MAX_PROVIDER_TIMEOUT_MS = 25_000;

const positiveInteger = z.coerce.number().int().positive();

const databaseSchema = z.object({
  DATABASE_URL: z
    .url({
      protocol: /^mysql$/,
      abort: true,
      error: 'expected mysql://user:password@host:port/database',
    })
    .refine((url) => new URL(url).pathname.length > 1, 'expected a database name in the path'),
});

const serverSchema = databaseSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('0.0.0.0'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected an IP address or CIDR range',
        ),
      ),
    )
    .default([]),
  RATE_LIMIT_SECRET: z.string().min(32),
  RATE_LIMIT_MAX_REQUESTS: positiveInteger.default(60),
  RATE_LIMIT_WINDOW_SECONDS: positiveInteger.max(86_400).default(3600),
  DAILY_REQUEST_BUDGET: positiveInteger.default(2000),
  AI_TIMEOUT_MS: positiveInteger.max(MAX_PROVIDER_TIMEOUT_MS).default(MAX_PROVIDER_TIMEOUT_MS),
});

const providerSchema = z.object({
  AI_BASE_URL: z
    .url({ protocol: /^https?$/, abort: true, error: 'expected an http(s) URL' })
    .refine(isEncryptedOrLoopback, 'expected https, unless the host is a loopback address'),
  AI_MODEL: z.string(),
  AI_API_KEY: z.string(),
  AI_PROVIDER_RETENTION: z.enum(
    ['zero-retention-agreement', 'self-hosted'],
    'the app promises that content is not kept or used for training; declare why this holds ' +
      'for the provider: "zero-retention-agreement" or "self-hosted"',
  ),
  AI_MAX_OUTPUT_TOKENS: positiveInteger.default(4096),
  AI_TOKEN_LIMIT_PARAMETER: z
    .enum(['max_completion_tokens', 'max_tokens'])
    .default('max_completion_tokens'),
});

export type ServerConfig = z.infer<typeof serverSchema>;
export type ProviderConfig = z.infer<typeof providerSchema>;

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverSchema, environment);
}

export function parseProviderConfig(environment: NodeJS.ProcessEnv): ProviderConfig {
  return parseEnvironment(providerSchema, environment);
}

/** An empty variable counts as unset. The error names variables, never their values. */
function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(['Invalid environment variables:', ...problems].join('\n'));
}

function isEncryptedOrLoopback(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}
