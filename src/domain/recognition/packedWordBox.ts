import type { WordBox } from "../models";

/** Whole thousandths of the image: 2.4 px at most. */
const COORDINATE_SCALE = 1000;

/** The form in the database and in backups. A change needs a migration and a new format version. */
export type PackedWordBox = [text: string, x: number, y: number, width: number, height: number];

export function packWordBox({ text, x, y, width, height }: WordBox): PackedWordBox {
	return [
		text,
		Math.round(x * COORDINATE_SCALE),
		Math.round(y * COORDINATE_SCALE),
		Math.round(width * COORDINATE_SCALE),
		Math.round(height * COORDINATE_SCALE),
	];
}

export function unpackWordBox([text, x, y, width, height]: PackedWordBox): WordBox {
	return {
		text,
		x: x / COORDINATE_SCALE,
		y: y / COORDINATE_SCALE,
		width: width / COORDINATE_SCALE,
		height: height / COORDINATE_SCALE,
	};
}
