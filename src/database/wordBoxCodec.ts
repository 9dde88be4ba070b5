import type { WordBox } from "@/domain/models";

/** Stored coordinates are whole thousandths of the image: 2.4 px at most. */
const COORDINATE_SCALE = 1000;

type StoredWordBox = [text: string, x: number, y: number, width: number, height: number];

export function encodeWordBoxes(wordBoxes: readonly WordBox[]): string {
	return JSON.stringify(
		wordBoxes.map(({ text, x, y, width, height }) => [
			text,
			...[x, y, width, height].map((fraction) => Math.round(fraction * COORDINATE_SCALE)),
		]),
	);
}

export function decodeWordBoxes(json: string): WordBox[] {
	const storedBoxes: StoredWordBox[] = JSON.parse(json);
	return storedBoxes.map(([text, x, y, width, height]) => ({
		text,
		x: x / COORDINATE_SCALE,
		y: y / COORDINATE_SCALE,
		width: width / COORDINATE_SCALE,
		height: height / COORDINATE_SCALE,
	}));
}
