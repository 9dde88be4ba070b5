import { getContainScale, swapDimensions } from "@/domain/geometry/fitSize";
import type { Point, Size } from "@/domain/geometry/quad";

// The stage is the area of Adjust that shows the photo. `quarterTurns` is fractional while the
// photo turns. The worklets also run on the UI thread, and must be defined before their callers.

/** Keeps a handle on the photo's edge clear of the system's back gesture. */
const SIDE_MARGIN = 32;
/** Keeps it whole. */
const END_MARGIN = 18;

export interface StageLayout {
	size: Size;
	/** The photo's size on the stage, before any rotation. */
	photoSize: Size;
	/** The further scale that fits it when it lies on its side. */
	sidewaysScale: number;
}

/** While `knownPhoto` is undefined, the photo's frame is all the available space. */
export function createStageLayout(size: Size, knownPhoto: Size | undefined): StageLayout {
	const bounds = {
		width: size.width - 2 * SIDE_MARGIN,
		height: Math.max(1, size.height - 2 * END_MARGIN),
	};
	const photo = knownPhoto ?? bounds;
	const scale = getContainScale(photo, bounds);
	return {
		size,
		photoSize: { width: photo.width * scale, height: photo.height * scale },
		sidewaysScale: getContainScale(swapDimensions(photo), bounds) / scale,
	};
}

export function getRotationScale({ sidewaysScale }: StageLayout, quarterTurns: number): number {
	"worklet";
	return 1 + (sidewaysScale - 1) * Math.sin((quarterTurns * Math.PI) / 2) ** 2;
}

export function rotateVector({ x, y }: Point, quarterTurns: number): Point {
	"worklet";
	const sine = Math.sin((quarterTurns * Math.PI) / 2);
	const cosine = Math.cos((quarterTurns * Math.PI) / 2);
	return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Converts fractions of the photo to points from the stage's top-left. */
export function mapToStage(layout: StageLayout, quarterTurns: number, corner: Point): Point {
	"worklet";
	const { size, photoSize } = layout;
	const scale = getRotationScale(layout, quarterTurns);
	const offset = rotateVector(
		{
			x: (corner.x - 0.5) * photoSize.width * scale,
			y: (corner.y - 0.5) * photoSize.height * scale,
		},
		quarterTurns,
	);
	return { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y };
}

/** Moves `corner`, in fractions of the photo, by a `translation` in points on the stage. */
export function translateCorner(
	layout: StageLayout,
	quarterTurns: number,
	corner: Point,
	translation: Point,
): Point {
	"worklet";
	const scale = getRotationScale(layout, quarterTurns);
	const offset = rotateVector(translation, -quarterTurns);
	return {
		x: corner.x + offset.x / (layout.photoSize.width * scale),
		y: corner.y + offset.y / (layout.photoSize.height * scale),
	};
}
