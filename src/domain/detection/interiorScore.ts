import type { Quad } from "@/domain/geometry/quad";
import type { PixelImage } from "@/domain/pixelImage";
import { type CellGrid, getCellIndex } from "./cellGrid";
import { BLACK_OFFSET, WHITE_LEVEL } from "./colorPlanes";
import { getLatticePoints } from "./quadLattice";
import { getRampValue } from "./ramp";
import { PLAUSIBLE_LUMINANCE } from "./surfaceStep";

export interface InteriorScore {
	/** From 0 to 1: whether the interior is a smooth, light, neutral surface. */
	readonly surfaceScore: number;
	/** From 0 for a blank surface to 1 for one with writing. */
	readonly writingScore: number;
}

/** 64 samples estimate a fraction to about 5%. */
const SAMPLES_PER_AXIS = 8;
/** Applies to the squared fraction of rough samples: a thumb or a pen costs little, clutter a lot. */
const ROUGHNESS_PENALTY = 2.5;
/** Indoor light saturates a white surface up to this much. */
const PLAUSIBLE_SATURATION = 0.3;
/** Per unit of saturation beyond that: wood, fabric and foliage. */
const SATURATION_PENALTY = 1.5;
/** Per fraction of `WHITE_LEVEL` below the luminance of a board in shadow. */
const DARKNESS_PENALTY = 1.4;
/** A few words mark this fraction of the samples. */
const WRITTEN_FRACTION = 0.1;
/** Of two similar quads, the one with writing is the one that was photographed. */
const BLANK_PENALTY = 0.1;

function getSaturation({ pixels }: PixelImage, pixelIndex: number): number {
	const red = pixels[4 * pixelIndex];
	const green = pixels[4 * pixelIndex + 1];
	const blue = pixels[4 * pixelIndex + 2];
	const maxLevel = Math.max(red, green, blue);
	return (maxLevel - Math.min(red, green, blue)) / (maxLevel + BLACK_OFFSET);
}

export function scoreInterior(image: PixelImage, grid: CellGrid, corners: Quad): InteriorScore {
	const cellIndices = getLatticePoints(corners, SAMPLES_PER_AXIS, SAMPLES_PER_AXIS)
		.map(({ x, y }) => getCellIndex(grid, x, y))
		.filter((cellIndex) => cellIndex >= 0);
	const sampleCount = cellIndices.length;
	if (sampleCount === 0) return { surfaceScore: 0, writingScore: 0 };
	let luminanceSum = 0;
	let saturationSum = 0;
	let roughCount = 0;
	let writingCount = 0;
	for (let sample = 0; sample < sampleCount; sample++) {
		const cellIndex = cellIndices[sample];
		luminanceSum += grid.luminance[cellIndex];
		saturationSum += getSaturation(image, grid.lightestPixelIndices[cellIndex]);
		roughCount += grid.isRough[cellIndex];
		writingCount += grid.hasWriting[cellIndex];
	}
	const darkness = Math.max(0, PLAUSIBLE_LUMINANCE - luminanceSum / sampleCount) / WHITE_LEVEL;
	const writingScore = getRampValue(writingCount / sampleCount, 0, WRITTEN_FRACTION);
	const penalty =
		ROUGHNESS_PENALTY * (roughCount / sampleCount) ** 2 +
		SATURATION_PENALTY * Math.max(0, saturationSum / sampleCount - PLAUSIBLE_SATURATION) +
		DARKNESS_PENALTY * darkness +
		BLANK_PENALTY * (1 - writingScore);
	return { surfaceScore: Math.exp(-penalty), writingScore };
}
