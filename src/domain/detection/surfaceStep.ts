import type { Point } from "@/domain/geometry/quad";
import { type ColorPlanes, getTint } from "./colorPlanes";
import type { Line } from "./line";
import { getRampValue } from "./ramp";

/** How the surface changes across an edge, with pen strokes ignored. */
export interface SurfaceStep {
	/** In levels, summed over both planes. */
	readonly height: number;
	readonly isRightWhiter: boolean;
	/** From 0 to 1: whether each side is light and neutral enough to be a writing surface. */
	readonly leftPlausibility: number;
	readonly rightPlausibility: number;
}

interface SurfaceColor {
	readonly luminance: number;
	readonly blueYellow: number;
}

/** The lightest pixel at these distances from the edge is the surface: a stroke covers only some. */
const PROBE_DISTANCES = [2, 3.5, 5];
/** The mean colour along an edge is stable after this many samples. */
const MAX_SAMPLE_COUNT = 7;
/** Closer samples would mostly repeat each other. */
const MIN_SAMPLE_SPACING = 4;
/** Boards and bleached paper are bluer than white desks and walls, also under a blue cast. */
const WHITEST_BLUE_YELLOW = 90;
/** A level of tint costs this much luminance, so a pale wooden frame is less white than its board. */
const TINT_COST = 0.9;
/** A board in shadow is still about this light. */
export const PLAUSIBLE_LUMINANCE = 150;
/** Indoor light tints a white surface up to this much. */
const PLAUSIBLE_TINT = 0.25;
/** Only a coloured object is tinted this much. */
const IMPLAUSIBLE_TINT = 0.75;

function findLightestIndex(
	planes: ColorPlanes,
	point: Point,
	stepX: number,
	stepY: number,
): number {
	const { width, height, luminance } = planes;
	let lightestIndex = (point.y | 0) * width + (point.x | 0);
	let lightestLevel = -1;
	for (let probe = 0; probe < PROBE_DISTANCES.length; probe++) {
		const x = point.x + stepX * PROBE_DISTANCES[probe];
		const y = point.y + stepY * PROBE_DISTANCES[probe];
		if (x < 0 || y < 0 || x >= width || y >= height) break;
		const index = (y | 0) * width + (x | 0);
		if (luminance[index] > lightestLevel) {
			lightestLevel = luminance[index];
			lightestIndex = index;
		}
	}
	return lightestIndex;
}

/** Mean colour of the surface beside `points`, in the direction (`stepX`, `stepY`). */
function sampleSurfaceColor(
	planes: ColorPlanes,
	points: readonly Point[],
	stepX: number,
	stepY: number,
): SurfaceColor {
	const sampleCount = Math.min(
		MAX_SAMPLE_COUNT,
		1 + Math.floor(points.length / MIN_SAMPLE_SPACING),
	);
	let luminanceSum = 0;
	let blueYellowSum = 0;
	for (let sample = 0; sample < sampleCount; sample++) {
		const point = points[(((sample + 0.5) * points.length) / sampleCount) | 0];
		const index = findLightestIndex(planes, point, stepX, stepY);
		luminanceSum += planes.luminance[index];
		blueYellowSum += planes.blueYellow[index];
	}
	return { luminance: luminanceSum / sampleCount, blueYellow: blueYellowSum / sampleCount };
}

function getWhiteness({ luminance, blueYellow }: SurfaceColor): number {
	return luminance - TINT_COST * Math.abs(blueYellow - WHITEST_BLUE_YELLOW);
}

function getPlausibility({ luminance, blueYellow }: SurfaceColor): number {
	return (
		getRampValue(luminance, 0, PLAUSIBLE_LUMINANCE) *
		getRampValue(getTint(luminance, blueYellow), IMPLAUSIBLE_TINT, PLAUSIBLE_TINT)
	);
}

export function measureSurfaceStep(
	planes: ColorPlanes,
	line: Line,
	points: readonly Point[],
): SurfaceStep {
	const left = sampleSurfaceColor(planes, points, line.directionY, -line.directionX);
	const right = sampleSurfaceColor(planes, points, -line.directionY, line.directionX);
	return {
		height:
			Math.abs(right.luminance - left.luminance) + Math.abs(right.blueYellow - left.blueYellow),
		isRightWhiter: getWhiteness(right) > getWhiteness(left),
		leftPlausibility: getPlausibility(left),
		rightPlausibility: getPlausibility(right),
	};
}
