import { parseDatabaseUrl } from './config/environment';
import { migrateDatabase } from './database/migrate-database';
import { runEntryPoint } from './run-entry-point';

runEntryPoint(async () => {
  const migrationCount = await migrateDatabase(parseDatabaseUrl(process.env));
  console.log(`Migrations applied: ${migrationCount}`);
});
