import type { Size } from "../geometry/quad";
import { floodFill } from "./floodFill";
import { dilatePlane } from "./morphology";
import { type ColorPlanes, getPercentile, type Plane } from "./planes";

/** High enough to lie in the lit half of a half-shadowed board, and below any glare. */
const LIT_BOARD_PERCENTILE = 0.7;
/** A shadow keeps more of the lit board's brightness than this; black ink keeps less. */
const MIN_SHADOW_BRIGHTNESS = 0.48;
/** The largest ratio between channels, after white balance, that lighting alone explains. */
const MAX_LIGHTING_TINT = 1.2;
/** Ink only absorbs light. A brighter area is the board itself, in a crop that is mostly desk. */
const MAX_INK_BRIGHTNESS = 1.05;
/** Lighting changes by less than this fraction from one pixel to the next; an ink edge by more. */
const MAX_LIGHTING_STEP = 0.035;
/** Covers the pixels on an area's edge, which mix ink and board. */
const EDGE_RADIUS = 2;

/** Marks with 1 the pixels of solid ink, sticky notes and magnets, in planes without strokes. */
export function findFilledAreas(planes: ColorPlanes, size: Size): Plane {
	const [reds, greens, blues] = planes;
	const [litRed, litGreen, litBlue] = planes.map((plane) =>
		Math.max(1, getPercentile(plane, LIT_BOARD_PERCENTILE)),
	);
	const mask = reds.map((redValue, index) => {
		const red = redValue / litRed;
		const green = greens[index] / litGreen;
		const blue = blues[index] / litBlue;
		if ((red + green + blue) / 3 > MAX_INK_BRIGHTNESS) return 0;
		const brightest = Math.max(red, green, blue);
		const isTinted = brightest > MAX_LIGHTING_TINT * Math.min(red, green, blue);
		return Number(isTinted || brightest < MIN_SHADOW_BRIGHTNESS);
	});

	// Whatever the board fades into without an edge is board too, however dark or tinted.
	floodFill(mask, size.width, (index, neighborIndex) =>
		planes.every(
			(plane) => Math.abs(plane[index] - plane[neighborIndex]) <= MAX_LIGHTING_STEP * plane[index],
		),
	);
	return dilatePlane(mask, size, EDGE_RADIUS);
}
