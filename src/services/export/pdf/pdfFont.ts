import fontkit, { type Subset } from "@pdf-lib/fontkit";
import {
	mergeUint8Arrays,
	type PDFContext,
	PDFHexString,
	type PDFRef,
	PDFString,
	toHexStringOfMinLength,
} from "pdf-lib";

const GLYPH_UNITS_PER_EM = 1000;
const SPACE_CODE_POINT = 0x20;
const SYMBOLIC_FONT_FLAG = 4;
/** The CMap format allows 100 mappings in a block. */
const MAPPINGS_PER_BLOCK = 100;

/**
 * A subset font that gives every character its own code. A character that the font lacks is blank
 * but still extracts, which makes invisible text searchable in any script. With pdf-lib's
 * `embedFont`, all such characters share one code.
 */
export interface PdfFont {
	ref: PDFRef;
	hasGlyphs(text: string): boolean;
	/** The width at font size 1. */
	measureText(text: string): number;
	encodeText(text: string): PDFHexString;
	/** Adds the font to the document. Call it after the last `encodeText`. */
	embedFont(): Promise<void>;
}

interface FontCharacter {
	text: string;
	/** The character identifier, as four hexadecimal digits. */
	code: string;
	hasGlyph: boolean;
	subsetGlyphId: number;
	width: number;
}

function encodeSubset(subset: Subset): Promise<Uint8Array> {
	const chunks: Uint8Array[] = [];
	return new Promise((resolve) => {
		subset
			.encodeStream()
			.on("data", (chunk) => chunks.push(chunk))
			.on("end", () => resolve(mergeUint8Arrays(chunks)));
	});
}

function createUnicodeMap(characters: readonly FontCharacter[]): string {
	const mappings = characters.map(({ code, text }) => {
		const codeUnits = text.split("").map((unit) => toHexStringOfMinLength(unit.charCodeAt(0), 4));
		return `<${code}> <${codeUnits.join("")}>`;
	});
	const blocks: string[] = [];
	for (let start = 0; start < mappings.length; start += MAPPINGS_PER_BLOCK) {
		const block = mappings.slice(start, start + MAPPINGS_PER_BLOCK);
		blocks.push(`${block.length} beginbfchar\n${block.join("\n")}\nendbfchar`);
	}
	return [
		"/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
		"/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
		"/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
		"1 begincodespacerange <0000> <FFFF> endcodespacerange",
		...blocks,
		"endcmap CMapName currentdict /CMap defineresource pop end end",
	].join("\n");
}

/** Big-endian glyph ids, indexed by character identifier. Identifier 0 is reserved. */
function createGlyphMap(characters: readonly FontCharacter[]): Uint8Array {
	const view = new DataView(new ArrayBuffer(2 * (characters.length + 1)));
	for (const [index, { subsetGlyphId }] of characters.entries()) {
		view.setUint16(2 * (index + 1), subsetGlyphId);
	}
	return new Uint8Array(view.buffer);
}

export function createPdfFont(context: PDFContext, trueTypeBytes: Uint8Array): PdfFont {
	const font = fontkit.create(trueTypeBytes);
	const subset = font.createSubset();
	const characterByText = new Map<string, FontCharacter>();
	const ref = context.nextRef();
	const toGlyphUnits = (length: number): number =>
		Math.round((length * GLYPH_UNITS_PER_EM) / font.unitsPerEm);

	function getCharacter(text: string): FontCharacter {
		const knownCharacter = characterByText.get(text);
		if (knownCharacter) return knownCharacter;
		const codePoint = text.codePointAt(0) ?? SPACE_CODE_POINT;
		const hasGlyph = font.hasGlyphForCodePoint(codePoint);
		const glyph = font.glyphForCodePoint(hasGlyph ? codePoint : SPACE_CODE_POINT);
		const character = {
			text,
			code: toHexStringOfMinLength(characterByText.size + 1, 4),
			hasGlyph,
			subsetGlyphId: subset.includeGlyph(glyph),
			width: hasGlyph ? toGlyphUnits(glyph.advanceWidth) : GLYPH_UNITS_PER_EM,
		};
		characterByText.set(text, character);
		return character;
	}

	async function embedFont(): Promise<void> {
		const characters = [...characterByText.values()];
		const fontName = `SUBSET+${font.postscriptName}`;
		const fontFile = await encodeSubset(subset);
		const { minX, minY, maxX, maxY } = font.bbox;
		const descriptor = context.obj({
			Type: "FontDescriptor",
			FontName: fontName,
			Flags: SYMBOLIC_FONT_FLAG,
			FontBBox: [minX, minY, maxX, maxY].map(toGlyphUnits),
			ItalicAngle: font.italicAngle,
			Ascent: toGlyphUnits(font.ascent),
			Descent: toGlyphUnits(font.descent),
			CapHeight: toGlyphUnits(font.capHeight || font.ascent),
			StemV: 0,
			FontFile2: context.register(context.flateStream(fontFile, { Length1: fontFile.length })),
		});
		const descendantFont = context.obj({
			Type: "Font",
			Subtype: "CIDFontType2",
			BaseFont: fontName,
			CIDSystemInfo: {
				Registry: PDFString.of("Adobe"),
				Ordering: PDFString.of("Identity"),
				Supplement: 0,
			},
			FontDescriptor: context.register(descriptor),
			CIDToGIDMap: context.register(context.stream(createGlyphMap(characters))),
			W: [1, characters.map(({ width }) => width)],
		});
		const compositeFont = context.obj({
			Type: "Font",
			Subtype: "Type0",
			BaseFont: fontName,
			Encoding: "Identity-H",
			DescendantFonts: [context.register(descendantFont)],
			ToUnicode: context.register(context.flateStream(createUnicodeMap(characters))),
		});
		context.assign(ref, compositeFont);
	}

	return {
		ref,
		embedFont,
		hasGlyphs: (text) => Array.from(text).every((character) => getCharacter(character).hasGlyph),
		measureText(text) {
			let width = 0;
			for (const character of text) width += getCharacter(character).width;
			return width / GLYPH_UNITS_PER_EM;
		},
		encodeText(text) {
			let codes = "";
			for (const character of text) codes += getCharacter(character).code;
			return PDFHexString.of(codes);
		},
	};
}
