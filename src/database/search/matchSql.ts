import { type ArchiveFilter, isFilterActive } from "@/domain/archiveQuery";
import type { TermMatcher } from "@/domain/search/termMatcher";
import type { SqlValue } from "@/platform/sqlConnection";
import type { SearchLabel } from "./labelRepository";
import { buildFilterExpression, type LabelKind } from "./labelTokens";
import { buildFragmentExpression, joinExpressions, type TextScope } from "./textTokens";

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

function buildTermExpression({ term, closeMatcher }: TermMatcher, scope: TextScope): string {
	const fragmentSets = [[term], ...(closeMatcher?.fragmentSets ?? [])];
	return joinExpressions(
		fragmentSets.map((fragments) => buildFragmentExpression(fragments, scope)),
		"OR",
	);
}

/** How many of the terms a candidate's title must be able to contain. */
export type TitleRequirement = "all" | "some" | "none";

/** The index lookups whose union contains every match. */
function listIndexLookups(
	terms: readonly ResolvedTerm[],
	titleRequirement: TitleRequirement,
	{ bind }: ParameterList,
): string[] {
	const buildExpressions = (matchers: readonly TermMatcher[], scope: TextScope): string[] =>
		matchers.map((matcher) => buildTermExpression(matcher, scope));
	const lookUpText = (expressions: string[]): string =>
		`search_text_index(${bind(joinExpressions(expressions, "AND"))})`;

	if (titleRequirement === "all") return [lookUpText(buildExpressions(terms, "title"))];

	// A term that names a label need not be in the text, so it cannot narrow the text lookup.
	const textOnlyTerms = terms.filter(({ labels }) => labels.length === 0);
	const expressions = buildExpressions(textOnlyTerms, "anywhere");
	if (titleRequirement === "some") {
		expressions.push(joinExpressions(buildExpressions(terms, "title"), "OR"));
	}
	if (expressions.length > 0) return [lookUpText(expressions)];

	const labelTokens = terms.flatMap(({ labels }) => labels.map(({ token }) => token));
	return [
		lookUpText(buildExpressions(terms, "anywhere")),
		`search_label_index(${bind(joinExpressions(labelTokens, "OR"))})`,
	];
}

/**
 * A FROM clause over the candidates older than `beforeKey`, with the columns `candidate_key`,
 * `title` and `body`. It yields them newest first, so a statement in that order stops at its LIMIT.
 */
export function buildCandidateSource(
	{ terms, filter }: ResolvedQuery,
	titleRequirement: TitleRequirement,
	beforeKey: number,
	parameters: ParameterList,
): string {
	const { bind } = parameters;
	// The unary plus keeps SQLite from restarting the lookup for each key of the filter.
	const filterCondition = isFilterActive(filter)
		? `AND +rowid IN (SELECT rowid FROM search_label_index(${bind(buildFilterExpression(filter))}))`
		: "";
	const selects = listIndexLookups(terms, titleRequirement, parameters).map(
		(lookup) => `SELECT rowid AS candidate_key FROM ${lookup}
			WHERE rowid < CAST(${bind(beforeKey)} AS INTEGER) ${filterCondition}`,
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
	return terms.map((term) => buildTermCondition(term, parameters)).join(" AND ") || "TRUE";
}
