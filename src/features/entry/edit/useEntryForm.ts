import { useState } from "react";
import { commitTypedTag, type TagDraft, validateTagDraft } from "@/components/labels/tagDraft";
import { ValidationError } from "@/domain/errors";
import type { EntryDetail } from "@/domain/models";
import type { EntryEdit } from "@/services/entries/entryService";
import { useServices } from "@/stores/appContext";
import { type LiveTextField, useLiveTextField } from "./useLiveTextField";

export interface EntryForm {
	title: LiveTextField;
	ocrText: LiveTextField;
	categoryId: string | null;
	tagDraft: TagDraft;
	hasChanges: boolean;
	setCategoryId(categoryId: string | null): void;
	setTagDraft(tagDraft: TagDraft): void;
	/** Stores the changed fields only, so that recognition can still fill the others. */
	saveChanges(): Promise<void>;
}

export function useEntryForm(entry: EntryDetail): EntryForm {
	const { entries } = useServices();
	const title = useLiveTextField(entry.title);
	const ocrText = useLiveTextField(entry.ocrText);
	const [chosenCategoryId, setCategoryId] = useState<string | null>();
	const [editedTagDraft, setTagDraft] = useState<TagDraft>();

	const storedTagNames = entry.tags.map(({ name }) => name);
	const tagDraft = editedTagDraft ?? { tagNames: storedTagNames, typedText: "" };
	const tagErrorCode = validateTagDraft(tagDraft);
	const { tagNames } = commitTypedTag(tagDraft);
	const edit: EntryEdit = {
		title: title.changedText,
		ocrText: ocrText.changedText,
		categoryId: chosenCategoryId === entry.categoryId ? undefined : chosenCategoryId,
		tagNames: tagNames.join("\n") === storedTagNames.join("\n") ? undefined : tagNames,
	};
	const hasChanges =
		tagErrorCode !== null || Object.values(edit).some((value) => value !== undefined);

	async function saveChanges(): Promise<void> {
		if (tagErrorCode) throw new ValidationError(tagErrorCode);
		if (hasChanges) await entries.editEntry(entry.id, edit);
	}

	return {
		title,
		ocrText,
		categoryId: chosenCategoryId === undefined ? entry.categoryId : chosenCategoryId,
		tagDraft,
		hasChanges,
		setCategoryId,
		setTagDraft,
		saveChanges,
	};
}
