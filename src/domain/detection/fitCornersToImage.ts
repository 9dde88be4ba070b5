import { clampToPhoto, isValidCrop, mapCorners, scaleCorners } from "@/domain/geometry/cropCorners";
import type { Quad, Size } from "@/domain/geometry/quad";

/** The top side is the one that points most nearly to the right. */
function startAtTopLeft(corners: Quad): Quad {
	const sideAngles = corners.map((start, index) => {
		const end = corners[(index + 1) % corners.length];
		return Math.abs(Math.atan2(end.y - start.y, end.x - start.x));
	});
	const topIndex = sideAngles.indexOf(Math.min(...sideAngles));
	return mapCorners(corners, (_corner, index) => corners[(topIndex + index) % corners.length]);
}

/**
 * Moves the clockwise `corners` into the image and starts them at the top-left one.
 * Returns null if that leaves no valid crop.
 */
export function fitCornersToImage(corners: Quad, size: Size): Quad | null {
	const fractions = mapCorners(startAtTopLeft(corners), ({ x, y }) =>
		clampToPhoto({ x: x / size.width, y: y / size.height }),
	);
	return isValidCrop(fractions) ? scaleCorners(fractions, size) : null;
}
