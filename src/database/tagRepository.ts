import type { Tag, WithEntryCount } from "@/domain/models";
import { createNameKey } from "@/domain/text/names";
import type { SqlReader, Transaction } from "./database";

/** Most used first. */
export function listTags(reader: SqlReader): Promise<WithEntryCount<Tag>[]> {
	return reader.query(`
		SELECT id, name, (SELECT count(*) FROM entry_tags WHERE tag_id = tags.id) AS entryCount
		FROM tags ORDER BY entryCount DESC, name`);
}

export function listEntryTags(reader: SqlReader, entryId: string): Promise<Tag[]> {
	return reader.query(
		`SELECT tags.id, tags.name FROM entry_tags JOIN tags ON tags.id = tag_id
		WHERE entry_id = ? ORDER BY entry_tags.rowid`,
		[entryId],
	);
}

export async function findTagByName(reader: SqlReader, name: string): Promise<Tag | null> {
	const [tag] = await reader.query<Tag>("SELECT id, name FROM tags WHERE name_key = ?", [
		createNameKey(name),
	]);
	return tag ?? null;
}

export async function insertTag(transaction: Transaction, tag: Tag): Promise<void> {
	await transaction.run("INSERT INTO tags (id, name, name_key) VALUES (?, ?, ?)", [
		tag.id,
		tag.name,
		createNameKey(tag.name),
	]);
}

export async function updateTag(transaction: Transaction, tag: Tag): Promise<void> {
	await transaction.run("UPDATE tags SET name = ?, name_key = ? WHERE id = ?", [
		tag.name,
		createNameKey(tag.name),
		tag.id,
	]);
}

export async function deleteTag(transaction: Transaction, tagId: string): Promise<void> {
	await transaction.run("DELETE FROM tags WHERE id = ?", [tagId]);
}

/** Skips entries that already have the tag or no longer exist. */
export async function linkTag(
	transaction: Transaction,
	entryIds: readonly string[],
	tagId: string,
): Promise<void> {
	await transaction.run(
		`INSERT INTO entry_tags (entry_id, tag_id)
		SELECT id, ? FROM entries WHERE id IN (SELECT value FROM json_each(?))
		ON CONFLICT DO NOTHING`,
		[tagId, JSON.stringify(entryIds)],
	);
}

export async function unlinkAllTags(transaction: Transaction, entryId: string): Promise<void> {
	await transaction.run("DELETE FROM entry_tags WHERE entry_id = ?", [entryId]);
}

/** Points the links of `sourceTagId` at `targetTagId`, except where an entry has both. */
export async function moveTagLinks(
	transaction: Transaction,
	sourceTagId: string,
	targetTagId: string,
): Promise<void> {
	await transaction.run(
		`UPDATE entry_tags SET tag_id = ?2
		WHERE tag_id = ?1 AND entry_id NOT IN (SELECT entry_id FROM entry_tags WHERE tag_id = ?2)`,
		[sourceTagId, targetTagId],
	);
}

export async function getMaxTagCount(
	reader: SqlReader,
	entryIds: readonly string[],
): Promise<number> {
	const [row] = await reader.query<{ tagCount: number }>(
		`SELECT coalesce(max((SELECT count(*) FROM entry_tags WHERE entry_id = value)), 0) AS tagCount
		FROM json_each(?)`,
		[JSON.stringify(entryIds)],
	);
	return row.tagCount;
}
