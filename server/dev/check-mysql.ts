import { runEntryPoint } from '../src/run-entry-point';
import { createDatabase, getDatabaseUrl } from './database';

// Runs before `npm run dev`, because `node --watch` does not exit when its program fails.
runEntryPoint(() => createDatabase(getDatabaseUrl()));
