import { BLACK_OFFSET, type ColorPlanes } from "./colorPlanes";
import type { Segment } from "./segments";

/** A coarse map of the image that separates surfaces from what is written on them. */
export interface CellGrid {
	readonly columnCount: number;
	readonly rowCount: number;
	/** A cell's lightest pixel shows the surface without its ink. The next two fields are its colour. */
	readonly lightestPixelIndices: Int32Array;
	readonly luminance: Int16Array;
	readonly blueYellow: Int16Array;
	/** 1 where the surface differs from that of the next cell: texture, or an object's edge. */
	readonly isRough: Uint8Array;
	/** 1 where a smooth surface has dark marks that are not long straight lines. */
	readonly hasWriting: Uint8Array;
}

/** In pixels. Wider than a pen stroke, so that a cell with writing also shows its surface. */
export const CELL_SIZE = 4;
/** Relative colour change between cells. Lighting changes more slowly than this. */
const MIN_ROUGH_CHANGE = 0.15;
/** Relative darkness of a thin stroke after downscaling. */
const MIN_INK_CONTRAST = 0.12;
/** Straight edges of this many pixels are frames, cables and ruled lines rather than letters. */
const MIN_RULE_LENGTH = 25;

/** Returns -1 outside the grid. */
export function getCellIndex({ columnCount, rowCount }: CellGrid, x: number, y: number): number {
	const column = x / CELL_SIZE;
	const row = y / CELL_SIZE;
	if (column < 0 || row < 0 || column >= columnCount || row >= rowCount) return -1;
	return (row | 0) * columnCount + (column | 0);
}

function readCell(
	planes: ColorPlanes,
	firstPixelIndex: number,
	grid: CellGrid,
	cellIndex: number,
): void {
	const { width, luminance } = planes;
	let lightestIndex = firstPixelIndex;
	let lightest = luminance[firstPixelIndex];
	let darkest = lightest;
	const endIndex = firstPixelIndex + CELL_SIZE * width;
	for (let rowStart = firstPixelIndex; rowStart < endIndex; rowStart += width) {
		for (let index = rowStart, rowEnd = rowStart + CELL_SIZE; index < rowEnd; index++) {
			const level = luminance[index];
			if (level > lightest) {
				lightest = level;
				lightestIndex = index;
			} else if (level < darkest) {
				darkest = level;
			}
		}
	}
	grid.lightestPixelIndices[cellIndex] = lightestIndex;
	grid.luminance[cellIndex] = lightest;
	grid.blueYellow[cellIndex] = planes.blueYellow[lightestIndex];
	if (lightest - darkest > MIN_INK_CONTRAST * (lightest + BLACK_OFFSET))
		grid.hasWriting[cellIndex] = 1;
}

/** The colour difference between two cells' surfaces, relative to the luminance of the first. */
export function getSurfaceChange(
	{ luminance, blueYellow }: CellGrid,
	firstIndex: number,
	secondIndex: number,
): number {
	const difference =
		Math.abs(luminance[firstIndex] - luminance[secondIndex]) +
		Math.abs(blueYellow[firstIndex] - blueYellow[secondIndex]);
	return difference / (luminance[firstIndex] + BLACK_OFFSET);
}

function markRoughCells(grid: CellGrid): void {
	const { columnCount, isRough, hasWriting } = grid;
	const cellCount = isRough.length;
	for (let index = 0; index < cellCount; index++) {
		const rightIndex = (index + 1) % columnCount > 0 ? index + 1 : index;
		const belowIndex = index + columnCount < cellCount ? index + columnCount : index;
		if (
			getSurfaceChange(grid, index, rightIndex) > MIN_ROUGH_CHANGE ||
			getSurfaceChange(grid, index, belowIndex) > MIN_ROUGH_CHANGE
		) {
			isRough[index] = 1;
			hasWriting[index] = 0;
		}
	}
}

/** Clears the writing flag one pixel to either side of `segment`. */
function clearRule(grid: CellGrid, { line, points }: Segment): void {
	for (let index = 0; index < points.length; index += CELL_SIZE / 2) {
		const { x, y } = points[index];
		for (let offset = -1; offset <= 1; offset += 2) {
			const cellIndex = getCellIndex(
				grid,
				x - offset * line.directionY,
				y + offset * line.directionX,
			);
			if (cellIndex >= 0) grid.hasWriting[cellIndex] = 0;
		}
	}
}

export function createCellGrid(planes: ColorPlanes, segments: readonly Segment[]): CellGrid {
	const columnCount = Math.floor(planes.width / CELL_SIZE);
	const rowCount = Math.floor(planes.height / CELL_SIZE);
	const cellCount = columnCount * rowCount;
	const grid: CellGrid = {
		columnCount,
		rowCount,
		lightestPixelIndices: new Int32Array(cellCount),
		luminance: new Int16Array(cellCount),
		blueYellow: new Int16Array(cellCount),
		isRough: new Uint8Array(cellCount),
		hasWriting: new Uint8Array(cellCount),
	};
	for (let row = 0; row < rowCount; row++) {
		for (let column = 0; column < columnCount; column++) {
			readCell(planes, (row * planes.width + column) * CELL_SIZE, grid, row * columnCount + column);
		}
	}
	markRoughCells(grid);
	for (const segment of segments) {
		if (segment.length >= MIN_RULE_LENGTH) clearRule(grid, segment);
	}
	return grid;
}
