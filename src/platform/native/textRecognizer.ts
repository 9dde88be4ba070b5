import { recognizeText } from "expo-mlkit-ocr";
import type { TextRecognizer } from "../textRecognizer";
import { mapRecognitionResult } from "./recognitionResult";

/** Apple Vision on iOS and the bundled ML Kit model on Android. Both work offline. */
export const textRecognizer: TextRecognizer = {
	recognizeText: async (imageUri) => mapRecognitionResult(await recognizeText(imageUri)),
};
