import { mapRectangleToQuad } from "./homography";
import type { Point, Quad, Size } from "./quad";

/** A phone's main camera: 26 mm in 35 mm terms, as a fraction of the frame's diagonal. */
const TYPICAL_FOCAL_LENGTH = 26 / 43.3;
/** The standard deviation of a focal length's logarithm around the typical one. */
const FOCAL_LENGTH_DEVIATION = 0.3;
/** The standard deviation of a right angle's cosine, as measured from imprecise corners. */
const COSINE_DEVIATION = 0.02;
/** Logarithms of the focal length's ratio to the typical one: ultra-wide to 5× telephoto. */
const FOCAL_SEARCH = { start: -0.8, end: 1.7, step: 0.005 };
/** Foreshortening by more than this (a 70° tilt) means that the quad is not a rectangle. */
const MAX_FORESHORTENING = 3;

function getDistance(from: Point, to: Point): number {
	return Math.hypot(to.x - from.x, to.y - from.y);
}

/**
 * Returns width over height of the rectangle that `quad` is a photo of (Zhang and He, 2007).
 * The focal length is the one that makes its sides perpendicular. When two sides are parallel in
 * the photo every focal length does, so the search also prefers one near the typical value.
 */
function estimateAspectRatio(quad: Quad, photoSize: Size): number {
	const [a, b, , d, e, , g, h] = mapRectangleToQuad({ width: 1, height: 1 }, quad);
	const center = { x: photoSize.width / 2, y: photoSize.height / 2 };
	const across = { x: a - g * center.x, y: d - g * center.y };
	const down = { x: b - h * center.x, y: e - h * center.y };
	const typicalLength = TYPICAL_FOCAL_LENGTH * Math.hypot(photoSize.width, photoSize.height);

	let best = { cost: Number.POSITIVE_INFINITY, aspectRatio: 1 };
	for (let log = FOCAL_SEARCH.start; log <= FOCAL_SEARCH.end; log += FOCAL_SEARCH.step) {
		const focalLength = typicalLength * Math.exp(log);
		const width = Math.hypot(across.x, across.y, g * focalLength);
		const height = Math.hypot(down.x, down.y, h * focalLength);
		const dotProduct = across.x * down.x + across.y * down.y + g * h * focalLength ** 2;
		const cosine = dotProduct / (width * height);
		const cost = (cosine / COSINE_DEVIATION) ** 2 + (log / FOCAL_LENGTH_DEVIATION) ** 2;
		if (cost < best.cost) best = { cost, aspectRatio: width / height };
	}
	return best.aspectRatio;
}

/** The flattened board's size: true proportions, at the resolution of its nearest edge. */
export function estimateBoardSize(quad: Quad, photoSize: Size): Size {
	const [topLeft, topRight, bottomRight, bottomLeft] = quad;
	const seenWidth = Math.max(getDistance(topLeft, topRight), getDistance(bottomLeft, bottomRight));
	const seenHeight = Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight));
	const seenRatio = seenWidth / seenHeight;
	const aspectRatio = Math.min(
		Math.max(estimateAspectRatio(quad, photoSize), seenRatio / MAX_FORESHORTENING),
		seenRatio * MAX_FORESHORTENING,
	);
	const width = Math.max(seenWidth, seenHeight * aspectRatio);
	return { width, height: width / aspectRatio };
}
