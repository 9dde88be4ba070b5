import type { SqlReader } from "../database";
import {
	createParameterList,
	type IndexLookup,
	joinTermExpressions,
	listCandidateSelects,
	listTextOnlyTerms,
	type ResolvedTerm,
} from "./matchSql";
import { buildTermExpression, joinExpressions } from "./textTokens";

/** Up to this many candidates, one sort is faster than an index lookup for each title score. */
const MAX_SORTED_CANDIDATE_COUNT = 500;

/** Above this many, intersecting with the other terms in the index is faster than verifying. */
const MAX_UNFILTERED_CANDIDATE_COUNT = 150;

/** A longer query has few matches and many title scores, so it is always sorted. */
const MAX_STREAMED_TERM_COUNT = 3;

/** The matches whose title contains from `minScore` to `maxScore` of the terms. */
export interface ScoreBand {
	minScore: number;
	maxScore: number;
	lookup: IndexLookup;
}

/** Selects the titles that can contain at least `minScore` of `terms`. */
function buildTitleExpression(terms: readonly ResolvedTerm[], minScore: number): string {
	if (minScore === terms.length) return joinTermExpressions(terms, "title", "AND");
	if (minScore === 1) return joinTermExpressions(terms, "title", "OR");
	const subsets = terms.map((omittedTerm) => terms.filter((term) => term !== omittedTerm));
	return joinExpressions(
		subsets.map((subset) => buildTitleExpression(subset, minScore)),
		"OR",
	);
}

/** Finds the candidates whose title can contain at least `minScore` of `terms`. */
export function createLookup(terms: readonly ResolvedTerm[], minScore: number): IndexLookup {
	const expressions = minScore > 0 ? [buildTitleExpression(terms, minScore)] : [];
	if (minScore < terms.length) {
		expressions.push(
			...listTextOnlyTerms(terms).map((term) => buildTermExpression(term, "anywhere")),
		);
	}
	if (expressions.length > 0) {
		return { textExpression: joinExpressions(expressions, "AND"), labels: [] };
	}
	// Every term names a label: a match has one of those labels, or else every term in its text.
	return {
		textExpression: joinTermExpressions(terms, "anywhere", "AND"),
		labels: terms.flatMap(({ labels }) => labels),
	};
}

/** A lookup with few candidates, or null when every term is common. */
async function findSelectiveLookup(
	reader: SqlReader,
	terms: readonly ResolvedTerm[],
): Promise<IndexLookup | null> {
	const parameters = createParameterList();
	const lookups = terms.map((term) => createLookup([term], 0));
	const counts = lookups.map((lookup, index) => {
		const selects = listCandidateSelects(lookup, parameters);
		return `SELECT ${index} AS termIndex, count(*) AS candidateCount
			FROM (${selects.join(" UNION ALL ")} LIMIT ${MAX_SORTED_CANDIDATE_COUNT + 1})`;
	});
	const [{ termIndex, candidateCount }] = await reader.query<{
		termIndex: number;
		candidateCount: number;
	}>(`${counts.join(" UNION ALL ")} ORDER BY candidateCount LIMIT 1`, parameters.values);
	if (candidateCount > MAX_SORTED_CANDIDATE_COUNT) return null;
	const canIntersect = terms[termIndex].labels.length === 0;
	return canIntersect && candidateCount > MAX_UNFILTERED_CANDIDATE_COUNT
		? createLookup(terms, 0)
		: lookups[termIndex];
}

/**
 * The bands to read, best first. A query with a rare term is one band, which is sorted. A query of
 * common terms has a band for each score, which is read newest first until the page is full.
 */
export async function planExactSearch(
	reader: SqlReader,
	terms: readonly ResolvedTerm[],
): Promise<ScoreBand[]> {
	const maxScore = terms.length;
	if (maxScore > MAX_STREAMED_TERM_COUNT) {
		return [{ minScore: 0, maxScore, lookup: createLookup(terms, 0) }];
	}
	const lookup = terms.length > 1 ? await findSelectiveLookup(reader, terms) : null;
	if (lookup) return [{ minScore: 0, maxScore, lookup }];
	return Array.from({ length: maxScore + 1 }, (_, index) => {
		const score = maxScore - index;
		return { minScore: score, maxScore: score, lookup: createLookup(terms, score) };
	});
}
