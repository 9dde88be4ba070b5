import { isTextMatched } from "@/domain/search/termMatcher";
import type { SqlReader } from "../database";
import {
	buildCandidateSource,
	buildMatchCondition,
	buildTermCondition,
	createParameterList,
	type IndexLookup,
	joinTermExpressions,
	listCandidateSelects,
	listTextOnlyTerms,
	type MatchKey,
	type ParameterList,
	type ResolvedQuery,
	type ResolvedTerm,
} from "./matchSql";
import { buildTermExpression, joinExpressions, type SearchDocument } from "./textTokens";

/** Other statements and rendering can run between two batches. */
const BATCH_SIZE = 100;

export interface CloseQuery extends ResolvedQuery {
	/** The same terms without tolerance. An entry that matches them all is not a close match. */
	exactTerms: readonly ResolvedTerm[];
}

interface Candidate extends SearchDocument {
	/** One digit for each term: "1" where SQL has already established the match. */
	termFlags: string;
}

function isTolerant({ closeMatcher }: ResolvedTerm): boolean {
	return closeMatcher !== null;
}

/** A close match has a misreading of some term in its text, or a label that is only close. */
function createLookup({ terms, exactTerms }: CloseQuery, titleScore: number): IndexLookup {
	const textOnlyTerms = listTextOnlyTerms(terms);
	const expressions = textOnlyTerms.map((term) => buildTermExpression(term, "anywhere"));
	if (titleScore > 0) expressions.push(joinTermExpressions(terms, "title", "OR"));
	if (textOnlyTerms.some(isTolerant)) {
		return { textExpression: joinExpressions(expressions, "AND"), labels: [] };
	}
	expressions.push(joinTermExpressions(terms.filter(isTolerant), "anywhere", "OR"));
	return {
		textExpression: joinExpressions(expressions, "AND"),
		labels: terms.flatMap(({ labels }, index) =>
			labels.filter(({ token }) =>
				exactTerms[index].labels.every((label) => label.token !== token),
			),
		),
	};
}

/** False for a candidate that cannot match `term`, which keeps its text out of JavaScript. */
function buildCandidateCondition(term: ResolvedTerm, parameters: ParameterList): string {
	if (!isTolerant(term)) return buildTermCondition(term, parameters);
	if (term.labels.length === 0) return "TRUE";
	const lookup = { textExpression: buildTermExpression(term, "anywhere"), labels: term.labels };
	return `+candidate_key IN (${listCandidateSelects(lookup, parameters).join(" UNION ALL ")})`;
}

function listCandidates(
	reader: SqlReader,
	query: CloseQuery,
	{ titleScore, recencyKey }: MatchKey,
): Promise<Candidate[]> {
	const parameters = createParameterList();
	const termFlags = query.terms.map((term) => buildTermCondition(term, parameters));
	const conditions = query.terms.map((term) => buildCandidateCondition(term, parameters));
	return reader.query(
		`SELECT candidate_key AS recencyKey, title, body, '' || ${termFlags.join(" || ")} AS termFlags
		FROM ${buildCandidateSource(createLookup(query, titleScore), query.filter, recencyKey, parameters)}
		WHERE ${conditions.join(" AND ")} AND NOT (${buildMatchCondition(query.exactTerms, parameters)})
		ORDER BY candidate_key DESC LIMIT ${BATCH_SIZE}`,
		parameters.values,
	);
}

function isMatch(
	{ title, body, termFlags }: Candidate,
	terms: readonly ResolvedTerm[],
	titleScore: number,
): boolean {
	return (
		terms.some((term) => isTextMatched(title, term)) === titleScore > 0 &&
		terms.every(
			(term, index) =>
				termFlags[index] === "1" || isTextMatched(title, term) || isTextMatched(body, term),
		)
	);
}

/** Up to `limit` close matches that follow `after`. `titleScore` is 1 when a term is in the title. */
export async function listCloseMatches(
	reader: SqlReader,
	query: CloseQuery,
	after: MatchKey,
	limit: number,
): Promise<MatchKey[]> {
	const matches: MatchKey[] = [];
	if (!query.terms.some(isTolerant)) return matches;

	for (const titleScore of [1, 0].filter((score) => score <= after.titleScore)) {
		let recencyKey = titleScore === after.titleScore ? after.recencyKey : Number.MAX_SAFE_INTEGER;
		let candidates: Candidate[];
		do {
			candidates = await listCandidates(reader, query, { titleScore, recencyKey });
			for (const candidate of candidates) {
				recencyKey = candidate.recencyKey;
				if (isMatch(candidate, query.terms, titleScore)) matches.push({ titleScore, recencyKey });
				if (matches.length === limit) return matches;
			}
		} while (candidates.length === BATCH_SIZE);
	}
	return matches;
}
