import type { Point, Size } from "@/domain/geometry/quad";
import { getTurnSine, intersectLines, projectOntoLine } from "./line";
import type { SideLine } from "./sideLines";

/** A clockwise turn from one side line onto another. */
export interface Corner {
	readonly point: Point;
	readonly incomingLineIndex: number;
	readonly outgoingLineIndex: number;
	readonly incomingPosition: number;
	readonly outgoingPosition: number;
	/** The sides that start here, indexed by the line that they turn onto at their end. */
	readonly sideByNextLine: (Side | undefined)[];
	readonly sides: Side[];
}

/** A stretch of a side line between two corners that edges support. */
export interface Side {
	readonly line: SideLine;
	readonly start: Corner;
	readonly end: Corner;
	readonly length: number;
	readonly support: number;
}

/** Even under strong perspective a rectangle's corners stay between 40° and 140°. */
const MIN_TURN_SINE = 0.64;
/** A corner may be out of frame by this fraction of the image's long edge. */
const MAX_OVERHANG = 0.1;
/** As a fraction of the image's short edge. A smaller board would be illegible. */
const MIN_SIDE_LENGTH = 0.15;
/** A hand can hide half of a faint side. */
const MIN_SIDE_SUPPORT = 0.25;

function findCorners(lines: readonly SideLine[], { width, height }: Size): Corner[] {
	const overhang = MAX_OVERHANG * Math.max(width, height);
	const corners: Corner[] = [];
	lines.forEach((incoming, incomingLineIndex) => {
		lines.forEach((outgoing, outgoingLineIndex) => {
			if (getTurnSine(incoming, outgoing) < MIN_TURN_SINE) return;
			const point = intersectLines(incoming, outgoing);
			const { x, y } = point;
			if (x < -overhang || y < -overhang || x > width + overhang || y > height + overhang) return;
			corners.push({
				point,
				incomingLineIndex,
				outgoingLineIndex,
				incomingPosition: projectOntoLine(incoming, point),
				outgoingPosition: projectOntoLine(outgoing, point),
				sideByNextLine: [],
				sides: [],
			});
		});
	});
	return corners;
}

/** Returns the corners of `lines`, linked by every side that has enough support. */
export function buildSideGraph(lines: readonly SideLine[], size: Size): Corner[] {
	const minLength = MIN_SIDE_LENGTH * Math.min(size.width, size.height);
	const corners = findCorners(lines, size);
	const endsByLine: Corner[][] = lines.map(() => []);
	for (const corner of corners) endsByLine[corner.incomingLineIndex].push(corner);
	for (const start of corners) {
		const line = lines[start.outgoingLineIndex];
		const ends = endsByLine[start.outgoingLineIndex];
		for (let index = 0; index < ends.length; index++) {
			const end = ends[index];
			const length = end.incomingPosition - start.outgoingPosition;
			if (length < minLength) continue;
			const support = line.measureSupport(start.outgoingPosition, end.incomingPosition);
			if (support >= MIN_SIDE_SUPPORT) {
				const side = { line, start, end, length, support };
				start.sides.push(side);
				start.sideByNextLine[end.outgoingLineIndex] = side;
			}
		}
	}
	return corners;
}
