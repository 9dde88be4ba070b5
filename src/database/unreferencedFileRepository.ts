import type { SqlReader, Transaction } from "./database";

export async function insertReservedPaths(
	transaction: Transaction,
	paths: readonly string[],
): Promise<void> {
	await transaction.run(
		"INSERT INTO unreferenced_files SELECT value, 'reserved' FROM json_each(?)",
		[JSON.stringify(paths)],
	);
}

export function listUnreferencedFiles(
	reader: SqlReader,
): Promise<{ path: string; state: "reserved" | "released" }[]> {
	return reader.query("SELECT path, state FROM unreferenced_files");
}

export async function deleteUnreferencedPaths(
	transaction: Transaction,
	paths: readonly string[],
): Promise<void> {
	await transaction.run(
		"DELETE FROM unreferenced_files WHERE path IN (SELECT value FROM json_each(?))",
		[JSON.stringify(paths)],
	);
}
