import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import type { Graphics } from "@/platform/graphics";
import { loadGraphics } from "./loadGraphics";

/** Real Skia and real SQLite, for tests and benchmarks. */
export interface NodeRuntime {
	graphics: Graphics;
	sqlite: Sqlite3Static;
}

declare global {
	/** Set by the Jest environment. */
	var nodeRuntime: NodeRuntime;
}

export async function loadRuntime(): Promise<NodeRuntime> {
	const { default: initializeSqlite } = await import("@sqlite.org/sqlite-wasm");
	return { graphics: await loadGraphics(), sqlite: await initializeSqlite() };
}
