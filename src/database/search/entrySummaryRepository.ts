import type { EntrySummary } from "@/domain/archiveQuery";
import type { WordBox } from "@/domain/models";
import type { SqlReader } from "../database";
import { decodeWordBoxes } from "../wordBoxCodec";

/** SQL for the `EntrySummary` of a row of `entries`, as JSON: one value crosses into JavaScript. */
export const ENTRY_SUMMARY_JSON = `json_object(
	'id', id, 'title', title, 'thumbPath', thumb_path, 'width', width, 'height', height,
	'ocrStatus', ocr_status, 'createdAt', created_at,
	'category', (
		SELECT json_object('id', id, 'name', name, 'colour', colour, 'sortOrder', sort_order)
		FROM categories WHERE id = category_id
	),
	'tagNames', (
		SELECT json_group_array(name ORDER BY entry_tags.rowid)
		FROM entry_tags CROSS JOIN tags ON tags.id = tag_id WHERE entry_id = entries.id
	)
)`;

export interface MatchedEntry {
	summary: EntrySummary;
	ocrText: string;
	ocrEdited: boolean;
	wordBoxes: WordBox[];
}

export async function listEntrySummaries(
	reader: SqlReader,
	entryIds: readonly string[],
): Promise<EntrySummary[]> {
	const rows = await reader.query<{ summary: string }>(
		`SELECT ${ENTRY_SUMMARY_JSON} AS summary
		FROM (SELECT key, value FROM json_each(?)) CROSS JOIN entries ON id = value ORDER BY key`,
		[JSON.stringify(entryIds)],
	);
	return rows.map(({ summary }) => JSON.parse(summary));
}

/** In the order of `recencyKeys`. */
export async function listMatchedEntries(
	reader: SqlReader,
	recencyKeys: readonly number[],
): Promise<MatchedEntry[]> {
	const rows = await reader.query<{
		summary: string;
		ocrText: string;
		ocrEdited: number;
		wordBoxes: string;
	}>(
		`SELECT ${ENTRY_SUMMARY_JSON} AS summary, ocr_text AS ocrText, ocr_edited AS ocrEdited,
			word_boxes AS wordBoxes
		FROM (SELECT key, value FROM json_each(?)) CROSS JOIN entries ON recency_key = value
		ORDER BY key`,
		[JSON.stringify(recencyKeys)],
	);
	return rows.map((row) => ({
		summary: JSON.parse(row.summary),
		ocrText: row.ocrText,
		ocrEdited: row.ocrEdited === 1,
		wordBoxes: decodeWordBoxes(row.wordBoxes),
	}));
}

/** In the order of `recencyKeys`. */
export async function listEntryIdsByKey(
	reader: SqlReader,
	recencyKeys: readonly number[],
): Promise<string[]> {
	const [{ entryIds }] = await reader.query<{ entryIds: string }>(
		`SELECT json_group_array(entries.id ORDER BY key) AS entryIds
		FROM json_each(?) CROSS JOIN entries ON recency_key = value`,
		[JSON.stringify(recencyKeys)],
	);
	return JSON.parse(entryIds);
}
