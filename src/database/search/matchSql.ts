import { type ArchiveFilter, isFilterActive } from "@/domain/archiveQuery";
import type { TermMatcher } from "@/domain/search/termMatcher";
import type { SqlValue } from "@/platform/sqlConnection";
import type { SearchLabel } from "./labelRepository";
import { buildFilterExpression, type LabelKind } from "./labelTokens";
import { buildTermExpression, joinExpressions, type TextScope } from "./textTokens";

/** A term with the categories and tags whose names it matches. */
export interface ResolvedTerm extends TermMatcher {
	labels: readonly SearchLabel[];
}

export interface ResolvedQuery {
	terms: readonly ResolvedTerm[];
	filter: ArchiveFilter;
}

/** Matches are ordered by `titleScore`, then by `recencyKey`, both descending. */
export interface MatchKey {
	titleScore: number;
	recencyKey: number;
}

export interface ParameterList {
	values: SqlValue[];
	/** Returns the placeholder of `value`. */
	bind(value: SqlValue): string;
}

export function createParameterList(): ParameterList {
	const values: SqlValue[] = [];
	return {
		values,
		bind: (value) => `?${values.indexOf(value) + 1 || values.push(value)}`,
	};
}

/** The candidates are the entries that `textExpression` selects or that have one of `labels`. */
export interface IndexLookup {
	textExpression: string;
	labels: readonly SearchLabel[];
}

export function joinTermExpressions(
	terms: readonly TermMatcher[],
	scope: TextScope,
	operator: "AND" | "OR",
): string {
	return joinExpressions(
		terms.map((term) => buildTermExpression(term, scope)),
		operator,
	);
}

/** A term that names a label need not be in the text, so it cannot narrow a text lookup. */
export function listTextOnlyTerms(terms: readonly ResolvedTerm[]): ResolvedTerm[] {
	return terms.filter(({ labels }) => labels.length === 0);
}

/** One SELECT for each index that `lookup` uses. Its candidates are their union. */
export function listCandidateSelects(
	{ textExpression, labels }: IndexLookup,
	{ bind }: ParameterList,
): string[] {
	const select = "SELECT rowid AS candidate_key FROM";
	const textSelect = `${select} search_text_index(${bind(textExpression)})`;
	if (labels.length === 0) return [textSelect];
	const labelTokens = labels.map(({ token }) => token);
	return [textSelect, `${select} search_label_index(${bind(joinExpressions(labelTokens, "OR"))})`];
}

/**
 * A FROM clause over the candidates older than `beforeKey`, with the columns `candidate_key`,
 * `title` and `body`. It yields them newest first, so a statement in that order stops at its LIMIT.
 */
export function buildCandidateSource(
	lookup: IndexLookup,
	filter: ArchiveFilter,
	beforeKey: number,
	parameters: ParameterList,
): string {
	const { bind } = parameters;
	// The unary plus keeps SQLite from restarting the lookup for each key of the filter.
	const filterCondition = isFilterActive(filter)
		? `AND +rowid IN (SELECT rowid FROM search_label_index(${bind(buildFilterExpression(filter))}))`
		: "";
	const selects = listCandidateSelects(lookup, parameters).map(
		(select) => `${select} WHERE rowid < CAST(${bind(beforeKey)} AS INTEGER) ${filterCondition}`,
	);
	// Without a LIMIT, SQLite drops the subquery's ORDER BY and sorts the whole union.
	const union = `${selects.join(" UNION ")} ORDER BY 1 DESC LIMIT -1`;
	return `(${selects.length > 1 ? union : selects[0]})
		CROSS JOIN search_documents ON recency_key = candidate_key`;
}

/** True for a candidate that contains `term` exactly, or has one of `labels`. */
export function buildTermCondition(
	{ term, labels }: ResolvedTerm,
	{ bind }: ParameterList,
): string {
	const conditions = [`instr(title, ${bind(term)})`, `instr(body, ${bind(term)})`];
	const addLabelCondition = (kind: LabelKind, source: string, column: string): void => {
		const labelIds = labels.filter((label) => label.kind === kind).map(({ id }) => id);
		if (labelIds.length === 0) return;
		conditions.push(`EXISTS (
			SELECT 1 FROM ${source} WHERE recency_key = candidate_key
			AND +${column} IN (SELECT value FROM json_each(${bind(JSON.stringify(labelIds))})))`);
	};
	addLabelCondition("category", "entries", "category_id");
	addLabelCondition("tag", "entries CROSS JOIN entry_tags ON entry_id = id", "tag_id");
	return `(${conditions.join(" OR ")})`;
}

export function buildMatchCondition(
	terms: readonly ResolvedTerm[],
	parameters: ParameterList,
): string {
	// A label check reads other tables, so the terms without one come first.
	return [...terms]
		.sort((first, second) => first.labels.length - second.labels.length)
		.map((term) => buildTermCondition(term, parameters))
		.join(" AND ");
}
