import type { Size } from "@/domain/geometry/quad";

/** Offsets are in points from the viewport's centre. */
export interface Offset {
	x: number;
	y: number;
}

/** The content is scaled about its centre, which is then moved by the offset. */
export interface ZoomTransform extends Offset {
	scale: number;
}

export interface ZoomLayout {
	viewport: Size;
	/** At scale 1. */
	content: Size;
}

export const MIN_SCALE = 1;
export const MAX_SCALE = 8;

/** The largest size with the proportions of `image` that fits in `viewport`. */
export function fitImage(image: Size, viewport: Size): Size {
	const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
	return { width: image.width * scale, height: image.height * scale };
}

function clampValue(value: number, min: number, max: number): number {
	"worklet";
	return Math.min(Math.max(value, min), max);
}

/** How far the content can move before its edge enters the viewport. */
export function getMaxOffset(scale: number, { viewport, content }: ZoomLayout): Offset {
	"worklet";
	return {
		x: Math.max(0, (content.width * scale - viewport.width) / 2),
		y: Math.max(0, (content.height * scale - viewport.height) / 2),
	};
}

export function clampOffset({ scale, x, y }: ZoomTransform, layout: ZoomLayout): ZoomTransform {
	"worklet";
	const max = getMaxOffset(scale, layout);
	return { scale, x: clampValue(x, -max.x, max.x), y: clampValue(y, -max.y, max.y) };
}

/** Changes the scale while the content under `focus` stays there, as far as the edges allow. */
export function zoomAtPoint(
	transform: ZoomTransform,
	requestedScale: number,
	focus: Offset,
	layout: ZoomLayout,
): ZoomTransform {
	"worklet";
	const scale = clampValue(requestedScale, MIN_SCALE, MAX_SCALE);
	const ratio = scale / transform.scale;
	return clampOffset(
		{
			scale,
			x: focus.x - (focus.x - transform.x) * ratio,
			y: focus.y - (focus.y - transform.y) * ratio,
		},
		layout,
	);
}
