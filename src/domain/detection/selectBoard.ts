import type { Quad } from "@/domain/geometry/quad";
import { type Scene, type ScoredBoard, scoreCandidate } from "./boardScore";
import type { CandidateQuad } from "./candidateQuads";
import { isDrawnBox } from "./drawnBox";
import { findPageWithBanner } from "./printedBanner";
import { interpolate } from "./ramp";
import { trimFrame } from "./trimFrame";

/** Below this, a crop is more often wrong than right. */
const MIN_WRITTEN_SCORE = 0.33;
/** Doors, tiles and windows are blank quads too, so a blank board needs a clearer outline. */
const MIN_BLANK_SCORE = 0.48;
/** Added for each side that is out of frame, since fewer lines meet by chance more easily. */
const BORDER_SCORE_MARGIN = 0.04;

function findBestBoard(candidates: readonly CandidateQuad[], scene: Scene): ScoredBoard | null {
	let best: ScoredBoard | null = null;
	for (const candidate of candidates) {
		const bestScore: number = best?.score ?? MIN_WRITTEN_SCORE;
		if (candidate.outlineScore <= bestScore) break;
		best = scoreCandidate(candidate, scene, bestScore) ?? best;
	}
	return best;
}

function getRequiredScore({ candidate, writingScore }: ScoredBoard): number {
	return (
		interpolate(MIN_BLANK_SCORE, MIN_WRITTEN_SCORE, writingScore) +
		BORDER_SCORE_MARGIN * candidate.borderCount
	);
}

/** Returns the best of `candidates`, given by descending `outlineScore`, or null if it is doubtful. */
export function selectBoard(candidates: readonly CandidateQuad[], scene: Scene): Quad | null {
	const best = findBestBoard(candidates, scene);
	if (!best || best.score < getRequiredScore(best)) return null;
	if (isDrawnBox(best.candidate, scene.grid)) return null;
	const pageWithBanner = findPageWithBanner(best.candidate, candidates, scene.planes);
	const wholePage = pageWithBanner && scoreCandidate(pageWithBanner, scene, 0);
	return (wholePage ?? trimFrame(best, candidates, scene)).corners;
}
