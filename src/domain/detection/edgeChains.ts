import type { Point } from "@/domain/geometry/quad";
import { type EdgeMap, SOBEL_GAIN } from "./edgeMap";

/** Consecutive edge pixels of about one direction. */
export interface EdgeChain {
	/** Sub-pixel positions, in order along the edge. */
	readonly points: readonly Point[];
	/** Mean height of the edge, in levels. */
	readonly contrast: number;
}

/** Shorter chains are mostly handwriting, texture and noise. */
export const MIN_CHAIN_POINT_COUNT = 8;
/** A pixel joins a chain when its gradient is within 25° of the chain's mean gradient. */
const MIN_SQUARED_COSINE = Math.cos((25 * Math.PI) / 180) ** 2;

/** Follows the edge from `seedIndex` in steps of `alongStride`, clearing each pixel that it takes. */
function followEdge(
	edges: EdgeMap,
	isAvailable: Uint8Array,
	seedIndex: number,
	alongStride: number,
	acrossStride: number,
): number[] {
	const { gradientX, gradientY } = edges;
	const indices: number[] = [];
	let sumX = gradientX[seedIndex];
	let sumY = gradientY[seedIndex];
	let index = seedIndex;
	for (;;) {
		index += alongStride;
		if (!isAvailable[index])
			index += isAvailable[index - acrossStride] ? -acrossStride : acrossStride;
		if (!isAvailable[index]) return indices;
		const dx = gradientX[index];
		const dy = gradientY[index];
		const dot = dx * sumX + dy * sumY;
		if (dot * dot < MIN_SQUARED_COSINE * (dx * dx + dy * dy) * (sumX * sumX + sumY * sumY)) {
			return indices;
		}
		// The gradient's sign flips where the stronger plane changes.
		sumX += dot > 0 ? dx : -dx;
		sumY += dot > 0 ? dy : -dy;
		isAvailable[index] = 0;
		indices.push(index);
	}
}

/** Places each pixel at the peak of a parabola through the magnitudes across the edge. */
function createChain(edges: EdgeMap, indices: readonly number[], acrossStride: number): EdgeChain {
	const { width, magnitude } = edges;
	const points: Point[] = [];
	let magnitudeSum = 0;
	for (let position = 0; position < indices.length; position++) {
		const index = indices[position];
		const peak = magnitude[index];
		const before = magnitude[index - acrossStride];
		const after = magnitude[index + acrossStride];
		const isPeak = peak > before && peak >= after;
		const shift = isPeak ? (after - before) / (2 * (2 * peak - before - after)) : 0;
		const column = index % width;
		const x = column + 0.5;
		const y = (index - column) / width + 0.5;
		points.push(acrossStride === 1 ? { x: x + shift, y } : { x, y: y + shift });
		magnitudeSum += peak;
	}
	return { points, contrast: magnitudeSum / indices.length / SOBEL_GAIN };
}

export function traceEdgeChains(edges: EdgeMap): EdgeChain[] {
	const { width, height, gradientX, gradientY, edgeIndices } = edges;
	const edgeCount = edgeIndices.length;
	const isAvailable = new Uint8Array(width * height);
	for (let position = 0; position < edgeCount; position++) isAvailable[edgeIndices[position]] = 1;

	const chains: EdgeChain[] = [];
	for (let position = 0; position < edgeCount; position++) {
		const seedIndex = edgeIndices[position];
		if (!isAvailable[seedIndex]) continue;
		const dx = gradientX[seedIndex];
		const dy = gradientY[seedIndex];
		const acrossStride = dx * dx > dy * dy ? 1 : width;
		const alongStride = acrossStride === 1 ? width : 1;
		const backward = followEdge(edges, isAvailable, seedIndex, -alongStride, acrossStride);
		const forward = followEdge(edges, isAvailable, seedIndex, alongStride, acrossStride);
		isAvailable[seedIndex] = 0;
		if (backward.length + 1 + forward.length < MIN_CHAIN_POINT_COUNT) continue;
		chains.push(createChain(edges, backward.reverse().concat(seedIndex, forward), acrossStride));
	}
	return chains;
}
