import type { PixelImage } from "../pixelImage";
import { findFilledAreas } from "./findFilledAreas";
import { floodFill } from "./floodFill";
import { closePlane } from "./morphology";
import { extractChannel } from "./planes";

/** The size of image that the radii here are chosen for. Lighting needs no more detail. */
export const BACKGROUND_LONG_EDGE = 192;
/** Removes strokes up to 5% of the board's long edge wide: a thick marker on a pocket board. */
const STROKE_RADIUS = 5;
/** Limits the gain of a division by the background, so that a black surface does not turn white. */
const MIN_BACKGROUND_VALUE = 56;

/** Returns how the flattened `board` would look wiped clean, with its shadows and colour cast. */
export function estimateBackground(board: PixelImage): PixelImage {
	const planes = [0, 1, 2].map((channel) =>
		closePlane(extractChannel(board, channel), board, STROKE_RADIUS),
	);
	// Each filled area takes the colour of the nearest bare board.
	floodFill(findFilledAreas(planes, board), board.width, (index, neighborIndex) => {
		for (const plane of planes) plane[neighborIndex] = plane[index];
		return true;
	});

	const pixels = new Uint8Array(board.pixels.length).fill(255);
	planes.forEach((plane, channel) => {
		for (let index = 0; index < plane.length; index++) {
			pixels[index * 4 + channel] = Math.max(plane[index], MIN_BACKGROUND_VALUE);
		}
	});
	return { width: board.width, height: board.height, pixels };
}
