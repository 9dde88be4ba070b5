import type { SkImage } from "@shopify/react-native-skia";
import { detectBoardCorners, getDetectionLongEdge } from "@/domain/detection/detectBoardCorners";
import { mapCorners } from "@/domain/geometry/cropCorners";
import type { Quad } from "@/domain/geometry/quad";
import type { Graphics } from "@/platform/graphics";
import { readDownscaledPixels } from "./readDownscaledPixels";
import { getImageSize } from "./skiaImages";

/** Finds the board's corners as fractions of the width and height of `photo`, or null without one. */
export function detectBoard(graphics: Graphics, photo: SkImage): Quad | null {
	const image = readDownscaledPixels(graphics, photo, getDetectionLongEdge(getImageSize(photo)));
	const corners = detectBoardCorners(image);
	return (
		corners && mapCorners(corners, ({ x, y }) => ({ x: x / image.width, y: y / image.height }))
	);
}
