import { createConnection, escapeId } from 'mysql2/promise';
import { parseDatabaseUrl } from '../src/config/environment';
import { loadDevelopmentEnvironment } from './environment';

/** Returns the configured DATABASE_URL with `nameSuffix` appended to its database name. */
export function getDatabaseUrl(nameSuffix = ''): string {
  const url = new URL(parseDatabaseUrl(loadDevelopmentEnvironment()));
  url.pathname += nameSuffix;
  return url.href;
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await runServerStatement(
    databaseUrl,
    (name) => `CREATE DATABASE IF NOT EXISTS ${name} CHARACTER SET utf8mb4`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runServerStatement(databaseUrl, (name) => `DROP DATABASE IF EXISTS ${name}`);
}

/** Connects without selecting the database, which may not exist. */
async function runServerStatement(
  databaseUrl: string,
  createSql: (escapedDatabaseName: string) => string,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/';
  try {
    const connection = await createConnection(url.href);
    await connection.query(createSql(escapeId(databaseName))).finally(() => connection.end());
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new Error(
      [
        `Cannot use MySQL at ${url.host} for the database ${databaseName}: ${message || code}`,
        'Start MySQL, then set DATABASE_URL in the environment or in server/.env:',
        '  DATABASE_URL=mysql://USER:PASSWORD@127.0.0.1:3306/wipeproof_dev?allowPublicKeyRetrieval=true',
        'The user must be allowed to create databases. See docs/server.md.',
      ].join('\n'),
      { cause },
    );
  }
}
