import { scaleCorners, WHOLE_PHOTO_CORNERS } from "@/domain/geometry/cropCorners";
import type { Size } from "@/domain/geometry/quad";
import type { CellGrid } from "./cellGrid";
import { getSignedDistance, getTurnCosine, type Line, projectOntoLine, reverseLine } from "./line";
import { getRampValue, interpolate } from "./ramp";
import { isAlongLine, type Segment } from "./segments";
import { measureTintSupport } from "./tintSupport";

/** A directed line that may carry a side of the board, which would lie on its right. */
export interface SideLine extends Line {
	readonly isImageBorder: boolean;
	/** Mean edge support, from 0 to 1, of a side between two positions on the line. */
	readonly measureSupport: (startPosition: number, endPosition: number) => number;
}

/** In pixels. Allows for lens distortion and curled paper. */
const FULL_SUPPORT_DISTANCE = 2;
/** In pixels. The ragged outline of a stack of sheets or a torn edge gives partial support. */
const MAX_SUPPORT_DISTANCE = 6;
/** Resolution of the support along a line, in pixels. */
const BIN_LENGTH = 2;
/** Edge tracing stops about this many pixels before a corner or a crossing. */
const SEGMENT_END_MARGIN = 1.5;
/** This fraction at each end of a side is not measured: corners are often rounded or capped. */
const CORNER_FRACTION = 0.04;
/** An edge of this contrast is unmistakable. */
const CLEAR_CONTRAST = 12;
/** A barely visible edge still counts, for a white board on a light desk. */
const FAINT_SUPPORT = 0.5;
/** A stroke may be a thin frame, but is more often drawn on the board. */
const STROKE_SUPPORT = 0.7;
/** A board is usually whiter than what is around it, and the outside of a frame is not. */
const DARKER_INSIDE_SUPPORT = 0.75;
/** The image's border stands in for a side that is out of frame, and loses to any visible side. */
const BORDER_SUPPORT = 0.39;
/** In image diagonals: no corner, even one out of frame, is further from the origin of its line. */
const MAX_POSITION_RATIO = 1.25;

function getSegmentSupport(segment: Segment, side: Line): number {
	const { line, contrast, step, boundaryScore } = segment;
	const isInsideOnRight = getTurnCosine(line, side) > 0;
	const distance = Math.max(
		Math.abs(getSignedDistance(side, segment.start)),
		Math.abs(getSignedDistance(side, segment.end)),
	);
	const boundarySupport = isInsideOnRight === step.isRightWhiter ? 1 : DARKER_INSIDE_SUPPORT;
	return (
		interpolate(FAINT_SUPPORT, 1, getRampValue(contrast, 0, CLEAR_CONTRAST)) *
		interpolate(STROKE_SUPPORT, boundarySupport, boundaryScore) *
		getRampValue(distance, MAX_SUPPORT_DISTANCE, FULL_SUPPORT_DISTANCE) *
		Math.sqrt(isInsideOnRight ? step.rightPlausibility : step.leftPlausibility)
	);
}

/** Accumulates support along `line`, so that measuring a side takes constant time. */
function createSideLine(
	line: Line,
	segments: readonly Segment[],
	grid: CellGrid,
	size: Size,
): SideLine {
	const maxPosition = MAX_POSITION_RATIO * Math.hypot(size.width, size.height);
	const originBin = Math.ceil(maxPosition / BIN_LENGTH);
	const getBin = (position: number): number => (originBin + position / BIN_LENGTH + 0.5) | 0;
	const supportSums = new Float32Array(2 * originBin + 1);
	const imageBins = scaleCorners(WHOLE_PHOTO_CORNERS, size).map((corner) =>
		getBin(projectOntoLine(line, corner)),
	);
	for (let bin = Math.min(...imageBins), lastBin = Math.max(...imageBins); bin <= lastBin; bin++) {
		supportSums[bin] = measureTintSupport(grid, line, (bin - 0.5 - originBin) * BIN_LENGTH);
	}
	for (const segment of segments) {
		const support = getSegmentSupport(segment, line);
		const centerPosition =
			(projectOntoLine(line, segment.start) + projectOntoLine(line, segment.end)) / 2;
		const halfLength = (segment.length - 1) / 2 + SEGMENT_END_MARGIN;
		const lastBin = getBin(centerPosition + halfLength);
		for (let bin = getBin(centerPosition - halfLength) + 1; bin <= lastBin; bin++) {
			if (support > supportSums[bin]) supportSums[bin] = support;
		}
	}
	for (let bin = 1, sum = 0, binCount = supportSums.length; bin < binCount; bin++) {
		sum += supportSums[bin];
		supportSums[bin] = sum;
	}
	const measureSupport = (startPosition: number, endPosition: number): number => {
		const cornerLength = (endPosition - startPosition) * CORNER_FRACTION;
		const startBin = getBin(startPosition + cornerLength);
		const endBin = getBin(endPosition - cornerLength);
		return (supportSums[endBin] - supportSums[startBin]) / (endBin - startBin);
	};
	return { ...line, isImageBorder: false, measureSupport };
}

function createBorderLines({ width, height }: Size): SideLine[] {
	return [
		{ x: 0, y: 0, directionX: 1, directionY: 0 },
		{ x: width, y: 0, directionX: 0, directionY: 1 },
		{ x: width, y: height, directionX: -1, directionY: 0 },
		{ x: 0, y: height, directionX: 0, directionY: -1 },
	].map((line) => ({ ...line, isImageBorder: true, measureSupport: () => BORDER_SUPPORT }));
}

/** Returns each of `lines` in both directions, then the image's borders. */
export function createSideLines(
	lines: readonly Line[],
	segments: readonly Segment[],
	grid: CellGrid,
	size: Size,
): SideLine[] {
	return lines
		.flatMap((line) => {
			const collinear = segments.filter((segment) =>
				isAlongLine(segment, line, MAX_SUPPORT_DISTANCE),
			);
			return [line, reverseLine(line)].map((side) => createSideLine(side, collinear, grid, size));
		})
		.concat(createBorderLines(size));
}
