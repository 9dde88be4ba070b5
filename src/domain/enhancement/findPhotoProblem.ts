import type { PixelImage } from "../pixelImage";
import { extractChannel, getPercentile, type Plane } from "./planes";

export type PhotoProblem = "blur" | "glare";

/** The size of image that the distances here are chosen for. */
export const INSPECTION_LONG_EDGE = 512;

/** The distance, in pixels, over which an edge's full contrast is measured. */
const EDGE_SPAN = 6;
/** Smaller differences over `EDGE_SPAN` are lighting or noise. */
const MIN_EDGE_CONTRAST = 20;
/** A blank board has too few edge pixels to judge. */
const MIN_EDGE_PIXEL_COUNT = 300;
/** Sharpness is 1 for a perfect step, and 1 / EDGE_SPAN for a ramp. */
const MIN_SHARPNESS = 0.3;

/** At this value in every channel, the sensor recorded no ink. */
const CLIPPED_VALUE = 250;
/** Smaller reflections hide less than a letter. */
const MIN_GLARE_FRACTION = 0.004;
/** A brighter board is white paper, a screenshot or an earlier scan, and has no reflection. */
const MAX_BOARD_VALUE_WITH_GLARE = 225;

/** Compares one-pixel differences with those over `EDGE_SPAN`, in the direction of `step`. */
function measureSharpness(plane: Plane, width: number, step: number): number {
	const reach = (EDGE_SPAN / 2) * step;
	let fineEnergy = 0;
	let coarseEnergy = 0;
	let edgePixelCount = 0;
	for (let row = EDGE_SPAN; row < plane.length / width - EDGE_SPAN; row++) {
		const end = (row + 1) * width - EDGE_SPAN;
		for (let index = row * width + EDGE_SPAN; index < end; index++) {
			const coarse = plane[index + reach] - plane[index - reach];
			if (coarse < MIN_EDGE_CONTRAST && coarse > -MIN_EDGE_CONTRAST) continue;
			const fine = plane[index + step] - plane[index];
			fineEnergy += fine * fine;
			coarseEnergy += coarse * coarse;
			edgePixelCount++;
		}
	}
	return edgePixelCount < MIN_EDGE_PIXEL_COUNT ? 1 : (EDGE_SPAN * fineEnergy) / coarseEnergy;
}

function hasGlare({ pixels }: PixelImage, greens: Plane): boolean {
	if (getPercentile(greens, 0.5) > MAX_BOARD_VALUE_WITH_GLARE) return false;
	let clippedCount = 0;
	for (let index = 0; index < greens.length; index++) {
		if (greens[index] < CLIPPED_VALUE) continue;
		if (Math.min(pixels[index * 4], pixels[index * 4 + 2]) >= CLIPPED_VALUE) clippedCount++;
	}
	return clippedCount >= MIN_GLARE_FRACTION * greens.length;
}

/** Inspects the flattened `board`. Camera shake blurs one direction only, so both are measured. */
export function findPhotoProblem(board: PixelImage): PhotoProblem | null {
	const greens = extractChannel(board, 1);
	const isBlurred = [1, board.width].some(
		(step) => measureSharpness(greens, board.width, step) < MIN_SHARPNESS,
	);
	if (isBlurred) return "blur";
	return hasGlare(board, greens) ? "glare" : null;
}
