import type { ColorPlanes } from "./colorPlanes";

/** Thin edges and the gradients that they come from, one value for each pixel. */
export interface EdgeMap {
	readonly width: number;
	readonly height: number;
	readonly gradientX: Int16Array;
	readonly gradientY: Int16Array;
	/** `|gradientX| + |gradientY|`, or 0 under `MIN_MAGNITUDE`. */
	readonly magnitude: Int16Array;
	/** Indices of the pixels whose magnitude is a local maximum across the edge. */
	readonly edgeIndices: readonly number[];
}

/** The Sobel operator's response to a step of one level. */
export const SOBEL_GAIN = 4;
/** Low enough for white on white. Noise passes too, but forms no straight segments. */
const MIN_MAGNITUDE = 3 * SOBEL_GAIN;

type Gradients = Omit<EdgeMap, "edgeIndices">;

/** Stores the plane's Sobel gradient wherever it is stronger than the stored one. */
function mergeSobelGradient(plane: Int16Array, gradients: Gradients): void {
	const { width, height, gradientX, gradientY, magnitude } = gradients;
	const minMagnitude = MIN_MAGNITUDE;
	for (let y = 1; y < height - 1; y++) {
		// The kernel is separable: each column's sum and difference are computed once.
		let leftSum = 0;
		let centerSum = 0;
		let leftDifference = 0;
		let centerDifference = 0;
		const firstCenterIndex = y * width + 2;
		for (let index = y * width, end = index + width; index < end; index++) {
			const above = plane[index - width];
			const below = plane[index + width];
			const rightSum = above + 2 * plane[index] + below;
			const rightDifference = below - above;
			const dx = rightSum - leftSum;
			const dy = leftDifference + 2 * centerDifference + rightDifference;
			const sum = (dx < 0 ? -dx : dx) + (dy < 0 ? -dy : dy);
			if (sum >= minMagnitude && index >= firstCenterIndex && sum > magnitude[index - 1]) {
				magnitude[index - 1] = sum;
				gradientX[index - 1] = dx;
				gradientY[index - 1] = dy;
			}
			leftSum = centerSum;
			centerSum = rightSum;
			leftDifference = centerDifference;
			centerDifference = rightDifference;
		}
	}
}

function suppressNonMaxima({ width, gradientX, gradientY, magnitude }: Gradients): number[] {
	const edgeIndices: number[] = [];
	for (let index = width, end = magnitude.length - width; index < end; index++) {
		const value = magnitude[index];
		if (value === 0) continue;
		const dx = gradientX[index];
		const dy = gradientY[index];
		const stride = dx * dx > dy * dy ? 1 : width;
		if (value > magnitude[index - stride] && value >= magnitude[index + stride]) {
			edgeIndices.push(index);
		}
	}
	return edgeIndices;
}

/** Finds edges one pixel wide, each from the plane in which it is strongest. */
export function detectEdges({ width, height, luminance, blueYellow }: ColorPlanes): EdgeMap {
	const gradients: Gradients = {
		width,
		height,
		gradientX: new Int16Array(width * height),
		gradientY: new Int16Array(width * height),
		magnitude: new Int16Array(width * height),
	};
	mergeSobelGradient(luminance, gradients);
	mergeSobelGradient(blueYellow, gradients);
	return { ...gradients, edgeIndices: suppressNonMaxima(gradients) };
}
