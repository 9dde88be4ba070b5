import type { Box } from "../models";

/** Two lines share a row when this much of the shorter one's height lies within the other's. */
const MIN_VERTICAL_OVERLAP = 0.5;
/** Slanted lines have tall boxes. Lines that share more of their width than this are stacked. */
const MAX_HORIZONTAL_OVERLAP = 0.3;

function measureOverlap(
	start: number,
	length: number,
	otherStart: number,
	otherLength: number,
): number {
	const overlap = Math.min(start + length, otherStart + otherLength) - Math.max(start, otherStart);
	return overlap / Math.min(length, otherLength);
}

function fitsInRow(box: Box, rowBoxes: readonly Box[]): boolean {
	const isLevel = (other: Box): boolean =>
		measureOverlap(box.y, box.height, other.y, other.height) >= MIN_VERTICAL_OVERLAP;
	const isStacked = (other: Box): boolean =>
		measureOverlap(box.x, box.width, other.x, other.width) > MAX_HORIZONTAL_OVERLAP;
	return rowBoxes.some(isLevel) && !rowBoxes.some(isStacked);
}

/** Groups `lines` into rows, top to bottom and left to right. Lines without a box come last. */
export function groupIntoRows<Line extends { box: Box | null }>(lines: readonly Line[]): Line[][] {
	type PositionedLine = Line & { box: Box };
	const positionedLines = lines
		.filter((line): line is PositionedLine => line.box !== null)
		.sort(({ box }, { box: other }) => box.y + box.height / 2 - (other.y + other.height / 2));

	const rows: PositionedLine[][] = [];
	for (const line of positionedLines) {
		const lastRow = rows.at(-1) ?? [];
		const rowBoxes = lastRow.map(({ box }) => box);
		if (fitsInRow(line.box, rowBoxes)) lastRow.push(line);
		else rows.push([line]);
	}
	return [
		...rows.map((row) => row.sort((line, other) => line.box.x - other.box.x)),
		...lines.filter((line) => line.box === null).map((line) => [line]),
	];
}
