import { createDatabase, getDatabaseUrl } from '../../dev/database';
import { migrateDatabase } from '../../src/database/migrate-database';

/** Jest's global set-up. The process id keeps concurrent runs on one MySQL apart. */
export default async function createTestDatabase(): Promise<void> {
  const databaseUrl = getDatabaseUrl(`_test_${process.pid}`);
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
  process.env.TEST_DATABASE_URL = databaseUrl;
}
