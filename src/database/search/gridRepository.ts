import type { ArchiveFilter, EntrySummary, GridCursor, ListPosition } from "@/domain/archiveQuery";
import type { SqlReader } from "../database";
import { ENTRY_SUMMARY_JSON } from "./entrySummaryRepository";
import { buildFilterExpression } from "./labelTokens";

/** Each statement here binds the filter expression to ?1. */
const FILTERED_KEYS = "search_label_index(?1)";

export interface GridRow {
	recencyKey: number;
	summary: EntrySummary;
}

/** From `start` up to, but without, `end`. */
export type KeyRange = [start: number, end: number];

/** SQL for the keys next to `key`, nearest first. FTS5 seeks only to a bound of type INTEGER. */
function selectAdjacentKeys(
	direction: GridCursor["direction"],
	key: string,
	limit: number,
): string {
	const [operator, order] = direction === "older" ? ["<", "DESC"] : [">", "ASC"];
	return `SELECT rowid FROM ${FILTERED_KEYS} WHERE rowid ${operator} CAST(${key} AS INTEGER)
		ORDER BY rowid ${order} LIMIT ${limit}`;
}

/** The `limit` entries next to `cursor`, newest first. */
export async function listGridRows(
	reader: SqlReader,
	filter: ArchiveFilter,
	cursor: GridCursor,
	limit: number,
): Promise<GridRow[]> {
	const rows = await reader.query<{ recencyKey: number; summary: string }>(
		`SELECT recency_key AS recencyKey, ${ENTRY_SUMMARY_JSON} AS summary FROM entries
		WHERE recency_key IN (${selectAdjacentKeys(cursor.direction, "?2", limit)})
		ORDER BY recency_key DESC`,
		[buildFilterExpression(filter), cursor.recencyKey],
	);
	return rows.map(({ recencyKey, summary }) => ({ recencyKey, summary: JSON.parse(summary) }));
}

/** Null when no entry passes `filter`. */
export async function findKeyBounds(
	reader: SqlReader,
	filter: ArchiveFilter,
): Promise<{ oldestKey: number; newestKey: number } | null> {
	const [bounds] = await reader.query<{ oldestKey: number; newestKey: number }>(
		`SELECT rowid AS oldestKey,
			(SELECT rowid FROM ${FILTERED_KEYS} ORDER BY rowid DESC LIMIT 1) AS newestKey
		FROM ${FILTERED_KEYS} ORDER BY rowid LIMIT 1`,
		[buildFilterExpression(filter)],
	);
	return bounds ?? null;
}

/** One count for each of `keyRanges`. */
export async function countGridEntries(
	reader: SqlReader,
	filter: ArchiveFilter,
	keyRanges: readonly KeyRange[],
): Promise<number[]> {
	const rows = await reader.query<{ entryCount: number }>(
		`SELECT (
			SELECT count(*) FROM ${FILTERED_KEYS} WHERE rowid >= value ->> 0 AND rowid < value ->> 1
		) AS entryCount FROM json_each(?2) ORDER BY key`,
		[buildFilterExpression(filter), JSON.stringify(keyRanges)],
	);
	return rows.map(({ entryCount }) => entryCount);
}

export async function listGridEntryIds(
	reader: SqlReader,
	filter: ArchiveFilter,
): Promise<string[]> {
	const [{ entryIds }] = await reader.query<{ entryIds: string }>(
		`SELECT json_group_array(id ORDER BY recency_key DESC) AS entryIds
		FROM ${FILTERED_KEYS} CROSS JOIN entries ON recency_key = search_label_index.rowid`,
		[buildFilterExpression(filter)],
	);
	return JSON.parse(entryIds);
}

export async function findGridPosition(
	reader: SqlReader,
	filter: ArchiveFilter,
	entryId: string,
): Promise<ListPosition | null> {
	const selectAdjacentId = (direction: GridCursor["direction"]): string =>
		`SELECT id FROM entries
		WHERE recency_key = (${selectAdjacentKeys(direction, "opened.recency_key", 1)})`;
	const [position] = await reader.query<ListPosition>(
		`SELECT
			(SELECT count(*) FROM ${FILTERED_KEYS} WHERE rowid > opened.recency_key) AS "index",
			(SELECT count(*) FROM ${FILTERED_KEYS}) AS entryCount,
			(${selectAdjacentId("newer")}) AS previousEntryId,
			(${selectAdjacentId("older")}) AS nextEntryId
		FROM entries AS opened
		WHERE id = ?2 AND EXISTS (SELECT 1 FROM ${FILTERED_KEYS} WHERE rowid = opened.recency_key)`,
		[buildFilterExpression(filter), entryId],
	);
	return position ? { ...position } : null;
}
