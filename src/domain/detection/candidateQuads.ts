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
/** A mild preference for size: a board beats a box drawn on it, and loses to no poor large quad. */
const AREA_EXPONENT = 0.2;
/** Ruled paper and tiles give thousands of quads; the board's outline is among the best. */
const MAX_CANDIDATE_COUNT = 300;

function isRatioWithin(first: number, second: number, maxRatio: number): boolean {
	return first <= second * maxRatio && second <= first * maxRatio;
}

/** Returns null for a shape that no photographed board has. */
function createCandidate(
	a: Side,
	b: Side,
	c: Side,
	d: Side,
	imageArea: number,
): CandidateQuad | null {
	const borderCount =
		+a.line.isImageBorder + +b.line.isImageBorder + +c.line.isImageBorder + +d.line.isImageBorder;
	const isPlausible =
		borderCount <= MAX_BORDER_COUNT &&
		isRatioWithin(a.length, c.length, MAX_TAPER) &&
		isRatioWithin(b.length, d.length, MAX_TAPER) &&
		isRatioWithin(a.length + c.length, b.length + d.length, MAX_ASPECT_RATIO);
	if (!isPlausible) return null;
	const corners: Quad = [a.start.point, b.start.point, c.start.point, d.start.point];
	const area = getQuadArea(corners) / imageArea;
	if (area < MIN_AREA) return null;
	// The geometric mean, so that three good sides cannot make up for a missing one.
	const support = (a.support * b.support * c.support * d.support) ** 0.25;
	return {
		corners,
		sides: [a, b, c, d],
		borderCount,
		outlineScore: support * area ** AREA_EXPONENT,
	};
}

function getQuadArea(q: Quad): number {
	return ((q[2].x - q[0].x) * (q[3].y - q[1].y) - (q[2].y - q[0].y) * (q[3].x - q[1].x)) / 2;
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
