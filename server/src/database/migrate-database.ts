import { join } from 'node:path';
import { createConnection, type RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';

const MIGRATION_DIRECTORY = join(__dirname, '..', '..', 'migrations');
const LOCK_TIMEOUT_SECONDS = 60;

/** Applies the pending migrations and returns their count. Concurrent callers run in sequence. */
export async function migrateDatabase(databaseUrl: string): Promise<number> {
  const connection = await createConnection({ uri: databaseUrl, multipleStatements: true });
  try {
    // MySQL releases the lock when the connection ends.
    const [[lock]] = await connection.query<RowDataPacket[]>(
      "SELECT GET_LOCK('wipeproof_migrations', ?) AS acquired",
      [LOCK_TIMEOUT_SECONDS],
    );
    if (lock?.acquired !== 1) {
      throw new Error(`The migration lock was not acquired within ${LOCK_TIMEOUT_SECONDS} s.`);
    }

    const postgrator = new Postgrator({
      driver: 'mysql',
      database: connection.config.database,
      // Glob patterns take forward slashes on every platform.
      migrationPattern: `${MIGRATION_DIRECTORY.replaceAll('\\', '/')}/*.sql`,
      newline: 'LF',
      execQuery: async (sql) => ({ rows: (await connection.query<RowDataPacket[]>(sql))[0] }),
      execSqlScript: async (sql) => {
        await connection.query(sql);
      },
    });
    return (await postgrator.migrate()).length;
  } finally {
    await connection.end();
  }
}
