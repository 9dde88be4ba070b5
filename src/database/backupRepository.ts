import type { Manifest } from "@/domain/backup/manifest";
import type { Entry } from "@/domain/models";
import type { SqlReader, Transaction } from "./database";
import { ENTRY_COLUMNS, type EntryRow, parseEntryRow } from "./entryRepository";

const ENTRY_PAGE_SIZE = 100;

export type RelatedRecords = Pick<
	Manifest,
	"categories" | "tags" | "entryTags" | "aiResults" | "todos"
>;

/** Calls `processPage` with all entries, oldest first. */
export async function forEachEntryPage(
	reader: SqlReader,
	processPage: (entries: Entry[]) => Promise<void>,
): Promise<void> {
	let lastKey = Number.MIN_SAFE_INTEGER;
	for (;;) {
		const rows = await reader.query<EntryRow & { recencyKey: number }>(
			`SELECT recency_key AS recencyKey, ${ENTRY_COLUMNS} FROM entries
			WHERE recency_key > ? ORDER BY recency_key LIMIT ${ENTRY_PAGE_SIZE}`,
			[lastKey],
		);
		await processPage(rows.map(({ recencyKey: _recencyKey, ...row }) => parseEntryRow(row)));
		if (rows.length < ENTRY_PAGE_SIZE) return;
		lastKey = rows[ENTRY_PAGE_SIZE - 1].recencyKey;
	}
}

/** SQLite builds the JSON, so that a table crosses into JavaScript as one value. */
async function listRecords<Row>(reader: SqlReader, table: string, fields: string): Promise<Row[]> {
	const [{ json }] = await reader.query<{ json: string }>(
		`SELECT json_group_array(json_object(${fields}) ORDER BY rowid) AS json FROM ${table}`,
	);
	return JSON.parse(json);
}

/** Each list is in insertion order, which keeps the order of an entry's tags. */
export async function listRelatedRecords(reader: SqlReader): Promise<RelatedRecords> {
	return {
		categories: await listRecords(
			reader,
			"categories",
			"'id', id, 'name', name, 'colour', colour, 'sortOrder', sort_order",
		),
		tags: await listRecords(reader, "tags", "'id', id, 'name', name"),
		entryTags: await listRecords(reader, "entry_tags", "'entryId', entry_id, 'tagId', tag_id"),
		aiResults: await listRecords(
			reader,
			"ai_results",
			`'id', id, 'entryId', entry_id, 'kind', kind, 'summaryText', summary_text, 'status', 'done',
			'edited', json(iif(edited, 'true', 'false')), 'createdAt', created_at`,
		),
		todos: await listRecords(
			reader,
			"todos",
			`'id', id, 'aiResultId', ai_result_id, 'text', text,
			'done', json(iif(done, 'true', 'false')), 'position', position`,
		),
	};
}

export async function listIds(
	reader: SqlReader,
	table: "entries" | "categories" | "tags",
): Promise<Set<string>> {
	const rows = await reader.query<{ id: string }>(`SELECT id FROM ${table}`);
	return new Set(rows.map(({ id }) => id));
}

/** Foreign keys delete the links, AI results and to-dos. */
export async function deleteAllRecords(transaction: Transaction): Promise<void> {
	await transaction.run("DELETE FROM entries");
	await transaction.run("DELETE FROM tags");
	await transaction.run("DELETE FROM categories");
}

/** Skips a link that exists. */
export async function insertEntryTags(
	transaction: Transaction,
	links: Manifest["entryTags"],
): Promise<void> {
	await transaction.run(
		`INSERT INTO entry_tags (entry_id, tag_id)
		SELECT value ->> 'entryId', value ->> 'tagId' FROM json_each(?) ORDER BY key
		ON CONFLICT DO NOTHING`,
		[JSON.stringify(links)],
	);
}

export async function markEntriesBackedUp(
	transaction: Transaction,
	entryIds: readonly string[],
): Promise<void> {
	await transaction.run(
		`INSERT INTO backed_up_entries
		SELECT id FROM entries WHERE id IN (SELECT value FROM json_each(?))
		ON CONFLICT DO NOTHING`,
		[JSON.stringify(entryIds)],
	);
}

export async function countEntriesWithoutBackup(reader: SqlReader): Promise<number> {
	const [{ entryCount }] = await reader.query<{ entryCount: number }>(
		"SELECT (SELECT count(*) FROM entries) - (SELECT count(*) FROM backed_up_entries) AS entryCount",
	);
	return entryCount;
}

export async function getDatabaseBytes(reader: SqlReader): Promise<number> {
	const [{ byteCount }] = await reader.query<{ byteCount: number }>(
		"SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size",
	);
	return byteCount;
}
