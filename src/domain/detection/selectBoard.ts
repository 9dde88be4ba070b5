import type { Quad } from "@/domain/geometry/quad";
import type { PixelImage } from "@/domain/pixelImage";
import type { CandidateQuad } from "./candidateQuads";
import type { CellGrid } from "./cellGrid";
import { scoreCompleteness } from "./completenessScore";
import { isDrawnBox } from "./drawnBox";
import { type SurfaceBoundary, scoreEnclosure } from "./enclosureScore";
import { fitCornersToImage } from "./fitCornersToImage";
import { getInsetCorners } from "./insetCorners";
import { scoreInterior } from "./interiorScore";
import { scorePose } from "./poseScore";
import { interpolate } from "./ramp";

/** The image, and what the earlier stages found in it. */
export interface Scene {
	readonly image: PixelImage;
	readonly grid: CellGrid;
	readonly boundaries: readonly SurfaceBoundary[];
}

interface ScoredBoard {
	readonly candidate: CandidateQuad;
	readonly corners: Quad;
	readonly score: number;
	/** The score from which this board is reported. */
	readonly requiredScore: number;
}

/** Below this, a crop is more often wrong than right. */
const MIN_WRITTEN_SCORE = 0.31;
/** Doors, tiles and windows are blank quads too, so a blank board needs a clearer outline. */
const MIN_BLANK_SCORE = 0.48;
/** Added for each side that is out of frame, since fewer lines meet by chance more easily. */
const BORDER_SCORE_MARGIN = 0.03;

/** Multiplies the scores, cheapest first. Returns null as soon as the product cannot exceed `bestScore`. */
function scoreCandidate(
	candidate: CandidateQuad,
	scene: Scene,
	bestScore: number,
): ScoredBoard | null {
	let score = candidate.outlineScore * scorePose(candidate, scene.image);
	if (score <= bestScore) return null;
	const { surfaceScore, writingScore } = scoreInterior(scene.image, scene.grid, candidate.corners);
	score *= surfaceScore;
	if (score <= bestScore) return null;
	score *= scoreEnclosure(candidate, scene.boundaries);
	if (score <= bestScore) return null;
	const corners = fitCornersToImage(getInsetCorners(candidate), scene.image);
	if (!corners) return null;
	score *= scoreCompleteness(scene.grid, corners);
	if (score <= bestScore) return null;
	const requiredScore =
		interpolate(MIN_BLANK_SCORE, MIN_WRITTEN_SCORE, writingScore) +
		BORDER_SCORE_MARGIN * candidate.borderCount;
	return { candidate, corners, score, requiredScore };
}

/** Returns the best of `candidates`, given by descending `outlineScore`, or null if it is doubtful. */
export function selectBoard(candidates: readonly CandidateQuad[], scene: Scene): Quad | null {
	let best: ScoredBoard | null = null;
	for (const candidate of candidates) {
		const bestScore: number = best?.score ?? MIN_WRITTEN_SCORE;
		if (candidate.outlineScore <= bestScore) break;
		best = scoreCandidate(candidate, scene, bestScore) ?? best;
	}
	if (!best || best.score < best.requiredScore) return null;
	return isDrawnBox(best.candidate, scene.grid) ? null : best.corners;
}
