import type { Size } from "@/domain/geometry/quad";
import type { ShapingStyle } from "@/imaging/textShaper";

// Lengths are in points.

export const A4_PORTRAIT: Size = { width: 595.28, height: 841.89 };
export const A4_LANDSCAPE: Size = { width: A4_PORTRAIT.height, height: A4_PORTRAIT.width };
export const PAGE_MARGIN = 48;
export const BLOCK_GAP = 14;
export const FRAME_COLOR = "#D5D4CE";
export const FRAME_WIDTH = 0.75;

export interface TextStyle extends ShapingStyle {
	maxLineCount: number;
}

function createTextStyle(fontSize: number, color: string, maxLineCount: number): TextStyle {
	// Tall enough for the stacked marks of Arabic, Devanagari and Thai.
	const lineHeight = fontSize * 1.6;
	return { fontSize, color, maxLineCount, lineHeight, baselineOffset: fontSize * 1.15 };
}

// The line counts fit the longest title and 20 tags in full-width characters. They cut only
// text in wider glyphs, which would push the image off its page.
export const TITLE_STYLE = createTextStyle(18, "#111216", 5);
export const CAPTION_STYLE = createTextStyle(9, "#64656C", 14);
export const BODY_STYLE = createTextStyle(11, "#111216", Number.POSITIVE_INFINITY);
