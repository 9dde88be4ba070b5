import type { PixelImage } from "../pixelImage";
import { findFilledAreas } from "./findFilledAreas";
import { floodFill } from "./floodFill";
import { closePlane } from "./morphology";
import { extractChannel } from "./planes";

/** The size of image that the radii here are chosen for. Lighting needs no more detail. */
export const BACKGROUND_LONG_EDGE = 192;
/** Removes strokes up to 4% of the board's long edge wide: a thick marker on a pocket board. */
const STROKE_RADIUS = 4;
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

	const [reds, greens, blues] = planes;
	const pixels = new Uint8Array(board.pixels.length).fill(255);
	for (let index = 0; index < reds.length; index++) {
		// All channels are lifted alike, so that a dim board's colour cast still cancels.
		const lift = Math.max(
			1,
			MIN_BACKGROUND_VALUE / Math.max(reds[index], greens[index], blues[index], 1),
		);
		for (let channel = 0; channel < 3; channel++) {
			pixels[index * 4 + channel] = Math.max(planes[channel][index], 1) * lift;
		}
	}
	return { width: board.width, height: board.height, pixels };
}
