import { type CellGrid, getCellIndex } from "./cellGrid";
import type { Line } from "./line";
import { getRampValue } from "./ramp";

/** In pixels, to each side of the line. Clear of chroma blur and of a stack's ragged outline. */
const TINT_PROBE_DISTANCE = 5;
/** Chroma noise between two cells, in blue-yellow levels. */
const TINT_STEP_NOISE = 6;
/** Bleached paper on a white desk makes a step of at least this many blue-yellow levels. */
const CLEAR_TINT_STEP = 18;
/** A darker cell is a blue object rather than a cool white surface. */
const MIN_INSIDE_LUMINANCE = 130;
/** A larger step is not white on white. Its edge is traced, and may be a frame's or a cable's. */
const MAX_LUMINANCE_STEP = 20;
/** Below the support of a traced edge, which locates a side more precisely. */
const MAX_TINT_SUPPORT = 0.6;

/**
 * Support for a side at `position` on `line`, from a surface that is bluer on its right. Unlike a
 * segment, it survives where JPEG blocks, cables and loose sheets break up a white-on-white edge.
 */
export function measureTintSupport(grid: CellGrid, line: Line, position: number): number {
	const x = line.x + position * line.directionX;
	const y = line.y + position * line.directionY;
	const inwardX = -line.directionY * TINT_PROBE_DISTANCE;
	const inwardY = line.directionX * TINT_PROBE_DISTANCE;
	const insideIndex = getCellIndex(grid, x + inwardX, y + inwardY);
	if (insideIndex < 0 || grid.luminance[insideIndex] < MIN_INSIDE_LUMINANCE) return 0;
	const outsideIndex = getCellIndex(grid, x - inwardX, y - inwardY);
	if (outsideIndex < 0) return 0;
	if (Math.abs(grid.luminance[insideIndex] - grid.luminance[outsideIndex]) > MAX_LUMINANCE_STEP)
		return 0;
	const step = grid.blueYellow[insideIndex] - grid.blueYellow[outsideIndex];
	if (step <= TINT_STEP_NOISE) return 0;
	return MAX_TINT_SUPPORT * getRampValue(step, TINT_STEP_NOISE, CLEAR_TINT_STEP);
}
