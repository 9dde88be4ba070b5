import type { Database } from "@/database/database";
import { insertEntry } from "@/database/entryRepository";
import type { Entry } from "@/domain/models";
import { createEntryFixture } from "./testArchive";

/** Inserts rows without image files, in one transaction. Of equal dates, the last is the newest. */
export async function insertEntries(
	database: Database,
	overrides: readonly Partial<Entry>[],
): Promise<Entry[]> {
	const entries = overrides.map((fields) => createEntryFixture(fields));
	await database.runTransaction(async (transaction) => {
		for (const entry of entries) await insertEntry(transaction, entry);
	});
	return entries;
}
