import type { Note } from "@/domain/export/note";
import type { SqlReader } from "./database";

type NoteRow = Omit<Note, "tagNames" | "todos"> & { tagNames: string; todos: string };

const SELECT_NOTES = `
	SELECT title, entries.created_at AS createdAt, ocr_text AS ocrText,
		(SELECT name FROM categories WHERE id = category_id) AS categoryName,
		(SELECT json_group_array(name ORDER BY entry_tags.rowid)
			FROM entry_tags JOIN tags ON tags.id = tag_id WHERE entry_id = entries.id) AS tagNames,
		(SELECT summary_text FROM ai_results
			WHERE entry_id = entries.id AND kind = 'summary') AS summaryText,
		(SELECT json_group_array(
				json_object('text', text, 'done', json(iif(done, 'true', 'false'))) ORDER BY position)
			FROM todos JOIN ai_results ON ai_results.id = ai_result_id
			WHERE entry_id = entries.id) AS todos
	FROM json_each(?) AS requested JOIN entries ON entries.id = requested.value
	ORDER BY requested.key`;

/** In the order of `entryIds`. Entries that no longer exist are left out. */
export async function listNotes(reader: SqlReader, entryIds: readonly string[]): Promise<Note[]> {
	const rows = await reader.query<NoteRow>(SELECT_NOTES, [JSON.stringify(entryIds)]);
	return rows.map((row) => ({
		...row,
		tagNames: JSON.parse(row.tagNames),
		todos: JSON.parse(row.todos),
	}));
}
