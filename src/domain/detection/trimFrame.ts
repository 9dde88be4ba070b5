import { type Scene, type ScoredBoard, scoreCandidate } from "./boardScore";
import { type CandidateQuad, getPerimeter } from "./candidateQuads";
import { getSignedDistance } from "./line";

/** A light frame's two edges score this alike. A printed rule inside a page's edge scores lower. */
const MIN_INNER_SCORE_RATIO = 0.94;
/** As a fraction of the mean side length. A wider strip may be a margin or a ruled column. */
const MAX_TRIM_DEPTH = 0.08;
/** In pixels. Two fits of one edge differ by up to this much. */
const MAX_OUTSIDE_DISTANCE = 2;
/** As a fraction of the perimeter. A smaller change is another fit of the same edges. */
const MIN_PERIMETER_REDUCTION = 0.01;

/** Whether each corner of `inner` is inside `outer`, within `maxDepth` of two of its sides. */
function isJustInside(inner: CandidateQuad, outer: CandidateQuad, maxDepth: number): boolean {
	return inner.corners.every((corner) => {
		const depths = outer.sides.map(({ line }) => getSignedDistance(line, corner));
		return (
			Math.min(...depths) > -MAX_OUTSIDE_DISTANCE &&
			depths.filter((depth) => depth < maxDepth).length >= 2
		);
	});
}

/**
 * A frame as light as its board escapes `scoreEnclosure`. Returns the innermost of `candidates`
 * that lies just inside `board`, scores about as well and cuts off no more writing, or else `board`.
 */
export function trimFrame(
	board: ScoredBoard,
	candidates: readonly CandidateQuad[],
	scene: Scene,
): ScoredBoard {
	const perimeter = getPerimeter(board.candidate);
	const maxDepth = (MAX_TRIM_DEPTH * perimeter) / board.candidate.sides.length;
	const minScore = MIN_INNER_SCORE_RATIO * board.score;
	let innermost = board;
	for (const candidate of candidates) {
		if (candidate.outlineScore <= minScore) break;
		const reduction = (getPerimeter(innermost.candidate) - getPerimeter(candidate)) / perimeter;
		if (reduction <= MIN_PERIMETER_REDUCTION) continue;
		if (!isJustInside(candidate, board.candidate, maxDepth)) continue;
		const inner = scoreCandidate(candidate, scene, minScore);
		if (inner && inner.completenessScore >= board.completenessScore) innermost = inner;
	}
	return innermost;
}
