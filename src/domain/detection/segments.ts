import type { Point } from "@/domain/geometry/quad";
import type { ColorPlanes } from "./colorPlanes";
import { type EdgeChain, MIN_CHAIN_POINT_COUNT } from "./edgeChains";
import {
	fitLine,
	getPointOnLine,
	getSignedDistance,
	getTurnSine,
	type Line,
	projectOntoLine,
} from "./line";
import { getRampValue } from "./ramp";
import { measureSurfaceStep, type SurfaceStep } from "./surfaceStep";

/** A straight piece of an edge. */
export interface Segment extends EdgeChain {
	/** Its origin is the centroid of `points`. */
	readonly line: Line;
	readonly start: Point;
	readonly end: Point;
	readonly length: number;
	readonly step: SurfaceStep;
	/** From 0 for a pen stroke, with the same surface on both sides, to 1 where the surface changes. */
	readonly boundaryScore: number;
}

/** A chain that bends further than this from its chord, in pixels, is split at the bend. */
const MAX_CHORD_DISTANCE = 1.5;
/** Bounds the time spent on texture. A board's sides are among the longest segments. */
const MAX_SEGMENT_COUNT = 300;
/** Noise in the surface step's height, in levels. */
const STEP_NOISE = 2;
/** A surface step of this many levels is well above that noise. */
const CLEAR_STEP = 6;
/** Up to this fraction of the edge's contrast, a surface step is only the blur of a stroke. */
const STROKE_STEP_RATIO = 0.15;
/** From this fraction of the edge's contrast, the surface has changed. */
const BOUNDARY_STEP_RATIO = 0.45;
/** Short segments have imprecise directions: up to about 12° from their line. */
const MAX_COLLINEAR_SINE = 0.2;
/** Texture yields straight runs of this length by chance, so it is no evidence. */
export const CHANCE_LENGTH = 4;

function splitAtBends(chain: EdgeChain): EdgeChain[] {
	const { points, contrast } = chain;
	if (points.length < MIN_CHAIN_POINT_COUNT) return [];
	const first = points[0];
	const chordX = points[points.length - 1].x - first.x;
	const chordY = points[points.length - 1].y - first.y;
	let maxSquaredCross = MAX_CHORD_DISTANCE ** 2 * (chordX * chordX + chordY * chordY);
	let bendIndex = 0;
	for (let index = 1; index < points.length - 1; index++) {
		const cross = (points[index].y - first.y) * chordX - (points[index].x - first.x) * chordY;
		if (cross * cross > maxSquaredCross) {
			maxSquaredCross = cross * cross;
			bendIndex = index;
		}
	}
	if (bendIndex === 0) return [chain];
	return [
		...splitAtBends({ points: points.slice(0, bendIndex), contrast }),
		...splitAtBends({ points: points.slice(bendIndex), contrast }),
	];
}

function createSegment({ points, contrast }: EdgeChain, planes: ColorPlanes): Segment {
	const line = fitLine(points);
	const startPosition = projectOntoLine(line, points[0]);
	const endPosition = projectOntoLine(line, points[points.length - 1]);
	const step = measureSurfaceStep(planes, line, points);
	return {
		points,
		contrast,
		line,
		start: getPointOnLine(line, startPosition),
		end: getPointOnLine(line, endPosition),
		length: Math.abs(endPosition - startPosition) + 1,
		step,
		boundaryScore: getRampValue(
			step.height,
			STROKE_STEP_RATIO * contrast + STEP_NOISE,
			BOUNDARY_STEP_RATIO * contrast + CLEAR_STEP,
		),
	};
}

/** Splits `chains` into straight segments, longest first. */
export function fitSegments(chains: readonly EdgeChain[], planes: ColorPlanes): Segment[] {
	return chains
		.flatMap(splitAtBends)
		.sort((first, second) => second.points.length - first.points.length)
		.slice(0, MAX_SEGMENT_COUNT)
		.map((chain) => createSegment(chain, planes));
}

export function isAlongLine(segment: Segment, line: Line, maxDistance: number): boolean {
	const startDistance = getSignedDistance(line, segment.start);
	if (startDistance > maxDistance || startDistance < -maxDistance) return false;
	return (
		Math.abs(getSignedDistance(line, segment.end)) <= maxDistance &&
		Math.abs(getTurnSine(line, segment.line)) <= MAX_COLLINEAR_SINE
	);
}
