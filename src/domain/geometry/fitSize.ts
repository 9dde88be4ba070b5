import type { Size } from "./quad";

/** Reduces `size` to whole pixels with at most `longEdge` a side. It is never enlarged. */
export function fitToLongEdge({ width, height }: Size, longEdge: number): Size {
	const scale = Math.min(1, longEdge / Math.max(width, height));
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}

/** The factor by which `content` fits exactly inside `container`. */
export function getContainScale(content: Size, container: Size): number {
	return Math.min(container.width / content.width, container.height / content.height);
}

export function swapDimensions({ width, height }: Size): Size {
	return { width: height, height: width };
}
