import type { Point, Quad } from "@/domain/geometry/quad";
import { CELL_SIZE, type CellGrid, getCellIndex, getSurfaceChange } from "./cellGrid";

/** About one ray for each line of handwriting. */
const RAYS_PER_SIDE = 12;
/** A ray reads its surface colour this many pixels inside the side, clear of the edge's blur. */
const RAY_START_DEPTH = 5;
/** In pixels. Marks further out are more likely to be other objects on a light desk. */
const RAY_LENGTH = 70;
/** Relative colour change between cells of one surface. */
const MAX_SURFACE_CHANGE = 0.08;
/** A thick stroke fills one cell; after more, the surface has ended. */
const MAX_SKIPPED_CELL_COUNT = 1;
/** One marked cell may be dirt or a screw. This many are writing. */
const WRITING_CELL_COUNT = 2;
/** The fraction of a side's rays that stray marks account for. */
const STRAY_FRACTION = 0.04;
/** Per side that has writing beyond its whole length. */
const CUT_PENALTY = 0.8;
/** A shadow or glare changes a surface's luminance by up to this factor. */
const MAX_SHADOW_RATIO = 1.7;
/** A shadow or glare changes a surface's blue-yellow value, relative to luminance, by less. */
const MAX_SHADOW_TINT_CHANGE = 0.05;

function isShadowEdge(
	{ luminance, blueYellow }: CellGrid,
	firstIndex: number,
	secondIndex: number,
): boolean {
	const first = luminance[firstIndex];
	const second = luminance[secondIndex];
	return (
		Math.max(first, second) < MAX_SHADOW_RATIO * Math.min(first, second) &&
		Math.abs(blueYellow[firstIndex] / first - blueYellow[secondIndex] / second) <
			MAX_SHADOW_TINT_CHANGE
	);
}

/** Counts the cells with writing from `origin` outwards, for as long as the inside surface continues. */
function countWritingAlongRay(grid: CellGrid, origin: Point, outward: Point): number {
	const getCellAt = (distance: number): number =>
		getCellIndex(grid, origin.x + outward.x * distance, origin.y + outward.y * distance);
	let surfaceIndex = getCellAt(-RAY_START_DEPTH);
	if (surfaceIndex < 0) return 0;
	let skippedCount = 0;
	let writingCount = 0;
	for (let distance = CELL_SIZE; distance < RAY_LENGTH; distance += CELL_SIZE) {
		const index = getCellAt(distance);
		if (index < 0 || skippedCount > MAX_SKIPPED_CELL_COUNT) break;
		const isAcrossShadow = distance === CELL_SIZE && isShadowEdge(grid, surfaceIndex, index);
		if (!isAcrossShadow && getSurfaceChange(grid, surfaceIndex, index) > MAX_SURFACE_CHANGE) {
			skippedCount++;
			continue;
		}
		skippedCount = 0;
		surfaceIndex = index;
		// The first cell may hold the side's own edge.
		if (distance > CELL_SIZE) writingCount += grid.hasWriting[index];
	}
	return writingCount;
}

/** The fraction of the side from `start` to `end` that has writing beyond it. */
function measureCutFraction(grid: CellGrid, start: Point, end: Point): number {
	const spanX = end.x - start.x;
	const spanY = end.y - start.y;
	const length = Math.hypot(spanX, spanY);
	const outward = { x: spanY / length, y: -spanX / length };
	let cutCount = 0;
	for (let ray = 0; ray < RAYS_PER_SIDE; ray++) {
		const fraction = (ray + 0.5) / RAYS_PER_SIDE;
		const origin = { x: start.x + spanX * fraction, y: start.y + spanY * fraction };
		cutCount += Math.min(1, countWritingAlongRay(grid, origin, outward) / WRITING_CELL_COUNT);
	}
	return cutCount / RAYS_PER_SIDE;
}

/** From 0 to 1: whether cropping to the clockwise `corners` keeps all the writing on their surface. */
export function scoreCompleteness(grid: CellGrid, corners: Quad): number {
	const cutFraction = corners.reduce((sum, start, index) => {
		const sideFraction = measureCutFraction(grid, start, corners[(index + 1) % corners.length]);
		return sum + Math.max(0, sideFraction - STRAY_FRACTION);
	}, 0);
	return Math.exp(-CUT_PENALTY * cutFraction);
}
