import { PDFDocument } from "pdf-lib";
import type { DocumentLabels } from "@/domain/export/note";
import type { EntryDetail } from "@/domain/models";
import type { TextShaper } from "@/imaging/textShaper";
import { writeImagePage, writeTextPages } from "./entryPages";
import type { FlowContext } from "./pageFlow";
import { createPdfFont } from "./pdfFont";
import { openPdfOutput } from "./pdfOutput";

const CREATOR_NAME = "Wipeproof";

export interface PdfRequest {
	title: string;
	/** One entry gets an image page and text pages; several get one image page each. */
	entries: readonly EntryDetail[];
	labels: DocumentLabels;
	fontBytes: Uint8Array;
	/** Called for each paragraph that the font cannot draw by itself. */
	loadTextShaper(): Promise<TextShaper>;
	/** Resolves to null when the image is missing. */
	readImage(entry: EntryDetail): Promise<Uint8Array | null>;
	writeBytes(bytes: Uint8Array): Promise<void>;
	/** Receives the number of finished entries, which may be fractional. Rejecting stops the work. */
	reportProgress(completedCount: number): Promise<void>;
}

/** Resolves to the number of images that were missing or were not JPEGs. */
export async function renderPdf(request: PdfRequest): Promise<number> {
	const { entries, labels, reportProgress } = request;
	const document = await PDFDocument.create();
	document.setTitle(request.title);
	document.setCreator(CREATOR_NAME);

	let completedCount = 0;
	const context: FlowContext = {
		document,
		font: createPdfFont(document.context, request.fontBytes),
		output: await openPdfOutput(document.context, request.writeBytes),
		loadTextShaper: request.loadTextShaper,
		onLineWritten: () => reportProgress(completedCount),
	};

	let missingImageCount = 0;
	for (const entry of entries) {
		const jpeg = await request.readImage(entry);
		const image = jpeg && (await document.embedJpg(jpeg).catch(() => null));
		if (!image) missingImageCount++;
		await writeImagePage(context, entry, image, labels);
		completedCount++;
	}

	if (entries.length === 1) {
		const [entry] = entries;
		let writtenLength = 0;
		function onLineWritten(length: number): Promise<void> {
			writtenLength += length;
			return reportProgress(writtenLength / Math.max(writtenLength, entry.ocrText.length));
		}
		await writeTextPages({ ...context, onLineWritten }, entry, labels);
	}

	await context.font.embedFont();
	await context.output.finishFile();
	return missingImageCount;
}
