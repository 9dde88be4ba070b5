import type { Point, Quad } from "@/domain/geometry/quad";

/** The centres of an even lattice over a quad, row by row. Rows run along its first side. */
export function getLatticePoints(
	[first, second, third, fourth]: Quad,
	columnCount: number,
	rowCount: number,
): Point[] {
	const points: Point[] = [];
	for (let row = 0; row < rowCount; row++) {
		const rowFraction = (row + 0.5) / rowCount;
		const startX = first.x + (fourth.x - first.x) * rowFraction;
		const startY = first.y + (fourth.y - first.y) * rowFraction;
		const spanX = second.x + (third.x - second.x) * rowFraction - startX;
		const spanY = second.y + (third.y - second.y) * rowFraction - startY;
		for (let column = 0; column < columnCount; column++) {
			const fraction = (column + 0.5) / columnCount;
			points.push({ x: startX + spanX * fraction, y: startY + spanY * fraction });
		}
	}
	return points;
}
