import { insertAiResult, insertTodo } from "@/database/aiResultRepository";
import { insertEntryTags, listIds, markEntriesBackedUp } from "@/database/backupRepository";
import {
	findCategoryByName,
	getNextSortOrder,
	insertCategory,
} from "@/database/categoryRepository";
import type { Transaction } from "@/database/database";
import { insertEntry } from "@/database/entryRepository";
import { findTagByName, insertTag } from "@/database/tagRepository";
import {
	convertFromManifestEntry,
	type Manifest,
	type ManifestEntry,
} from "@/domain/backup/manifest";
import type { Tag } from "@/domain/models";
import type { Task } from "../task";

export interface AddedLabelCounts {
	addedCategoryCount: number;
	addedTagCount: number;
}

interface MergedLabels {
	addedCount: number;
	getArchiveId(backupId: string): string;
}

/** Inserts the labels that match none of the archive's, first by id and then by name. */
async function mergeLabels<Label extends Tag>(
	labels: readonly Label[],
	existingIds: ReadonlySet<string>,
	findByName: (name: string) => Promise<Label | null>,
	insertLabel: (label: Label) => Promise<void>,
): Promise<MergedLabels> {
	const matchedIds = new Map<string, string>();
	const unknownLabels = labels.filter(({ id }) => !existingIds.has(id));
	for (const label of unknownLabels) {
		const match = await findByName(label.name);
		if (match) matchedIds.set(label.id, match.id);
		else await insertLabel(label);
	}
	return {
		addedCount: unknownLabels.length - matchedIds.size,
		getArchiveId: (backupId) => matchedIds.get(backupId) ?? backupId,
	};
}

async function insertAiRecords(
	transaction: Transaction,
	{ aiResults, todos }: Manifest,
	entryIds: ReadonlySet<string>,
	task: Task,
): Promise<void> {
	const resultIds = new Set<string>();
	for (const result of aiResults.filter(({ entryId }) => entryIds.has(entryId))) {
		await insertAiResult(transaction, result);
		resultIds.add(result.id);
		await task.yieldControl();
	}
	for (const todo of todos.filter(({ aiResultId }) => resultIds.has(aiResultId))) {
		await insertTodo(transaction, todo);
		await task.yieldControl();
	}
}

/** Inserts `newEntries`, with the records of `manifest` that belong to them, and all new labels. */
export async function insertRecords(
	transaction: Transaction,
	manifest: Manifest,
	newEntries: readonly ManifestEntry[],
	task: Task,
): Promise<AddedLabelCounts> {
	const categoryIds = await listIds(transaction, "categories");
	const categories = await mergeLabels(
		manifest.categories,
		categoryIds,
		(name) => findCategoryByName(transaction, name),
		async (category) => {
			// The backup's order is kept in an archive without categories, and appended in any other.
			const sortOrder =
				categoryIds.size === 0 ? category.sortOrder : await getNextSortOrder(transaction);
			await insertCategory(transaction, { ...category, sortOrder });
		},
	);
	const tags = await mergeLabels(
		manifest.tags,
		await listIds(transaction, "tags"),
		(name) => findTagByName(transaction, name),
		(tag) => insertTag(transaction, tag),
	);

	for (const entry of newEntries) {
		const categoryId = entry.categoryId && categories.getArchiveId(entry.categoryId);
		await insertEntry(transaction, { ...convertFromManifestEntry(entry), categoryId });
		await task.yieldControl();
	}
	const newEntryIds = new Set(newEntries.map(({ id }) => id));
	const links = manifest.entryTags
		.filter(({ entryId }) => newEntryIds.has(entryId))
		.map(({ entryId, tagId }) => ({ entryId, tagId: tags.getArchiveId(tagId) }));
	await insertEntryTags(transaction, links);
	await insertAiRecords(transaction, manifest, newEntryIds, task);

	const backedUpIds = manifest.entries.map(({ id }) => id);
	await markEntriesBackedUp(transaction, backedUpIds);
	return { addedCategoryCount: categories.addedCount, addedTagCount: tags.addedCount };
}
