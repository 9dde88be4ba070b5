import { isTextMatched } from "@/domain/search/termMatcher";
import type { SqlReader } from "../database";
import {
	buildCandidateSource,
	buildMatchCondition,
	buildTermCondition,
	createParameterList,
	type MatchKey,
	type ResolvedQuery,
	type ResolvedTerm,
} from "./matchSql";
import type { SearchDocument } from "./textTokens";

/** Other statements and rendering can run between two batches. */
const BATCH_SIZE = 200;

export interface CloseQuery extends ResolvedQuery {
	/** The same terms without tolerance. An entry that matches them all is not a close match. */
	exactTerms: readonly ResolvedTerm[];
}

interface Candidate extends SearchDocument {
	/** One digit for each term: "1" where SQL has already established the match. */
	termFlags: string;
}

function listCandidates(
	reader: SqlReader,
	query: CloseQuery,
	{ titleScore, recencyKey }: MatchKey,
): Promise<Candidate[]> {
	const parameters = createParameterList();
	const termFlags = query.terms.map((term) => buildTermCondition(term, parameters));
	const exactOnlyTerms = query.terms.filter(({ closeMatcher }) => closeMatcher === null);
	return reader.query(
		`SELECT candidate_key AS recencyKey, title, body, '' || ${termFlags.join(" || ")} AS termFlags
		FROM ${buildCandidateSource(query, titleScore > 0 ? "some" : "none", recencyKey, parameters)}
		WHERE NOT (${buildMatchCondition(query.exactTerms, parameters)})
			AND ${buildMatchCondition(exactOnlyTerms, parameters)}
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
	if (query.terms.every(({ closeMatcher }) => closeMatcher === null)) return matches;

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
