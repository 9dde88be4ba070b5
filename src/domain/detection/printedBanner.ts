import type { Quad } from "@/domain/geometry/quad";
import type { CandidateQuad } from "./candidateQuads";
import type { ColorPlanes } from "./colorPlanes";
import { getSignedDistance } from "./line";
import { getLatticePoints } from "./quadLattice";
import type { Side } from "./sideGraph";

/** Of the page's outline score. A dark banner's outer edge is weaker than the paper's. */
const MIN_OUTLINE_RATIO = 0.85;
/** In pixels. Sides of two candidates that are this close follow the same edge. */
const MAX_SAME_SIDE_DISTANCE = 3;
/** As a fraction of the rest of the page. A narrower strip is a frame or a tray. */
const MIN_BANNER_DEPTH = 0.1;
/** As a fraction of the rest of the page. A deeper strip is another object. */
const MAX_BANNER_DEPTH = 0.45;
/** A banner is a rectangle: only perspective makes one end deeper than the other. */
const MAX_DEPTH_RATIO = 1.5;
/** Enough samples along the banner to hit the letters of a short title. */
const BANNER_COLUMN_COUNT = 48;
/** Across the banner. Only the middle third is read: the rest may be the page's margin. */
const BANNER_ROW_COUNT = 9;
/** In levels. A flat fill varies this much with lighting and noise. */
const MAX_FILL_DEVIATION = 15;
/** A banner is mostly its fill, and clutter beside a board has no dominant level. */
const MIN_FILL_FRACTION = 0.5;
/** A lighter strip is the desk or another sheet. */
const MAX_FILL_LUMINANCE = 180;
/** In levels. Legible letters differ this much from their fill, even after downscaling. */
const MIN_LETTER_CONTRAST = 40;
/** Summed over the rows. A word interrupts the fill this often; a tray or a pen, once in each row. */
const MIN_STROKE_COUNT = 9;

function isSameSide(inner: Side, outer: Side): boolean {
	return (
		Math.abs(getSignedDistance(outer.line, inner.start.point)) <= MAX_SAME_SIDE_DISTANCE &&
		Math.abs(getSignedDistance(outer.line, inner.end.point)) <= MAX_SAME_SIDE_DISTANCE
	);
}

/** The banner-shaped strip that `outer` adds to one side of `inner`, or null. */
function findAddedStrip(inner: CandidateQuad, outer: CandidateQuad): Quad | null {
	const movedSides = inner.sides.filter(
		(side) => !outer.sides.some((outerSide) => isSameSide(side, outerSide)),
	);
	const addedSides = outer.sides.filter(
		(outerSide) => !inner.sides.some((side) => isSameSide(side, outerSide)),
	);
	if (movedSides.length !== 1 || addedSides.length !== 1) return null;
	const { line, start, end } = movedSides[0];
	const { start: outerStart, end: outerEnd } = addedSides[0];
	const pageDepth = Math.max(...inner.corners.map((corner) => getSignedDistance(line, corner)));
	const depths = [outerStart, outerEnd].map(
		({ point }) => -getSignedDistance(line, point) / pageDepth,
	);
	const minDepth = Math.min(...depths);
	const isBannerShaped =
		minDepth >= MIN_BANNER_DEPTH &&
		Math.max(...depths) <= Math.min(MAX_BANNER_DEPTH, MAX_DEPTH_RATIO * minDepth);
	return isBannerShaped ? [start.point, end.point, outerEnd.point, outerStart.point] : null;
}

function hasLettersOnFill({ width, height, luminance }: ColorPlanes, strip: Quad): boolean {
	const points = getLatticePoints(strip, BANNER_COLUMN_COUNT, BANNER_ROW_COUNT);
	const levels = points
		.slice(points.length / 3, (2 * points.length) / 3)
		.filter(({ x, y }) => x >= 0 && y >= 0 && x < width && y < height)
		.map(({ x, y }) => luminance[Math.floor(y) * width + Math.floor(x)]);
	if (levels.length === 0) return false;
	const fillLevel = Int16Array.from(levels).sort()[Math.floor(levels.length / 2)];
	const deviations = levels.map((level) => Math.abs(level - fillLevel));
	const fillCount = deviations.filter((deviation) => deviation < MAX_FILL_DEVIATION).length;
	const isInk = deviations.map((deviation) => deviation > MIN_LETTER_CONTRAST);
	const strokeCount = isInk.filter((value, index) => value && !isInk[index - 1]).length;
	return (
		fillLevel <= MAX_FILL_LUMINANCE &&
		fillCount >= MIN_FILL_FRACTION * levels.length &&
		strokeCount >= MIN_STROKE_COUNT
	);
}

/**
 * The scores take a dark banner along a page's edge for a frame. Returns the one of `candidates`
 * that is `page` with such a banner, which is told from a frame by the letters on it.
 */
export function findPageWithBanner(
	page: CandidateQuad,
	candidates: readonly CandidateQuad[],
	planes: ColorPlanes,
): CandidateQuad | undefined {
	return candidates.find((candidate) => {
		if (candidate.outlineScore < MIN_OUTLINE_RATIO * page.outlineScore) return false;
		if (candidate.borderCount > page.borderCount) return false;
		const strip = findAddedStrip(page, candidate);
		return strip !== null && hasLettersOnFill(planes, strip);
	});
}
