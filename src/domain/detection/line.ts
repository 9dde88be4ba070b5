import type { Point } from "@/domain/geometry/quad";

/** An infinite directed line through (`x`, `y`), with a unit direction. */
export interface Line extends Point {
	readonly directionX: number;
	readonly directionY: number;
}

/** Distance from `line` to `point`: positive on the line's right, which is inside a clockwise quad. */
export function getSignedDistance(line: Line, point: Point): number {
	return (point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY;
}

/** Position of `point` along `line`, measured from the line's origin. */
export function projectOntoLine(line: Line, point: Point): number {
	return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

export function getPointOnLine(line: Line, position: number): Point {
	return { x: line.x + position * line.directionX, y: line.y + position * line.directionY };
}

/** Sine of the clockwise turn from `first` to `second`. */
export function getTurnSine(first: Line, second: Line): number {
	return first.directionX * second.directionY - first.directionY * second.directionX;
}

/** Cosine of the angle between the directions of `first` and `second`. */
export function getTurnCosine(first: Line, second: Line): number {
	return first.directionX * second.directionX + first.directionY * second.directionY;
}

/** The lines must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
	return getPointOnLine(first, getSignedDistance(second, first) / getTurnSine(first, second));
}

export function reverseLine({ x, y, directionX, directionY }: Line): Line {
	return { x, y, directionX: -directionX, directionY: -directionY };
}

/** Total least squares fit through two or more distinct `points`; the origin is their centroid. */
export function fitLine(points: readonly Point[]): Line {
	const pointCount = points.length;
	let sumX = 0;
	let sumY = 0;
	let sumXX = 0;
	let sumXY = 0;
	let sumYY = 0;
	for (let index = 0; index < pointCount; index++) {
		const { x, y } = points[index];
		sumX += x;
		sumY += y;
		sumXX += x * x;
		sumXY += x * y;
		sumYY += y * y;
	}
	const x = sumX / pointCount;
	const y = sumY / pointCount;
	const angle = Math.atan2(2 * (sumXY - sumX * y), sumXX - sumX * x - (sumYY - sumY * y)) / 2;
	return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}
