import type { Point, Quad, Size } from "@/domain/geometry/quad";

function clampToImage({ x, y }: Point, { width, height }: Size): Point {
	return { x: Math.min(width, Math.max(0, x)), y: Math.min(height, Math.max(0, y)) };
}

/** Moves the clockwise `corners` into the image, and starts them at the top-left one. */
export function toCropCorners(corners: Quad, size: Size): Quad {
	const getCorner = (index: number): Point => clampToImage(corners[index % corners.length], size);
	// The top side is the one that points most nearly to the right.
	const sideAngles = corners.map((start, index) => {
		const end = corners[(index + 1) % corners.length];
		return Math.abs(Math.atan2(end.y - start.y, end.x - start.x));
	});
	const topIndex = sideAngles.indexOf(Math.min(...sideAngles));
	return [
		getCorner(topIndex),
		getCorner(topIndex + 1),
		getCorner(topIndex + 2),
		getCorner(topIndex + 3),
	];
}
