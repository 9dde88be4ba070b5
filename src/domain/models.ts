export const ENHANCE_MODES = ["original", "whiteboard", "greyscale"] as const;
export type EnhanceMode = (typeof ENHANCE_MODES)[number];

export const OCR_STATUSES = ["pending", "done", "failed", "empty"] as const;
export type OcrStatus = (typeof OCR_STATUSES)[number];

export const AI_RESULT_KINDS = ["summary", "todos"] as const;
export type AiResultKind = (typeof AI_RESULT_KINDS)[number];

/** A rectangle in fractions (0 to 1) of the image's width and height. */
export interface Box {
	x: number;
	y: number;
	width: number;
	height: number;
}

/** A recognised word and its position on the stored image. */
export interface WordBox extends Box {
	text: string;
}

/** Timestamps are epoch milliseconds. Paths are relative to the document directory. */
export interface Entry {
	id: string;
	title: string;
	/** Once true, recognition no longer sets the title. */
	titleEdited: boolean;
	imagePath: string;
	thumbPath: string;
	width: number;
	height: number;
	enhanceMode: EnhanceMode;
	categoryId: string | null;
	ocrText: string;
	ocrStatus: OcrStatus;
	/** While true, recognition does not overwrite `ocrText`. */
	ocrEdited: boolean;
	wordBoxes: WordBox[];
	createdAt: number;
	updatedAt: number;
}

export interface Category {
	id: string;
	name: string;
	/** `#RRGGBB`. */
	colour: string;
	sortOrder: number;
}

export interface Tag {
	id: string;
	name: string;
}

export type WithEntryCount<Label> = Label & { entryCount: number };

export interface EntryDetail extends Entry {
	category: Category | null;
	/** In the order they were added. */
	tags: Tag[];
}

/** Only completed requests are stored, so a result needs no status. */
export interface AiResult {
	id: string;
	entryId: string;
	kind: AiResultKind;
	summaryText: string | null;
	/** True once the user has ticked, edited or deleted one of its to-dos. */
	edited: boolean;
	createdAt: number;
}

export interface Todo {
	id: string;
	aiResultId: string;
	text: string;
	done: boolean;
	position: number;
}
