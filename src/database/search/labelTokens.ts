import type { ArchiveFilter } from "@/domain/archiveQuery";

export type LabelKind = "category" | "tag";

const ALL_ENTRIES_TOKEN = "all";

/**
 * SQL for the tokens of a row of `entries`. Hexadecimal makes any id a single token, and an
 * uncategorised entry gets the token of the empty id.
 */
export const ENTRY_LABEL_TOKENS = `
	'${ALL_ENTRIES_TOKEN} category' || hex(category_id) || coalesce(
		(SELECT group_concat(' tag' || hex(tag_id), '') FROM entry_tags WHERE entry_id = entries.id),
		''
	)`;

export function createLabelToken(kind: LabelKind, labelId: string): string {
	const bytes = new TextEncoder().encode(labelId);
	return kind + Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** The expression for `search_label_index` that selects the entries that pass `filter`. */
export function buildFilterExpression({ category, tagIds }: ArchiveFilter): string {
	const tokens = tagIds.map((tagId) => createLabelToken("tag", tagId));
	if (category.kind !== "all") {
		const categoryId = category.kind === "category" ? category.categoryId : "";
		tokens.push(createLabelToken("category", categoryId));
	}
	return tokens.join(" AND ") || ALL_ENTRIES_TOKEN;
}
