import type { SkImage } from "@shopify/react-native-skia";
import { detectBoardCorners, getDetectionLongEdge } from "@/domain/detection/detectBoardCorners";
import type { Point, Quad } from "@/domain/geometry/quad";
import type { Graphics } from "@/platform/graphics";
import { readDownscaledPixels } from "./readDownscaledPixels";

/** Finds the board's corners as fractions of the width and height of `photo`, or null without one. */
export function detectBoard(graphics: Graphics, photo: SkImage): Quad | null {
	const longEdge = getDetectionLongEdge({ width: photo.width(), height: photo.height() });
	const image = readDownscaledPixels(graphics, photo, longEdge);
	const corners = detectBoardCorners(image);
	if (!corners) return null;
	const toFraction = ({ x, y }: Point): Point => ({ x: x / image.width, y: y / image.height });
	return [
		toFraction(corners[0]),
		toFraction(corners[1]),
		toFraction(corners[2]),
		toFraction(corners[3]),
	];
}
