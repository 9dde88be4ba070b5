import type { Database as WasmDatabase } from "@sqlite.org/sqlite-wasm";
import type { SqlConnection, SqlValue } from "@/platform/sqlConnection";

/** Wraps sqlite-wasm, which is built from the same SQLite version as the phone's expo-sqlite. */
export function createWasmSqlConnection(database: WasmDatabase): SqlConnection {
	return {
		async execute(sql) {
			database.exec(sql);
		},
		async query<Row>(sql: string, parameters: readonly SqlValue[]) {
			const bindings = parameters.length > 0 ? [...parameters] : undefined;
			return database.selectObjects(sql, bindings) as Row[];
		},
		async close() {
			database.close();
		},
	};
}
