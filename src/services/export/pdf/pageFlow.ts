import { containsRightToLeftText } from "@/domain/export/textDirection";
import { wrapText } from "@/domain/export/wrapText";
import type { Size } from "@/domain/geometry/quad";
import type { ShapedLine, TextShaper } from "@/imaging/textShaper";
import { addPdfPage, type PdfFile, type PdfPage, type Rectangle } from "./pdfPage";
import { CAPTION_STYLE, PAGE_MARGIN, type TextStyle } from "./pdfStyles";

/** Combining marks and joiners, which need glyph positioning. */
const SHAPING_CHARACTER = /[\p{M}\p{Cf}]/u;

export interface FlowContext extends PdfFile {
	loadTextShaper(): Promise<TextShaper>;
	/** Called after each line, with the number of UTF-16 code units in it. */
	onLineWritten(length: number): Promise<void>;
}

/** Writes from the top of a new page downwards, and continues on further pages of the same size. */
export interface PageFlow {
	writeText(text: string, style: TextStyle): Promise<void>;
	addGap(height: number): void;
	getPage(): PdfPage;
	/** The part of the current page that is still empty. */
	getFreeArea(): Rectangle;
	finishPage(): Promise<void>;
}

function splitParagraphs(text: string): string[] {
	return text
		.normalize("NFC")
		.replaceAll("\t", "    ")
		.split(/\r\n|[\n\r\u2028\u2029]/)
		.map((paragraph) => paragraph.trimEnd())
		.filter((paragraph, index, paragraphs) => paragraph !== "" || paragraphs[index - 1] !== "");
}

export function startPageFlow(context: FlowContext, pageSize: Size): PageFlow {
	const { document, font } = context;
	const width = pageSize.width - 2 * PAGE_MARGIN;
	const bottom = pageSize.height - PAGE_MARGIN;
	let page = addPdfPage(context, pageSize);
	let top = PAGE_MARGIN;

	function needsShaping(text: string): boolean {
		return !font.hasGlyphs(text) || SHAPING_CHARACTER.test(text) || containsRightToLeftText(text);
	}

	async function layOutParagraph(
		paragraph: string,
		style: TextStyle,
	): Promise<Iterable<string | ShapedLine>> {
		if (!needsShaping(paragraph)) {
			return wrapText(paragraph, width / style.fontSize, font.measureText);
		}
		return (await context.loadTextShaper()).shapeParagraph(paragraph, style, width);
	}

	async function drawShapedLine(line: ShapedLine, style: TextStyle): Promise<void> {
		if (!needsShaping(line.text)) {
			// Skia wrapped the line with kerning, so it would be wider without.
			page.drawText(line.text, style, PAGE_MARGIN + line.left, top, width - line.left);
			return;
		}
		const height = style.lineHeight;
		const image = await document.embedJpg(line.renderJpeg());
		await page.drawImage(image, { left: PAGE_MARGIN + line.left, top, width: line.width, height });
		for (const word of line.listWords()) {
			const area = { left: PAGE_MARGIN + word.left, top, width: word.width, height };
			page.drawInvisibleText(word.text, area);
		}
	}

	async function finishPage(): Promise<void> {
		const pageNumber = String(document.getPageCount());
		const left = PAGE_MARGIN + width - font.measureText(pageNumber) * CAPTION_STYLE.fontSize;
		page.drawText(pageNumber, CAPTION_STYLE, left, bottom + CAPTION_STYLE.lineHeight / 2);
		await page.finishPage();
	}

	async function writeLine(line: string | ShapedLine, style: TextStyle): Promise<void> {
		if (top + style.lineHeight > bottom) {
			await finishPage();
			page = addPdfPage(context, pageSize);
			top = PAGE_MARGIN;
		}
		if (typeof line === "string") page.drawText(line, style, PAGE_MARGIN, top);
		else await drawShapedLine(line, style);
		top += style.lineHeight;
		await context.onLineWritten(typeof line === "string" ? line.length : line.text.length);
	}

	return {
		async writeText(text, style) {
			let lineCount = 0;
			for (const paragraph of splitParagraphs(text)) {
				for (const line of await layOutParagraph(paragraph, style)) {
					if (++lineCount > style.maxLineCount) return;
					await writeLine(line, style);
				}
			}
		},
		addGap(height) {
			top += height;
		},
		getPage: () => page,
		getFreeArea: () => ({ left: PAGE_MARGIN, top, width, height: bottom - top }),
		finishPage,
	};
}
