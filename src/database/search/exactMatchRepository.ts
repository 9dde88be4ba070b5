import type { SqlReader } from "../database";
import {
	buildCandidateSource,
	buildMatchCondition,
	createParameterList,
	type MatchKey,
	type ParameterList,
	type ResolvedQuery,
} from "./matchSql";
import { createLookup, planExactSearch, type ScoreBand } from "./planExactSearch";

function buildTitleScore({ terms }: ResolvedQuery, { bind }: ParameterList): string {
	return `(${terms.map(({ term }) => `(instr(title, ${bind(term)}) > 0)`).join(" + ")})`;
}

function buildAllMatchesSource(query: ResolvedQuery, parameters: ParameterList): string {
	return `${buildCandidateSource(createLookup(query.terms, 0), query.filter, Number.MAX_SAFE_INTEGER, parameters)}
		WHERE ${buildMatchCondition(query.terms, parameters)}`;
}

/** A band of one score is read in index order and stops at `limit`. A wider one is sorted. */
function listBandMatches(
	reader: SqlReader,
	query: ResolvedQuery,
	{ minScore, maxScore, lookup }: ScoreBand,
	after: MatchKey,
	limit: number,
): Promise<MatchKey[]> {
	const parameters = createParameterList();
	const { bind } = parameters;
	const beforeKey = after.titleScore === minScore ? after.recencyKey : Number.MAX_SAFE_INTEGER;
	const isSorted = minScore < maxScore;
	const matchCondition = buildMatchCondition(query.terms, parameters);
	const conditions = isSorted
		? [
				matchCondition,
				`(titleScore, recencyKey) < (${bind(after.titleScore)}, ${bind(after.recencyKey)})`,
			]
		: [`titleScore = ${minScore}`, matchCondition];
	return reader.query(
		`SELECT ${buildTitleScore(query, parameters)} AS titleScore, candidate_key AS recencyKey
		FROM ${buildCandidateSource(lookup, query.filter, beforeKey, parameters)}
		WHERE ${conditions.join(" AND ")}
		ORDER BY ${isSorted ? "titleScore DESC," : ""} candidate_key DESC LIMIT ${limit}`,
		parameters.values,
	);
}

/** Up to `limit` matches that follow `after`. `titleScore` is the number of terms in the title. */
export async function listExactMatches(
	reader: SqlReader,
	query: ResolvedQuery,
	after: MatchKey,
	limit: number,
): Promise<MatchKey[]> {
	const matches: MatchKey[] = [];
	for (const band of await planExactSearch(reader, query.terms)) {
		if (band.minScore > after.titleScore || matches.length === limit) continue;
		matches.push(...(await listBandMatches(reader, query, band, after, limit - matches.length)));
	}
	return matches;
}

export async function countExactMatches(reader: SqlReader, query: ResolvedQuery): Promise<number> {
	const parameters = createParameterList();
	const [{ matchCount }] = await reader.query<{ matchCount: number }>(
		`SELECT count(*) AS matchCount FROM ${buildAllMatchesSource(query, parameters)}`,
		parameters.values,
	);
	return matchCount;
}

/** The `recency_key` of every match, in display order. */
export async function listAllExactKeys(reader: SqlReader, query: ResolvedQuery): Promise<number[]> {
	const parameters = createParameterList();
	const [{ keys }] = await reader.query<{ keys: string }>(
		`SELECT json_group_array(
			candidate_key ORDER BY ${buildTitleScore(query, parameters)} DESC, candidate_key DESC
		) AS keys FROM ${buildAllMatchesSource(query, parameters)}`,
		parameters.values,
	);
	return JSON.parse(keys);
}
