import { type CandidateQuad, getPerimeter } from "./candidateQuads";
import { getSignedDistance, getTurnCosine, type Line, reverseLine } from "./line";
import { getRampValue } from "./ramp";
import { CHANCE_LENGTH, type Segment } from "./segments";

/** An edge between two different surfaces. The whiter one is on its right. */
export interface SurfaceBoundary {
	readonly line: Line;
	/** Its length in pixels, less where it is faint. */
	readonly weight: number;
}

/** A surface step of this height is more than smudges and soft shadows make. */
const CLEAR_STEP_HEIGHT = 22;
/** A boundary within this many pixels of a side is that side's own edge. */
const OWN_EDGE_DISTANCE = 2;
/** A frame, with its tray, is at most this fraction of the mean side length. */
const MAX_FRAME_WIDTH = 0.14;
/** A frame's inner edge is within 18° of its side. */
const MIN_PARALLEL_COSINE = 0.95;
/** A printed banner or a pen has a second, opposite edge, which a frame lacks. It cancels the first. */
const OPPOSITE_EDGE_WEIGHT = 0.87;
/** Other boundaries are often glare, shadows or pictures on the board, so they count for less. */
const OTHER_BOUNDARY_WEIGHT = 0.2;
/** Per perimeter of enclosed boundary. It halves the score of a frame's outer edge. */
const ENCLOSURE_PENALTY = 0.7;

export function findSurfaceBoundaries(segments: readonly Segment[]): SurfaceBoundary[] {
	return segments
		.filter(({ boundaryScore }) => boundaryScore > 0)
		.map(({ line, length, boundaryScore, step }) => ({
			line: step.isRightWhiter ? line : reverseLine(line),
			weight:
				(length - CHANCE_LENGTH) * boundaryScore * getRampValue(step.height, 0, CLEAR_STEP_HEIGHT),
		}));
}

/** From 0 to 1: whether `candidate` encloses one surface only, with no frame or desk around it. */
export function scoreEnclosure(
	candidate: CandidateQuad,
	boundaries: readonly SurfaceBoundary[],
): number {
	const { sides } = candidate;
	const perimeter = getPerimeter(candidate);
	const maxFrameWidth = (MAX_FRAME_WIDTH * perimeter) / sides.length;
	const frameWeights = [0, 0, 0, 0];
	let otherWeight = 0;
	for (let index = 0; index < boundaries.length; index++) {
		const { line, weight } = boundaries[index];
		let depth = perimeter;
		let nearestSideIndex = 0;
		for (let sideIndex = 0; sideIndex < 4 && depth >= OWN_EDGE_DISTANCE; sideIndex++) {
			const distance = getSignedDistance(sides[sideIndex].line, line);
			if (distance < depth) {
				depth = distance;
				nearestSideIndex = sideIndex;
			}
		}
		if (depth < OWN_EDGE_DISTANCE) continue;
		const cosine = getTurnCosine(sides[nearestSideIndex].line, line);
		if (depth < maxFrameWidth && Math.abs(cosine) > MIN_PARALLEL_COSINE) {
			frameWeights[nearestSideIndex] += cosine > 0 ? weight : -OPPOSITE_EDGE_WEIGHT * weight;
		} else {
			otherWeight += OTHER_BOUNDARY_WEIGHT * weight;
		}
	}
	const enclosedWeight = frameWeights.reduce(
		(sum, weight) => sum + Math.max(0, weight),
		otherWeight,
	);
	return Math.exp((-ENCLOSURE_PENALTY * enclosedWeight) / perimeter);
}
