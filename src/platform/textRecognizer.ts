/** In pixels of the recognised image. */
export interface PixelBox {
	x: number;
	y: number;
	width: number;
	height: number;
}

export interface RecognizedWord {
	text: string;
	/** Null when the engine reports no position. */
	box: PixelBox | null;
}

export interface RecognizedLine extends RecognizedWord {
	words: RecognizedWord[];
}

export interface TextRecognizer {
	/** Resolves to the lines in the engine's own order, which need not be reading order. */
	recognizeText(imageUri: string): Promise<RecognizedLine[]>;
}
