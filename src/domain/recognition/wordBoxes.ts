import { clampToPhoto } from "../geometry/cropCorners";
import type { Size } from "../geometry/quad";
import type { Box, WordBox } from "../models";

/** Converts a box in pixels to fractions of the image, cutting off what lies outside it. */
export function normalizeBox({ x, y, width, height }: Box, imageSize: Size): Box {
	const start = clampToPhoto({ x: x / imageSize.width, y: y / imageSize.height });
	const end = clampToPhoto({
		x: (x + width) / imageSize.width,
		y: (y + height) / imageSize.height,
	});
	return { ...start, width: end.x - start.x, height: end.y - start.y };
}

/** Follows a 90° clockwise turn of the image. */
export function rotateWordBox({ text, x, y, width, height }: WordBox): WordBox {
	return { text, x: Math.max(0, 1 - y - height), y: x, width: height, height: width };
}
