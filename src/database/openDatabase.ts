import type { SqlConnection } from "@/platform/sqlConnection";
import { createDatabase, type Database, runAtomically } from "./database";
import { MIGRATIONS } from "./migrations";

/**
 * `synchronous = FULL` makes each commit survive a power cut, which WAL's default does not.
 * `secure_delete` overwrites deleted text. `recursive_triggers` makes REPLACE fire delete triggers.
 */
const CONNECTION_PRAGMAS = `
	PRAGMA journal_mode = WAL;
	PRAGMA synchronous = FULL;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
	PRAGMA recursive_triggers = ON;
	PRAGMA busy_timeout = 5000;
`;

async function applyMigrations(connection: SqlConnection): Promise<void> {
	const [{ user_version: version }] = await connection.query<{ user_version: number }>(
		"PRAGMA user_version",
		[],
	);
	if (version > MIGRATIONS.length) {
		throw new Error(
			`Database version ${version} is newer than supported version ${MIGRATIONS.length}`,
		);
	}
	for (let index = version; index < MIGRATIONS.length; index++) {
		await runAtomically(connection, () =>
			connection.execute(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`),
		);
	}
}

/** Configures and migrates `connection`. On failure it closes the connection and deletes nothing. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
	try {
		await connection.execute(CONNECTION_PRAGMAS);
		await applyMigrations(connection);
	} catch (error) {
		await connection.close();
		throw error;
	}
	return createDatabase(connection);
}
