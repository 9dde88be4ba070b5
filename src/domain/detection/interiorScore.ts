import type { Quad } from "@/domain/geometry/quad";
import { type CellGrid, getCellIndex } from "./cellGrid";
import { getTint, WHITE_LEVEL } from "./colorPlanes";
import { getRampValue } from "./ramp";
import { PLAUSIBLE_LUMINANCE, PLAUSIBLE_TINT } from "./surfaceStep";

export interface InteriorScore {
	/** From 0 to 1: whether the interior is a smooth, light, neutral surface. */
	readonly surfaceScore: number;
	/** From 0 for a blank surface to 1 for one with writing. */
	readonly writingScore: number;
}

/** 64 samples estimate a fraction to about 5%. */
const SAMPLES_PER_AXIS = 8;
/** Per fraction of rough samples. Mild, because thumbs, pens and pictures are rough too. */
const ROUGHNESS_PENALTY = 0.6;
/** Per unit of tint beyond that of indoor light: wood and fabric. */
const TINT_PENALTY = 1;
/** Per fraction of `WHITE_LEVEL` below the luminance of a board in shadow. */
const DARKNESS_PENALTY = 1.4;
/** A few words mark this fraction of the samples. */
const WRITTEN_FRACTION = 0.1;
/** Of two similar quads, the one with writing is the one that was photographed. */
const BLANK_PENALTY = 0.1;

/** The cells under an even lattice over the quad, where it is within the image. */
function sampleCellIndices(grid: CellGrid, [first, second, third, fourth]: Quad): number[] {
	const cellIndices: number[] = [];
	for (let row = 0; row < SAMPLES_PER_AXIS; row++) {
		const rowFraction = (row + 0.5) / SAMPLES_PER_AXIS;
		const startX = first.x + (fourth.x - first.x) * rowFraction;
		const startY = first.y + (fourth.y - first.y) * rowFraction;
		const spanX = second.x + (third.x - second.x) * rowFraction - startX;
		const spanY = second.y + (third.y - second.y) * rowFraction - startY;
		for (let column = 0; column < SAMPLES_PER_AXIS; column++) {
			const fraction = (column + 0.5) / SAMPLES_PER_AXIS;
			const cellIndex = getCellIndex(grid, startX + spanX * fraction, startY + spanY * fraction);
			if (cellIndex >= 0) cellIndices.push(cellIndex);
		}
	}
	return cellIndices;
}

export function scoreInterior(grid: CellGrid, corners: Quad): InteriorScore {
	const cellIndices = sampleCellIndices(grid, corners);
	const sampleCount = cellIndices.length;
	if (sampleCount === 0) return { surfaceScore: 0, writingScore: 0 };
	let luminanceSum = 0;
	let tintSum = 0;
	let roughCount = 0;
	let writingCount = 0;
	for (let sample = 0; sample < sampleCount; sample++) {
		const cellIndex = cellIndices[sample];
		luminanceSum += grid.luminance[cellIndex];
		tintSum += getTint(grid.luminance[cellIndex], grid.blueYellow[cellIndex]);
		roughCount += grid.isRough[cellIndex];
		writingCount += grid.hasWriting[cellIndex];
	}
	const darkness = Math.max(0, PLAUSIBLE_LUMINANCE - luminanceSum / sampleCount) / WHITE_LEVEL;
	const writingScore = getRampValue(writingCount / sampleCount, 0, WRITTEN_FRACTION);
	const penalty =
		ROUGHNESS_PENALTY * (roughCount / sampleCount) +
		TINT_PENALTY * Math.max(0, tintSum / sampleCount - PLAUSIBLE_TINT) +
		DARKNESS_PENALTY * darkness +
		BLANK_PENALTY * (1 - writingScore);
	return { surfaceScore: Math.exp(-penalty), writingScore };
}
