import type { Entry } from "@/domain/models";
import type { SqlValue } from "@/platform/sqlConnection";
import type { SqlReader, Transaction } from "./database";
import { decodeWordBoxes, encodeWordBoxes } from "./wordBoxCodec";

/** `recency_key` is `created_at` times this, plus a tie-breaker. */
export const RECENCY_KEYS_PER_MILLISECOND = 1000;

const COLUMN_BY_FIELD = {
	id: "id",
	title: "title",
	titleEdited: "title_edited",
	imagePath: "image_path",
	thumbPath: "thumb_path",
	width: "width",
	height: "height",
	enhanceMode: "enhance_mode",
	categoryId: "category_id",
	ocrText: "ocr_text",
	ocrStatus: "ocr_status",
	ocrEdited: "ocr_edited",
	wordBoxes: "word_boxes",
	createdAt: "created_at",
	updatedAt: "updated_at",
} satisfies Record<keyof Entry, string>;

const FIELDS = Object.keys(COLUMN_BY_FIELD) as (keyof Entry)[];

/** The select list that `parseEntryRow` expects. */
export const ENTRY_COLUMNS = FIELDS.map((field) => `${COLUMN_BY_FIELD[field]} AS ${field}`).join();

export type EntryRow = Omit<Entry, "titleEdited" | "ocrEdited" | "wordBoxes"> & {
	titleEdited: number;
	ocrEdited: number;
	wordBoxes: string;
};

export type EntryChanges = Partial<Omit<Entry, "id" | "createdAt">>;

export function parseEntryRow(row: EntryRow): Entry {
	return {
		...row,
		titleEdited: row.titleEdited === 1,
		ocrEdited: row.ocrEdited === 1,
		wordBoxes: decodeWordBoxes(row.wordBoxes),
	};
}

function encodeValue(value: Entry[keyof Entry]): SqlValue {
	if (Array.isArray(value)) return encodeWordBoxes(value);
	return typeof value === "boolean" ? Number(value) : value;
}

/** Takes the first free `recency_key` at or after ?1. */
const INSERT_ENTRY = `
	WITH RECURSIVE candidates (recency_key) AS (
		SELECT CAST(?1 AS INTEGER)
		UNION ALL
		SELECT recency_key + 1 FROM candidates JOIN entries USING (recency_key)
	)
	INSERT INTO entries (recency_key, ${Object.values(COLUMN_BY_FIELD).join()})
	VALUES ((SELECT max(recency_key) FROM candidates), ${FIELDS.map(() => "?").join()})`;

export async function insertEntry(transaction: Transaction, entry: Entry): Promise<void> {
	await transaction.run(INSERT_ENTRY, [
		entry.createdAt * RECENCY_KEYS_PER_MILLISECOND,
		...FIELDS.map((field) => encodeValue(entry[field])),
	]);
}

export async function findEntry(reader: SqlReader, entryId: string): Promise<Entry | null> {
	const [row] = await reader.query<EntryRow>(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE id = ?`, [
		entryId,
	]);
	return row ? parseEntryRow(row) : null;
}

/** Writes the fields of `changes` that are not undefined, and sets `updatedAt` to now. */
export async function updateEntries(
	transaction: Transaction,
	entryIds: readonly string[],
	changes: EntryChanges,
): Promise<void> {
	const assignments = Object.entries({ ...changes, updatedAt: Date.now() }).filter(
		([, value]) => value !== undefined,
	);
	const setClause = assignments.map(([field]) => `${COLUMN_BY_FIELD[field as keyof Entry]} = ?`);
	await transaction.run(
		`UPDATE entries SET ${setClause.join()} WHERE id IN (SELECT value FROM json_each(?))`,
		[...assignments.map(([, value]) => encodeValue(value)), JSON.stringify(entryIds)],
	);
}

export async function deleteEntries(
	transaction: Transaction,
	entryIds: readonly string[],
): Promise<void> {
	await transaction.run("DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))", [
		JSON.stringify(entryIds),
	]);
}
