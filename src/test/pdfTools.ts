import { execFileSync } from "node:child_process";

// These call Poppler, a reader that shares no code with the app's writer.

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const WORD_ELEMENT = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)<\/word>/g;

function runPoppler(command: string, pdf: Uint8Array, commandArguments: string[]): Buffer {
	return execFileSync(command, commandArguments, { input: pdf, maxBuffer: MAX_OUTPUT_BYTES });
}

/** The text of each page, without the direction marks that Poppler adds. */
export function extractPageTexts(pdf: Uint8Array): string[] {
	const text = runPoppler("pdftotext", pdf, ["-", "-"]).toString();
	return text
		.replace(/[\u202A-\u202E]/g, "")
		.split("\f")
		.slice(0, -1);
}

/** In points from the top left corner of the page. */
export interface PdfWord {
	text: string;
	left: number;
	top: number;
	right: number;
	bottom: number;
}

/** The words from `firstPageNumber`, which counts from 1, to the end. */
export function extractWords(pdf: Uint8Array, firstPageNumber: number): PdfWord[] {
	const html = runPoppler("pdftotext", pdf, [
		"-bbox",
		"-f",
		String(firstPageNumber),
		"-",
		"-",
	]).toString();
	return Array.from(html.matchAll(WORD_ELEMENT), (match) => {
		const [left, top, right, bottom] = match.slice(1, 5).map(Number);
		return { text: match[5], left, top, right, bottom };
	});
}

/** One page at one pixel per point, as a greyscale PGM file. `pageNumber` counts from 1. */
export function renderPage(pdf: Uint8Array, pageNumber: number): Buffer {
	const page = String(pageNumber);
	return runPoppler("pdftoppm", pdf, ["-gray", "-r", "72", "-f", page, "-l", page, "-"]);
}
