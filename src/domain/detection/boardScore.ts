import type { Quad } from "@/domain/geometry/quad";
import type { PixelImage } from "@/domain/pixelImage";
import type { CandidateQuad } from "./candidateQuads";
import type { CellGrid } from "./cellGrid";
import type { ColorPlanes } from "./colorPlanes";
import { scoreCompleteness } from "./completenessScore";
import { type SurfaceBoundary, scoreEnclosure } from "./enclosureScore";
import { fitCornersToImage } from "./fitCornersToImage";
import { getInsetCorners } from "./insetCorners";
import { scoreInterior } from "./interiorScore";
import { scorePose } from "./poseScore";

/** The image, and what the earlier stages found in it. */
export interface Scene {
	readonly image: PixelImage;
	readonly planes: ColorPlanes;
	readonly grid: CellGrid;
	readonly boundaries: readonly SurfaceBoundary[];
}

export interface ScoredBoard {
	readonly candidate: CandidateQuad;
	/** The crop: just inside the candidate's edges, and within the image. */
	readonly corners: Quad;
	readonly score: number;
	readonly writingScore: number;
	readonly completenessScore: number;
}

/** Multiplies the scores, cheapest first. Returns null as soon as the product cannot exceed `minScore`. */
export function scoreCandidate(
	candidate: CandidateQuad,
	scene: Scene,
	minScore: number,
): ScoredBoard | null {
	let score = candidate.outlineScore * scorePose(candidate, scene.image);
	if (score <= minScore) return null;
	const { surfaceScore, writingScore } = scoreInterior(scene.image, scene.grid, candidate.corners);
	score *= surfaceScore;
	if (score <= minScore) return null;
	score *= scoreEnclosure(candidate, scene.boundaries);
	if (score <= minScore) return null;
	const corners = fitCornersToImage(getInsetCorners(candidate), scene.image);
	if (!corners) return null;
	const completenessScore = scoreCompleteness(scene.grid, corners);
	score *= completenessScore;
	return score > minScore ? { candidate, corners, score, writingScore, completenessScore } : null;
}
