import { createTextShaper, type TextShaper } from "@/imaging/textShaper";
import { type ExportJob, type ExportSummary, readEntries, readImage } from "./exportJob";

export async function writePdf(job: ExportJob): Promise<ExportSummary> {
	const { documentFiles, graphics, pdfFonts } = job.adapters;
	const { labels, reportProgress } = job;

	const entries = await readEntries(job);
	const title = entries.length === 1 ? entries[0].title : labels.collectionTitle;
	const fontBytes = await pdfFonts.loadEmbeddedFont();
	let imageByteCount = 0;
	for (const entry of entries)
		imageByteCount += (await documentFiles.getSize(entry.imagePath)) ?? 0;

	let textShaper: TextShaper | undefined;
	async function loadTextShaper(): Promise<TextShaper> {
		textShaper ??= createTextShaper(graphics, fontBytes, await pdfFonts.loadFallbackFonts());
		return textShaper;
	}

	// An inline require keeps the evaluation of pdf-lib and fontkit out of start-up.
	const { renderPdf }: typeof import("./pdf/renderPdf") = require("./pdf/renderPdf");
	try {
		const missingImageCount = await job.createFile(title, imageByteCount, (writeBytes) =>
			renderPdf({
				title,
				entries,
				labels,
				fontBytes,
				loadTextShaper,
				readImage: (entry) => readImage(documentFiles, entry),
				writeBytes,
				reportProgress,
			}),
		);
		return { missingImageCount };
	} finally {
		textShaper?.dispose();
	}
}
