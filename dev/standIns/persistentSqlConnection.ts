import type { Sqlite3Static, Database as WasmDatabase } from "@sqlite.org/sqlite-wasm";
import { clear, createStore, setMany, values } from "idb-keyval";
import type { SqlConnection } from "@/platform/sqlConnection";
import { createWasmSqlConnection } from "./wasmSqlConnection";

/** Defined by the script tag in public/index.html. */
declare function sqlite3InitModule(): Promise<Sqlite3Static>;

/** The database file is stored in chunks, so that a commit writes only those that it changed. */
const CHUNK_SIZE = 256 * 1024;

const chunkStore = createStore("wipeproof-database", "chunks");
const sqlitePromise = sqlite3InitModule();

/** Compares four bytes at a time: chunks hold whole SQLite pages. */
function areChunksEqual(first: Uint8Array, second: Uint8Array): boolean {
	if (first.length !== second.length) return false;
	const firstWords = new Int32Array(first.buffer, first.byteOffset, first.length / 4);
	const secondWords = new Int32Array(second.buffer, second.byteOffset, second.length / 4);
	for (let index = 0; index < firstWords.length; index++) {
		if (firstWords[index] !== secondWords[index]) return false;
	}
	return true;
}

function saveChangedChunks(bytes: Uint8Array, savedBytes: Uint8Array): Promise<void> {
	const changedChunks: [offset: number, chunk: Uint8Array][] = [];
	for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE) {
		const chunk = bytes.subarray(offset, offset + CHUNK_SIZE);
		if (!areChunksEqual(chunk, savedBytes.subarray(offset, offset + CHUNK_SIZE))) {
			changedChunks.push([offset, chunk.slice()]);
		}
	}
	return setMany(changedChunks, chunkStore);
}

async function loadSavedBytes(): Promise<Uint8Array> {
	const chunks = await values<Uint8Array>(chunkStore);
	const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
	for (const [index, chunk] of chunks.entries()) bytes.set(chunk, index * CHUNK_SIZE);
	return bytes;
}

function deserializeDatabase({ capi, oo1, wasm }: Sqlite3Static, bytes: Uint8Array): WasmDatabase {
	const database = new oo1.DB(":memory:");
	if (bytes.length === 0) return database;
	const pointer = wasm.allocFromTypedArray(bytes);
	const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
	database.checkRc(
		capi.sqlite3_deserialize(database, "main", pointer, bytes.length, bytes.length, flags),
	);
	return database;
}

export function deletePersistentDatabase(): Promise<void> {
	return clear(chunkStore);
}

/** An in-memory database whose COMMIT resolves once the change is in IndexedDB. */
export async function openPersistentSqlConnection(): Promise<SqlConnection> {
	const sqlite = await sqlitePromise;
	let savedBytes = await loadSavedBytes();
	const database = deserializeDatabase(sqlite, savedBytes);
	const connection = createWasmSqlConnection(database);

	return {
		...connection,
		async execute(sql) {
			await connection.execute(sql);
			if (sql !== "COMMIT") return;
			const bytes = sqlite.capi.sqlite3_js_db_export(database);
			await saveChangedChunks(bytes, savedBytes);
			savedBytes = bytes;
		},
	};
}
