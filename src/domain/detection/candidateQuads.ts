import type { Quad, Size } from "@/domain/geometry/quad";
import type { Corner, Side } from "./sideGraph";

type QuadSides = readonly [Side, Side, Side, Side];

/** A convex quad, clockwise from any of its corners. */
export interface CandidateQuad {
	readonly corners: Quad;
	readonly sides: QuadSides;
	/** How many of the sides are the image's border. */
	readonly borderCount: number;
	/** From 0 to 1: the edge support of the sides, weighted by size. */
	readonly outlineScore: number;
}

/** As a fraction of the image. A smaller board would be illegible. */
const MIN_AREA = 0.05;
/** With fewer than two visible sides nothing suggests a board. */
const MAX_BORDER_COUNT = 2;
/** Length ratio of opposite sides. Perspective beyond this leaves the far side illegible. */
const MAX_TAPER = 2.2;
/** Trays, shelves and lines of text are more elongated than this. */
const MAX_ASPECT_RATIO = 4;
/** A mild preference for size: a board beats a box drawn on it, but not a clearer, smaller board. */
const AREA_EXPONENT = 0.2;
/** Ruled paper and tiles give thousands of quads; the board's outline is among the best. */
const MAX_CANDIDATE_COUNT = 200;

function isRatioWithin(first: number, second: number, maxRatio: number): boolean {
	return first <= second * maxRatio && second <= first * maxRatio;
}

export function getPerimeter({ sides }: CandidateQuad): number {
	return sides.reduce((sum, { length }) => sum + length, 0);
}

/** Half the cross product of the diagonals. */
function getQuadArea(corners: Quad): number {
	const firstX = corners[2].x - corners[0].x;
	const firstY = corners[2].y - corners[0].y;
	return (firstX * (corners[3].y - corners[1].y) - firstY * (corners[3].x - corners[1].x)) / 2;
}

/** Returns null for a shape that no photographed board has. */
function createCandidate(
	first: Side,
	second: Side,
	third: Side,
	fourth: Side,
	imageArea: number,
): CandidateQuad | null {
	const borderCount =
		+first.line.isImageBorder +
		+second.line.isImageBorder +
		+third.line.isImageBorder +
		+fourth.line.isImageBorder;
	const isPlausible =
		borderCount <= MAX_BORDER_COUNT &&
		isRatioWithin(first.length, third.length, MAX_TAPER) &&
		isRatioWithin(second.length, fourth.length, MAX_TAPER) &&
		isRatioWithin(first.length + third.length, second.length + fourth.length, MAX_ASPECT_RATIO);
	if (!isPlausible) return null;
	const corners: Quad = [
		first.start.point,
		second.start.point,
		third.start.point,
		fourth.start.point,
	];
	const area = getQuadArea(corners) / imageArea;
	if (area < MIN_AREA) return null;
	// The geometric mean, so that three good sides cannot make up for a missing one.
	const support = (first.support * second.support * third.support * fourth.support) ** 0.25;
	return {
		corners,
		sides: [first, second, third, fourth],
		borderCount,
		outlineScore: support * area ** AREA_EXPONENT,
	};
}

/** Finds the cycles of four sides that start with `first`, each from its lowest line index only. */
function appendCycles(first: Side, imageArea: number, candidates: CandidateQuad[]): void {
	const { outgoingLineIndex: firstLineIndex, incomingLineIndex: lastLineIndex } = first.start;
	if (lastLineIndex < firstLineIndex || first.end.outgoingLineIndex < firstLineIndex) return;
	const secondSides = first.end.sides;
	for (let index = 0; index < secondSides.length; index++) {
		const second = secondSides[index];
		if (second.end.outgoingLineIndex < firstLineIndex) continue;
		const third = second.end.sideByNextLine[lastLineIndex];
		const fourth = third?.end.sideByNextLine[firstLineIndex];
		if (!third || !fourth) continue;
		const candidate = createCandidate(first, second, third, fourth, imageArea);
		if (candidate) candidates.push(candidate);
	}
}

/** Returns the best quads of the side graph, by descending `outlineScore`. */
export function findCandidateQuads(
	corners: readonly Corner[],
	{ width, height }: Size,
): CandidateQuad[] {
	const candidates: CandidateQuad[] = [];
	for (const corner of corners) {
		for (const side of corner.sides) appendCycles(side, width * height, candidates);
	}
	return candidates
		.sort((first, second) => second.outlineScore - first.outlineScore)
		.slice(0, MAX_CANDIDATE_COUNT);
}
