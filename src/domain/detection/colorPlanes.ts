import type { PixelImage } from "@/domain/pixelImage";

/** The two channels that detection reads, one value for each pixel. */
export interface ColorPlanes {
	readonly width: number;
	readonly height: number;
	/** Exposure-normalised luminance: about `WHITE_LEVEL` in the image's highlights. */
	readonly luminance: Int16Array;
	/** Amplified blue minus yellow. It separates a cool white board from a warm white desk. */
	readonly blueYellow: Int16Array;
}

/** The luminance that highlights are scaled to, so that thresholds do not depend on exposure. */
export const WHITE_LEVEL = 230;
/** Added to a luminance that divides, so that noise in black areas gives no large ratios. */
export const BLACK_OFFSET = 10;
/** Colour steps are smaller than luminance steps, and shadows and ink disturb them less. */
const BLUE_YELLOW_GAIN = 1.7;
/** Ignores lamps and glare, which are brighter than any surface. */
const HIGHLIGHT_PERCENTILE = 0.95;
/** More gain would turn the sensor noise of a nearly black photo into edges. */
const MAX_GAIN = 3;
/** A prime, so that the sampled pixels do not form columns. */
const HISTOGRAM_PIXEL_STRIDE = 37;

function estimateGain(pixels: Uint8Array): number {
	const greenLevels = new Uint8Array(Math.ceil(pixels.length / 4 / HISTOGRAM_PIXEL_STRIDE));
	for (let index = 0; index < greenLevels.length; index++) {
		greenLevels[index] = pixels[index * HISTOGRAM_PIXEL_STRIDE * 4 + 1];
	}
	const highlightLevel = greenLevels.sort()[Math.floor(greenLevels.length * HIGHLIGHT_PERCENTILE)];
	return Math.min(MAX_GAIN, WHITE_LEVEL / highlightLevel);
}

export function extractColorPlanes({ width, height, pixels }: PixelImage): ColorPlanes {
	const pixelCount = width * height;
	const luminance = new Int16Array(pixelCount);
	const blueYellow = new Int16Array(pixelCount);
	const gain = estimateGain(pixels);
	const blueYellowGain = gain * BLUE_YELLOW_GAIN;
	for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
		const yellow = (pixels[offset] + pixels[offset + 1]) * 0.5;
		const blue = pixels[offset + 2];
		luminance[index] = (yellow * 0.75 + blue * 0.25) * gain;
		blueYellow[index] = (blue - yellow) * blueYellowGain;
	}
	return { width, height, luminance, blueYellow };
}

/** Blue or yellow saturation of a colour from the planes: 0 for grey, about 0.5 for wood. */
export function getTint(luminance: number, blueYellow: number): number {
	return Math.abs(blueYellow) / BLUE_YELLOW_GAIN / (luminance + BLACK_OFFSET);
}
