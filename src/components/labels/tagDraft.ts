import type { ValidationCode } from "@/domain/errors";
import { MAX_TAGS_PER_ENTRY } from "@/domain/limits";
import type { Tag } from "@/domain/models";
import { normalizeSearchText } from "@/domain/search/normalizeSearchText";
import { cleanTagName, createNameKey } from "@/domain/text/names";
import { TAG_NAME_RULE, validateText } from "@/domain/validation";

/** The value of a `TagInput`: the chosen tags, and text that is typed but not yet a tag. */
export interface TagDraft {
	tagNames: readonly string[];
	typedText: string;
}

function isNewTagName(tagNames: readonly string[], name: string): boolean {
	return name !== "" && !tagNames.some((tagName) => createNameKey(tagName) === createNameKey(name));
}

/** Returns why the typed text cannot become a tag, or null. */
export function validateTagDraft({ tagNames, typedText }: TagDraft): ValidationCode | null {
	if (!isNewTagName(tagNames, cleanTagName(typedText))) return null;
	return tagNames.length >= MAX_TAGS_PER_ENTRY
		? "tooManyTags"
		: validateText(TAG_NAME_RULE, typedText);
}

/** Turns the typed text into a tag. An invalid draft is returned unchanged, so the text is kept. */
export function commitTypedTag(draft: TagDraft): TagDraft {
	if (validateTagDraft(draft)) return draft;
	const name = cleanTagName(draft.typedText);
	const tagNames = isNewTagName(draft.tagNames, name) ? [...draft.tagNames, name] : draft.tagNames;
	return { tagNames, typedText: "" };
}

/** Applies an edit of the text field, in which a comma ends a tag. */
export function applyTypedText(draft: TagDraft, text: string): TagDraft {
	const [firstPart, ...otherParts] = text.split(/[,，]/);
	const nextDraft = { ...draft, typedText: firstPart };
	if (otherParts.length === 0) return nextDraft;
	if (validateTagDraft(nextDraft)) return { ...draft, typedText: text };
	return applyTypedText(commitTypedTag(nextDraft), otherParts.join(",").trimStart());
}

/** The tags whose name contains `text`, those that start with it first, otherwise in order. */
export function filterTags<TagType extends Tag>(tags: readonly TagType[], text: string): TagType[] {
	const searchText = normalizeSearchText(cleanTagName(text));
	const matches = tags
		.map((tag) => ({ tag, offset: normalizeSearchText(tag.name).indexOf(searchText) }))
		.filter(({ offset }) => offset >= 0);
	return [
		...matches.filter(({ offset }) => offset === 0),
		...matches.filter(({ offset }) => offset > 0),
	].map(({ tag }) => tag);
}
