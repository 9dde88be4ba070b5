import type { PixelImage } from "../pixelImage";

/** One value for each pixel, in row-major order. */
export type Plane = Uint8Array;

/** Red, green and blue. */
export type ColorPlanes = readonly Plane[];

export function extractChannel({ pixels }: PixelImage, channel: number): Plane {
	const plane = new Uint8Array(pixels.length / 4);
	for (let index = 0; index < plane.length; index++) plane[index] = pixels[index * 4 + channel];
	return plane;
}

/** The value that `fraction` of the pixels do not exceed. */
export function getPercentile(plane: Plane, fraction: number): number {
	const counts = new Uint32Array(256);
	for (let index = 0; index < plane.length; index++) counts[plane[index]]++;
	let value = 0;
	for (let total = counts[0]; total < fraction * plane.length; total += counts[value]) value++;
	return value;
}
