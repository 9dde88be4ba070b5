import type { Point, Quad, Size } from "./quad";

// Crop corners are fractions (0 to 1) of the unrotated photo's width and height.
// The worklets also run on the UI thread, and must be defined before their callers.

/** How far each corner stays outside the diagonal between its neighbours. */
const MIN_CORNER_OFFSET = 0.02;

function createInsetCorners(inset: number): Quad {
	return [
		{ x: inset, y: inset },
		{ x: 1 - inset, y: inset },
		{ x: 1 - inset, y: 1 - inset },
		{ x: inset, y: 1 - inset },
	];
}

export const WHOLE_PHOTO_CORNERS = createInsetCorners(0);
export const FALLBACK_CORNERS = createInsetCorners(0.05);

export function isWholePhoto(corners: Quad): boolean {
	return WHOLE_PHOTO_CORNERS.every(
		({ x, y }, index) => corners[index].x === x && corners[index].y === y,
	);
}

export function mapCorners(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
	"worklet";
	return [
		mapCorner(quad[0], 0),
		mapCorner(quad[1], 1),
		mapCorner(quad[2], 2),
		mapCorner(quad[3], 3),
	];
}

export function clampToPhoto({ x, y }: Point): Point {
	"worklet";
	return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

/** True for a convex, clockwise shape that is not close to a triangle or a line. */
export function isValidCrop(corners: Quad): boolean {
	"worklet";
	return corners.every((corner, index) => {
		const previous = corners[(index + 3) % 4];
		const next = corners[(index + 1) % 4];
		const diagonal = { x: next.x - previous.x, y: next.y - previous.y };
		const crossProduct =
			(corner.x - previous.x) * diagonal.y - (corner.y - previous.y) * diagonal.x;
		return crossProduct / Math.hypot(diagonal.x, diagonal.y) >= MIN_CORNER_OFFSET;
	});
}

/** Moves one corner to `target`, or as far towards it as the crop stays valid. */
export function moveCorner(corners: Quad, movedIndex: number, target: Point): Quad {
	"worklet";
	const start = corners[movedIndex];
	const end = clampToPhoto(target);
	for (let remainder = 0; remainder < 1; remainder += 1 / 32) {
		const point = {
			x: end.x + (start.x - end.x) * remainder,
			y: end.y + (start.y - end.y) * remainder,
		};
		const moved = mapCorners(corners, (corner, index) => (index === movedIndex ? point : corner));
		if (isValidCrop(moved)) return moved;
	}
	return corners;
}

export function scaleCorners(corners: Quad, { width, height }: Size): Quad {
	return mapCorners(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** Reorders `corners` so that the first is the top-left one after clockwise `quarterTurns`. */
export function rotateCornerOrder(corners: Quad, quarterTurns: number): Quad {
	return mapCorners(corners, (_corner, index) => corners[(index + 3 * quarterTurns) % 4]);
}
