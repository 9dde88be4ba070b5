import { normalizeSearchText } from "@/domain/search/normalizeSearchText";
import type { SqlReader } from "../database";
import { createLabelToken, type LabelKind } from "./labelTokens";

/** A category or a tag. */
export interface SearchLabel {
	kind: LabelKind;
	id: string;
	normalizedName: string;
	token: string;
}

export async function listSearchLabels(reader: SqlReader): Promise<SearchLabel[]> {
	const rows = await reader.query<{ kind: LabelKind; id: string; name: string }>(
		"SELECT 'category' AS kind, id, name FROM categories UNION ALL SELECT 'tag', id, name FROM tags",
	);
	return rows.map(({ kind, id, name }) => ({
		kind,
		id,
		normalizedName: normalizeSearchText(name),
		token: createLabelToken(kind, id),
	}));
}
