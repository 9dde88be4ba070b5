import type { CandidateQuad } from "./candidateQuads";
import { CELL_SIZE, type CellGrid, getCellIndex, getSurfaceChange } from "./cellGrid";
import { getPointOnLine, getSignedDistance } from "./line";

/** Enough that a few strokes across the outline do not decide the result. */
const SAMPLES_PER_SIDE = 12;
/** In pixels. Clear of the thickest stroke. */
const OUTLINE_CLEARANCE = 8;
/** Relative. A frame on a white wall still separates two surfaces that differ by more. */
const MAX_SAME_SURFACE_CHANGE = 0.06;
/** Filled shapes and shadows make parts of a drawn outline look like a change of surface. */
const MIN_DRAWN_FRACTION = 0.65;
/** The cells of about two letters. */
const MIN_OUTSIDE_WRITING_COUNT = 3;

/** The fraction of the outline that has the same surface on both sides. */
function measureDrawnFraction({ sides }: CandidateQuad, grid: CellGrid): number {
	let sampleCount = 0;
	let drawnCount = 0;
	for (const { line, start, length } of sides) {
		const inwardX = -line.directionY * OUTLINE_CLEARANCE;
		const inwardY = line.directionX * OUTLINE_CLEARANCE;
		for (let sample = 0; sample < SAMPLES_PER_SIDE; sample++) {
			const offset = ((sample + 0.5) * length) / SAMPLES_PER_SIDE;
			const { x, y } = getPointOnLine(line, start.outgoingPosition + offset);
			const insideIndex = getCellIndex(grid, x + inwardX, y + inwardY);
			const outsideIndex = getCellIndex(grid, x - inwardX, y - inwardY);
			if (insideIndex < 0 || outsideIndex < 0) continue;
			sampleCount++;
			if (getSurfaceChange(grid, insideIndex, outsideIndex) <= MAX_SAME_SURFACE_CHANGE)
				drawnCount++;
		}
	}
	return sampleCount > 0 ? drawnCount / sampleCount : 0;
}

function countWritingOutside(
	{ sides }: CandidateQuad,
	{ columnCount, hasWriting, isRough }: CellGrid,
): number {
	const neighborOffsets = [-columnCount, -1, 1, columnCount];
	let writingCount = 0;
	for (let index = 0; index < hasWriting.length; index++) {
		if (!hasWriting[index]) continue;
		// Beside a change of surface, the mark is the rim of an object such as a thumb or a cup.
		if (neighborOffsets.some((offset) => isRough[index + offset])) continue;
		const center = {
			x: ((index % columnCount) + 0.5) * CELL_SIZE,
			y: (Math.floor(index / columnCount) + 0.5) * CELL_SIZE,
		};
		if (sides.some(({ line }) => getSignedDistance(line, center) < -OUTLINE_CLEARANCE))
			writingCount++;
	}
	return writingCount;
}

/**
 * True for lines drawn on a board that fills the photo. A closed box with nothing around it is
 * not counted: it may be a thin frame, and cropping to it loses no writing.
 */
export function isDrawnBox(candidate: CandidateQuad, grid: CellGrid): boolean {
	if (measureDrawnFraction(candidate, grid) < MIN_DRAWN_FRACTION) return false;
	return (
		candidate.borderCount > 0 || countWritingOutside(candidate, grid) >= MIN_OUTSIDE_WRITING_COUNT
	);
}
