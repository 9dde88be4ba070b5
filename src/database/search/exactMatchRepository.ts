import type { SqlReader } from "../database";
import {
	buildCandidateSource,
	buildMatchCondition,
	createParameterList,
	type MatchKey,
	type ParameterList,
	type ResolvedQuery,
	type TitleRequirement,
} from "./matchSql";

/** The matches whose title contains from `minScore` to `maxScore` of the terms. */
interface ScoreBand {
	titleRequirement: TitleRequirement;
	minScore: number;
	maxScore: number;
}

function listScoreBands(termCount: number): ScoreBand[] {
	const bands: ScoreBand[] = [
		{ titleRequirement: "all", minScore: termCount, maxScore: termCount },
		{ titleRequirement: "some", minScore: 1, maxScore: termCount - 1 },
		{ titleRequirement: "none", minScore: 0, maxScore: 0 },
	];
	return bands.filter(({ minScore, maxScore }) => minScore <= maxScore);
}

function buildTitleScore({ terms }: ResolvedQuery, { bind }: ParameterList): string {
	return `(${terms.map(({ term }) => `(instr(title, ${bind(term)}) > 0)`).join(" + ")})`;
}

function buildAllMatchesSource(query: ResolvedQuery, parameters: ParameterList): string {
	return `${buildCandidateSource(query, "none", Number.MAX_SAFE_INTEGER, parameters)}
		WHERE ${buildMatchCondition(query.terms, parameters)}`;
}

/** A band of one score is read in index order and stops at `limit`. A wider one is sorted. */
function listBandMatches(
	reader: SqlReader,
	query: ResolvedQuery,
	{ titleRequirement, minScore, maxScore }: ScoreBand,
	after: MatchKey,
	limit: number,
): Promise<MatchKey[]> {
	const parameters = createParameterList();
	const { bind } = parameters;
	const beforeKey = after.titleScore === minScore ? after.recencyKey : Number.MAX_SAFE_INTEGER;
	const isSorted = minScore < maxScore;
	const cursorCondition = isSorted
		? `AND (titleScore, recencyKey) < (${bind(after.titleScore)}, ${bind(after.recencyKey)})`
		: "";
	return reader.query(
		`SELECT ${buildTitleScore(query, parameters)} AS titleScore, candidate_key AS recencyKey
		FROM ${buildCandidateSource(query, titleRequirement, beforeKey, parameters)}
		WHERE titleScore BETWEEN ${minScore} AND ${maxScore} ${cursorCondition}
			AND ${buildMatchCondition(titleRequirement === "all" ? [] : query.terms, parameters)}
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
	for (const band of listScoreBands(query.terms.length)) {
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
