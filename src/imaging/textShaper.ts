import type { LineMetrics, SkParagraph, SkTypefaceFontProvider } from "@shopify/react-native-skia";
import { isRightToLeftParagraph } from "@/domain/export/textDirection";
import type { Graphics } from "@/platform/graphics";
import { drawImage, encodeJpeg, withDisposal } from "./skiaImages";

const PRIMARY_FAMILY = "Primary";
/** 216 pixels per inch. */
const PIXELS_PER_POINT = 3;
/** Keeps the lines so far apart that the image of one never shows part of another. */
const HEIGHT_MULTIPLIER = 3;

/** Lengths are in points. */
export interface ShapingStyle {
	fontSize: number;
	lineHeight: number;
	/** The distance from the top of a line to its baseline. */
	baselineOffset: number;
	/** `#RRGGBB`. */
	color: string;
}

/** Text and its horizontal extent, in points from the left edge of the paragraph. */
export interface TextSpan {
	text: string;
	left: number;
	width: number;
}

/** Its methods are valid until the next line is requested. */
export interface ShapedLine extends TextSpan {
	listWords(): TextSpan[];
	/** Draws the line on white, `width` by `lineHeight` points. */
	renderJpeg(): Uint8Array;
}

/** Lays out any script with Skia: joining, reordering, line breaking and font fallback. */
export interface TextShaper {
	shapeParagraph(text: string, style: ShapingStyle, maxWidth: number): Iterable<ShapedLine>;
	dispose(): void;
}

function listWords(paragraph: SkParagraph, lineText: string, lineStart: number): TextSpan[] {
	return Array.from(lineText.matchAll(/\S+/g)).flatMap(({ 0: text, index }) => {
		const rects = paragraph.getRectsForRange(lineStart + index, lineStart + index + text.length);
		if (rects.length === 0) return [];
		const left = Math.min(...rects.map(({ x }) => x));
		const right = Math.max(...rects.map(({ x, width }) => x + width));
		return [{ text, left, width: right - left }];
	});
}

function renderLine(
	graphics: Graphics,
	paragraph: SkParagraph,
	metrics: LineMetrics,
	style: ShapingStyle,
): Uint8Array {
	const width = Math.max(1, Math.ceil(metrics.width * PIXELS_PER_POINT));
	const height = Math.ceil(style.lineHeight * PIXELS_PER_POINT);
	const image = drawImage(graphics, { width, height }, (canvas) => {
		canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
		paragraph.paint(canvas, -metrics.left, style.baselineOffset - metrics.baseline);
	});
	return withDisposal((track) => encodeJpeg(graphics, track(image)));
}

/** Prefers `primaryFont`, then `fallbackFonts` (which the shaper takes over), then the system's. */
export function createTextShaper(
	graphics: Graphics,
	primaryFont: Uint8Array,
	fallbackFonts: SkTypefaceFontProvider = graphics.Skia.TypefaceFontProvider.Make(),
): TextShaper {
	const { Skia, TextAlign, TextDirection } = graphics;
	const fallbackFamilies = Array.from({ length: fallbackFonts.countFamilies() }, (_, index) =>
		fallbackFonts.getFamilyName(index),
	);
	const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(primaryFont));
	if (!typeface) throw new Error("Skia could not parse primaryFont");
	fallbackFonts.registerFont(typeface, PRIMARY_FAMILY);

	function buildParagraph(text: string, { fontSize, color }: ShapingStyle): SkParagraph {
		const textDirection = isRightToLeftParagraph(text) ? TextDirection.RTL : TextDirection.LTR;
		return Skia.ParagraphBuilder.Make({ textDirection, textAlign: TextAlign.Start }, fallbackFonts)
			.pushStyle({
				color: Skia.Color(color),
				fontFamilies: [PRIMARY_FAMILY, ...fallbackFamilies],
				fontSize,
				heightMultiplier: HEIGHT_MULTIPLIER,
			})
			.addText(text)
			.build();
	}

	return {
		*shapeParagraph(text, style, maxWidth) {
			const paragraph = buildParagraph(text, style);
			try {
				paragraph.layout(maxWidth);
				for (const metrics of paragraph.getLineMetrics()) {
					const lineText = text.slice(metrics.startIndex, metrics.endExcludingWhitespaces);
					yield {
						text: lineText,
						left: metrics.left,
						width: metrics.width,
						listWords: () => listWords(paragraph, lineText, metrics.startIndex),
						renderJpeg: () => renderLine(graphics, paragraph, metrics, style),
					};
				}
			} finally {
				paragraph.dispose();
			}
		},
		dispose() {
			fallbackFonts.dispose();
			typeface.dispose();
		},
	};
}
