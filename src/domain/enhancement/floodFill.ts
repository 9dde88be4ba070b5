import type { Plane } from "./planes";

/**
 * Grows the pixels whose `mask` is 0, breadth first. A neighbour joins them, and is cleared in
 * `mask`, when `visitNeighbor` returns true for it.
 */
export function floodFill(
	mask: Plane,
	width: number,
	visitNeighbor: (index: number, neighborIndex: number) => boolean,
): void {
	const queue: number[] = [];
	for (let index = 0; index < mask.length; index++) if (mask[index] === 0) queue.push(index);

	function growInto(index: number, neighborIndex: number): void {
		if (mask[neighborIndex] === 0 || !visitNeighbor(index, neighborIndex)) return;
		mask[neighborIndex] = 0;
		queue.push(neighborIndex);
	}

	for (const index of queue) {
		if (index % width > 0) growInto(index, index - 1);
		if (index % width < width - 1) growInto(index, index + 1);
		if (index >= width) growInto(index, index - width);
		if (index + width < mask.length) growInto(index, index + width);
	}
}
