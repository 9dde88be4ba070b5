import type { RecognitionResult, TextElement } from "expo-mlkit-ocr";
import type { RecognizedLine, RecognizedWord } from "../textRecognizer";

/** Despite its type, `boundingBox` is `{}` when ML Kit reports no position. */
function mapElement({ text, boundingBox }: TextElement): RecognizedWord {
	return { text, box: boundingBox.width > 0 && boundingBox.height > 0 ? boundingBox : null };
}

export function mapRecognitionResult({ blocks }: RecognitionResult): RecognizedLine[] {
	return blocks
		.flatMap((block) => block.lines)
		.map((line) => ({ ...mapElement(line), words: line.elements.map(mapElement) }));
}
