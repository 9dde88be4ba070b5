import { fitLine, type Line } from "./line";
import { getRampValue, interpolate } from "./ramp";
import { CHANCE_LENGTH, isAlongLine, type Segment } from "./segments";

interface WeightedLine {
	readonly line: Line;
	readonly weight: number;
}

/** In pixels. Under the width of a thin frame, so that its two edges stay separate lines. */
const MAX_JOIN_DISTANCE = 1.8;
/** Later seeds are too short to give a line an accurate direction. */
const MAX_SEED_COUNT = 100;
/** The quad search grows with the fourth power of this. */
const MAX_LINE_COUNT = 36;
/** Contrast above this adds no weight, or dark clutter would displace a white-on-white side. */
const FULL_WEIGHT_CONTRAST = 30;
/** Ruled lines must not displace the sides, but a thin frame looks like a stroke too. */
const STROKE_WEIGHT = 0.4;

function getSegmentWeight({ length, contrast, boundaryScore, step }: Segment): number {
	return (
		(length - CHANCE_LENGTH) *
		Math.sqrt(getRampValue(contrast, 0, FULL_WEIGHT_CONTRAST)) *
		Math.max(step.leftPlausibility, step.rightPlausibility) ** 2 *
		interpolate(STROKE_WEIGHT, 1, boundaryScore)
	);
}

/** Joins collinear `segments`, given longest first, across gaps such as a thumb or glare. */
export function findCandidateLines(segments: readonly Segment[]): Line[] {
	const weightedLines: WeightedLine[] = [];
	let remaining = segments;
	while (remaining.length > 0 && weightedLines.length < MAX_SEED_COUNT) {
		let { line, points } = remaining[0];
		let weight = getSegmentWeight(remaining[0]);
		const unmatched: Segment[] = [];
		for (let index = 1; index < remaining.length; index++) {
			const segment = remaining[index];
			if (isAlongLine(segment, line, MAX_JOIN_DISTANCE)) {
				points = points.concat(segment.points);
				line = fitLine(points);
				weight += getSegmentWeight(segment);
			} else {
				unmatched.push(segment);
			}
		}
		weightedLines.push({ line, weight });
		remaining = unmatched;
	}
	return weightedLines
		.sort((first, second) => second.weight - first.weight)
		.slice(0, MAX_LINE_COUNT)
		.map(({ line }) => line);
}
