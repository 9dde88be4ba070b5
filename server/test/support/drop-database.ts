import { dropDatabase } from '../../dev/database';

/** Jest's global teardown. */
export default async function dropTestDatabase(): Promise<void> {
  await dropDatabase(process.env.TEST_DATABASE_URL!);
}
