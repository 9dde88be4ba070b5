import type { Point, Quad } from "@/domain/geometry/quad";

type Polygon = readonly Point[];

function getSignedArea(polygon: Polygon): number {
	return polygon.reduce((sum, point, index) => {
		const next = polygon[(index + 1) % polygon.length];
		return sum + (point.x * next.y - point.y * next.x) / 2;
	}, 0);
}

/** Keeps the part of `polygon` on the right of the line from `start` to `end`. */
function clipToHalfPlane(polygon: Polygon, start: Point, end: Point): Polygon {
	const getDepth = ({ x, y }: Point): number =>
		(end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
	return polygon.flatMap((point, index) => {
		const next = polygon[(index + 1) % polygon.length];
		const depth = getDepth(point);
		const nextDepth = getDepth(next);
		const kept = depth >= 0 ? [point] : [];
		if (depth * nextDepth >= 0) return kept;
		const fraction = depth / (depth - nextDepth);
		return [
			...kept,
			{ x: point.x + (next.x - point.x) * fraction, y: point.y + (next.y - point.y) * fraction },
		];
	});
}

/** `expected` must be convex. Either quad may run in either direction. */
export function getIntersectionOverUnion(expected: Quad, actual: Quad): number {
	const clockwise: Polygon = getSignedArea(expected) > 0 ? expected : [...expected].reverse();
	const intersection = clockwise.reduce<Polygon>(
		(polygon, start, index) =>
			clipToHalfPlane(polygon, start, clockwise[(index + 1) % clockwise.length]),
		actual,
	);
	const [expectedArea, actualArea, intersectionArea] = [expected, actual, intersection].map(
		(polygon) => Math.abs(getSignedArea(polygon)),
	);
	return intersectionArea / (expectedArea + actualArea - intersectionArea);
}
