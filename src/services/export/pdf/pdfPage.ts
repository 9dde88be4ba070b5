import {
	beginText,
	concatTransformationMatrix,
	drawObject,
	endText,
	type PDFDocument,
	type PDFImage,
	PDFName,
	type PDFOperator,
	popGraphicsState,
	pushGraphicsState,
	type RGB,
	rectangle,
	rgb,
	setFillingColor,
	setFontAndSize,
	setLineWidth,
	setStrokingColor,
	setTextMatrix,
	setTextRenderingMode,
	showText,
	stroke,
	TextRenderingMode,
} from "pdf-lib";
import { convertToVisualOrder } from "@/domain/export/textDirection";
import type { Point, Size } from "@/domain/geometry/quad";
import type { PdfFont } from "./pdfFont";
import type { PdfOutput } from "./pdfOutput";
import { FRAME_COLOR, FRAME_WIDTH, type TextStyle } from "./pdfStyles";

const FONT_NAME = PDFName.of("Text");
/** Fractions of a word's height, which make a reader's selection cover the word. */
const INVISIBLE_FONT_SIZE = 0.86;
const INVISIBLE_BASELINE = 0.8;

/** In points from the top left corner of the page. */
export interface Rectangle extends Size {
	left: number;
	top: number;
}

export interface PdfFile {
	document: PDFDocument;
	font: PdfFont;
	output: PdfOutput;
}

export interface PdfPage extends Size {
	/** Draws one line, all of whose characters the font has, and narrows it to `maxWidth`. */
	drawText(text: string, style: TextStyle, left: number, top: number, maxWidth?: number): void;
	/** Stretches searchable text over `area`. */
	drawInvisibleText(text: string, area: Rectangle): void;
	/** Writes `image` to the file, so an image can be drawn only once. */
	drawImage(image: PDFImage, area: Rectangle): Promise<void>;
	drawFrame(area: Rectangle): void;
	finishPage(): Promise<void>;
}

function parseColor(hexColor: string): RGB {
	const readChannel = (start: number): number =>
		Number.parseInt(hexColor.slice(start, start + 2), 16) / 255;
	return rgb(readChannel(1), readChannel(3), readChannel(5));
}

/** pdf-lib would write up to 17 digits of each number. */
function roundLength(points: number): number {
	return Math.round(points * 100) / 100;
}

export function addPdfPage({ document, font, output }: PdfFile, size: Size): PdfPage {
	const page = document.addPage([size.width, size.height]);
	page.node.setFontDictionary(FONT_NAME, font.ref);
	const operators: PDFOperator[] = [];

	/** Returns the x, y, width and height of `area`, with the origin at the bottom left. */
	function convertToPageSpace({ left, top, width, height }: Rectangle): number[] {
		return [left, size.height - top - height, width, height].map(roundLength);
	}

	function pushText(text: string, mode: TextRenderingMode, scale: Size, origin: Point): void {
		const [width, height, x, y] = [scale.width, scale.height, origin.x, size.height - origin.y].map(
			roundLength,
		);
		operators.push(
			beginText(),
			setFontAndSize(FONT_NAME, 1),
			setTextRenderingMode(mode),
			setTextMatrix(width, 0, 0, height, x, y),
			showText(font.encodeText(text)),
			endText(),
		);
	}

	return {
		...size,
		drawText(text, { fontSize, baselineOffset, color }, left, top, maxWidth = size.width) {
			operators.push(setFillingColor(parseColor(color)));
			const scale = {
				width: Math.min(fontSize, maxWidth / font.measureText(text)),
				height: fontSize,
			};
			pushText(text, TextRenderingMode.Fill, scale, { x: left, y: top + baselineOffset });
		},
		drawInvisibleText(text, { left, top, width, height }) {
			const scale = {
				width: width / (font.measureText(text) || 1),
				height: height * INVISIBLE_FONT_SIZE,
			};
			const origin = { x: left, y: top + height * INVISIBLE_BASELINE };
			// The space separates words for readers that do not infer it from their positions.
			pushText(`${convertToVisualOrder(text)} `, TextRenderingMode.Invisible, scale, origin);
		},
		async drawImage(image, area) {
			const [x, y, width, height] = convertToPageSpace(area);
			operators.push(
				pushGraphicsState(),
				concatTransformationMatrix(width, 0, 0, height, x, y),
				drawObject(page.node.newXObject("Image", image.ref)),
				popGraphicsState(),
			);
			await image.embed();
			await output.flushObject(image.ref);
		},
		drawFrame(area) {
			const [x, y, width, height] = convertToPageSpace(area);
			operators.push(
				setStrokingColor(parseColor(FRAME_COLOR)),
				setLineWidth(FRAME_WIDTH),
				rectangle(x, y, width, height),
				stroke(),
			);
		},
		async finishPage() {
			// Not compressed: deflating in JavaScript is slow, and the page's image dwarfs the saving.
			const contentRef = document.context.register(document.context.stream(operators.join("\n")));
			page.node.addContentStream(contentRef);
			await output.flushObject(contentRef);
		},
	};
}
