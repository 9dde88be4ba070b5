import type { BoardLine } from "./drawBoard";

export interface BoardDrawing {
	lines: readonly BoardLine[];
	isPortrait?: boolean;
}

export interface SampleBoard extends BoardDrawing {
	title: string;
	ageInDays: number;
	category?: string;
	tags?: readonly string[];
	/** The recognised text, where it differs from `lines`. */
	ocrText?: string;
	summary?: string;
	todos?: readonly string[];
}

export interface SampleArchive {
	/** In sort order. */
	categoryNames: readonly string[];
	/** Newest first. */
	boards: readonly SampleBoard[];
}
