import { MAX_TAGS_PER_ENTRY, MAX_TODO_COUNT } from "../limits";
import { BackupError, requireWithinLimit } from "./backupError";
import { MAX_IMAGE_BYTES } from "./backupLimits";
import { requireSafeFileName } from "./fileNames";
import { listImageNames, type Manifest } from "./manifest";

function collectUniqueKeys(listName: string, keys: readonly string[]): Set<string> {
	const uniqueKeys = new Set(keys);
	if (uniqueKeys.size < keys.length) {
		throw new BackupError("invalidManifest", `${listName} has a duplicate key`);
	}
	return uniqueKeys;
}

function collectIds(listName: string, records: readonly { id: string }[]): Set<string> {
	const ids = records.map(({ id }) => id);
	return collectUniqueKeys(listName, ids);
}

function requireTarget(field: string, key: string, targetKeys: ReadonlySet<string>): void {
	if (!targetKeys.has(key)) {
		throw new BackupError("danglingReference", `${field} "${key}" has no record`);
	}
}

function requireMaxRepetitions(field: string, keys: readonly string[], maxCount: number): void {
	const countByKey = new Map<string, number>();
	for (const key of keys) {
		const count = (countByKey.get(key) ?? 0) + 1;
		if (count > maxCount) {
			throw new BackupError("invalidManifest", `${field} "${key}" occurs over ${maxCount} times`);
		}
		countByKey.set(key, count);
	}
}

function validateImages({ entries, images, missingImages }: Manifest): void {
	const listedNames = [...images.map(({ name }) => name), ...missingImages];
	const usedNames = entries.flatMap(listImageNames);
	for (const name of [...listedNames, ...usedNames]) requireSafeFileName(name);
	for (const { size } of images) requireWithinLimit("imageTooLarge", size, MAX_IMAGE_BYTES);
	const imageNames = collectUniqueKeys("images", listedNames);
	for (const name of usedNames) requireTarget("image name", name, imageNames);
}

/** Checks the rules that span records. Each record must already match its schema. */
export function validateReferences(manifest: Manifest): void {
	const { entries, entryTags, aiResults, todos } = manifest;
	const entryIds = collectIds("entries", entries);
	const categoryIds = collectIds("categories", manifest.categories);
	const tagIds = collectIds("tags", manifest.tags);
	const aiResultIds = collectIds("aiResults", aiResults);
	collectIds("todos", todos);

	for (const { categoryId } of entries) {
		if (categoryId !== null) requireTarget("categoryId", categoryId, categoryIds);
	}
	for (const { entryId } of [...entryTags, ...aiResults]) {
		requireTarget("entryId", entryId, entryIds);
	}
	for (const { tagId } of entryTags) requireTarget("tagId", tagId, tagIds);
	for (const { aiResultId } of todos) requireTarget("aiResultId", aiResultId, aiResultIds);

	const resultKeys = aiResults.map(({ entryId, kind }) => `${kind} ${entryId}`);
	const taggedEntryIds = entryTags.map(({ entryId }) => entryId);
	const todoListIds = todos.map(({ aiResultId }) => aiResultId);
	collectUniqueKeys("aiResults", resultKeys);
	requireMaxRepetitions("entryTags.entryId", taggedEntryIds, MAX_TAGS_PER_ENTRY);
	requireMaxRepetitions("todos.aiResultId", todoListIds, MAX_TODO_COUNT);
	validateImages(manifest);
}
