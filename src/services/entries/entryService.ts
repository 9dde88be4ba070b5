import { v4 as createUuid } from "uuid";
import { findCategory } from "@/database/categoryRepository";
import type { Transaction } from "@/database/database";
import {
	deleteEntries,
	type EntryChanges,
	findEntry,
	updateEntries,
} from "@/database/entryRepository";
import {
	findTagByName,
	getMaxTagCount,
	insertTag,
	linkTag,
	listEntryTags,
	unlinkAllTags,
} from "@/database/tagRepository";
import { ValidationError } from "@/domain/errors";
import { MAX_TAGS_PER_ENTRY } from "@/domain/limits";
import type { EntryDetail } from "@/domain/models";
import { OCR_TEXT_RULE, parseText, TAG_NAME_RULE, TITLE_RULE } from "@/domain/validation";
import type { ServiceContext } from "../serviceContext";

/** The fields that the user changed. Recognition never overwrites a title or text set here. */
export interface EntryEdit {
	title?: string;
	ocrText?: string;
	categoryId?: string | null;
	tagNames?: readonly string[];
}

/** Each change is one transaction. Invalid input rejects with a `ValidationError`. */
export interface EntryService {
	getEntry(entryId: string): Promise<EntryDetail | null>;
	editEntry(entryId: string, edit: EntryEdit): Promise<void>;
	setCategory(entryIds: readonly string[], categoryId: string | null): Promise<void>;
	addTags(entryIds: readonly string[], tagNames: readonly string[]): Promise<void>;
	deleteEntries(entryIds: readonly string[]): Promise<void>;
}

function parseEntryEdit({ title, ocrText, categoryId }: EntryEdit): EntryChanges {
	const changes: EntryChanges = { categoryId };
	if (title !== undefined) {
		changes.title = parseText(TITLE_RULE, title);
		changes.titleEdited = true;
	}
	if (ocrText !== undefined) {
		changes.ocrText = parseText(OCR_TEXT_RULE, ocrText);
		changes.ocrEdited = true;
	}
	return changes;
}

async function findOrCreateTagId(transaction: Transaction, typedName: string): Promise<string> {
	const name = parseText(TAG_NAME_RULE, typedName);
	const existingTag = await findTagByName(transaction, name);
	if (existingTag) return existingTag.id;
	const id = createUuid();
	await insertTag(transaction, { id, name });
	return id;
}

async function linkTagNames(
	transaction: Transaction,
	entryIds: readonly string[],
	tagNames: readonly string[],
): Promise<void> {
	for (const tagName of tagNames) {
		await linkTag(transaction, entryIds, await findOrCreateTagId(transaction, tagName));
	}
	if ((await getMaxTagCount(transaction, entryIds)) > MAX_TAGS_PER_ENTRY) {
		throw new ValidationError("tooManyTags");
	}
}

export function createEntryService({ database, imageStore }: ServiceContext): EntryService {
	return {
		async getEntry(entryId) {
			const entry = await findEntry(database, entryId);
			if (!entry) return null;
			const category = entry.categoryId ? await findCategory(database, entry.categoryId) : null;
			return { ...entry, category, tags: await listEntryTags(database, entryId) };
		},
		editEntry: (entryId, edit) =>
			database.runTransaction(async (transaction) => {
				await updateEntries(transaction, [entryId], parseEntryEdit(edit));
				if (!edit.tagNames) return;
				await unlinkAllTags(transaction, entryId);
				await linkTagNames(transaction, [entryId], edit.tagNames);
			}),
		setCategory: (entryIds, categoryId) =>
			database.runTransaction((transaction) =>
				updateEntries(transaction, entryIds, { categoryId }),
			),
		addTags: (entryIds, tagNames) =>
			database.runTransaction((transaction) => linkTagNames(transaction, entryIds, tagNames)),
		async deleteEntries(entryIds) {
			await database.runTransaction((transaction) => deleteEntries(transaction, entryIds));
			await imageStore.deleteReleasedFiles();
		},
	};
}
