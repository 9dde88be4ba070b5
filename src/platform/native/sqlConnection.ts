import { openDatabaseAsync } from "expo-sqlite";
import type { SqlConnection } from "../sqlConnection";

export async function openSqlConnection(): Promise<SqlConnection> {
	const database = await openDatabaseAsync("wipeproof.db", {
		// Finalizing on close frees FTS5's own statements twice (expo/expo#38168).
		finalizeUnusedStatementsBeforeClosing: false,
		// Android mounts the app again when the font size changes. With the cached connection, the
		// first mount's unfinished work would run inside the second's transactions.
		useNewConnection: true,
	});
	return {
		execute: (sql) => database.execAsync(sql),
		query: (sql, parameters) => database.getAllAsync(sql, [...parameters]),
		close: () => database.closeAsync(),
	};
}
