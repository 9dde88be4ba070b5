import { type Bbox, createWorker, OEM, type Worker } from "tesseract.js";
import type { RecognizedWord, TextRecognizer } from "@/platform/textRecognizer";

function startWorker(): Promise<Worker> {
	return createWorker("eng", OEM.LSTM_ONLY, {
		workerPath: "/vendor/worker.min.js",
		corePath: "/vendor/tesseract-core-simd-lstm.wasm.js",
		langPath: "/vendor",
		cacheMethod: "none",
		// Without a handler, a failed job both rejects and throws an uncaught error.
		errorHandler: () => {},
	});
}

function mapWord({ text, bbox }: { text: string; bbox: Bbox }): RecognizedWord {
	return {
		text: text.trim(),
		box: { x: bbox.x0, y: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 },
	};
}

/** Tesseract reads print and neat lettering. It is much weaker on handwriting than a phone. */
export function createTesseractRecognizer(): TextRecognizer {
	let workerPromise: Promise<Worker> | undefined;
	return {
		async recognizeText(imageUri) {
			workerPromise ??= startWorker();
			const worker = await workerPromise;
			// Tesseract's own diagnostics would be logged as console errors.
			await worker.setParameters({ debug_file: "/dev/null" });
			const { data } = await worker.recognize(imageUri, {}, { blocks: true });
			return (data.blocks ?? [])
				.flatMap((block) => block.paragraphs)
				.flatMap((paragraph) => paragraph.lines)
				.map((line) => ({ ...mapWord(line), words: line.words.map(mapWord) }));
		},
	};
}
