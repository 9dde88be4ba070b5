import type { Quad, Size } from "@/domain/geometry/quad";
import type { PixelImage } from "@/domain/pixelImage";
import { findCandidateLines } from "./candidateLines";
import { findCandidateQuads } from "./candidateQuads";
import { createCellGrid } from "./cellGrid";
import { extractColorPlanes } from "./colorPlanes";
import { traceEdgeChains } from "./edgeChains";
import { detectEdges } from "./edgeMap";
import { findSurfaceBoundaries } from "./enclosureScore";
import { fitSegments } from "./segments";
import { selectBoard } from "./selectBoard";
import { buildSideGraph } from "./sideGraph";
import { createSideLines } from "./sideLines";

/** The image size that the stages' pixel distances assume. Time grows in proportion to it. */
const DETECTION_PIXEL_COUNT = 320 * 240;

/** The long edge to which a photo of this size is reduced for `detectBoardCorners`. */
export function getDetectionLongEdge({ width, height }: Size): number {
	return Math.max(width, height) * Math.sqrt(DETECTION_PIXEL_COUNT / (width * height));
}

/** Finds the writing surface, in the pixels of `image` and within it. Returns null without one. */
export function detectBoardCorners(image: PixelImage): Quad | null {
	const planes = extractColorPlanes(image);
	const segments = fitSegments(traceEdgeChains(detectEdges(planes)), planes);
	const grid = createCellGrid(planes, segments);
	const sideLines = createSideLines(findCandidateLines(segments), segments, grid, image);
	const candidates = findCandidateQuads(buildSideGraph(sideLines, image), image);
	return selectBoard(candidates, {
		image,
		planes,
		grid,
		boundaries: findSurfaceBoundaries(segments),
	});
}
