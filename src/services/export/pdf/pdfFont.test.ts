import fontkit from "@pdf-lib/fontkit";
import {
	beginText,
	endText,
	moveText,
	PDFDocument,
	PDFName,
	setFontAndSize,
	showText,
} from "pdf-lib";
import { renderPage } from "@/test/pdfTools";
import { createTestAdapters } from "@/test/testAdapters";
import { createPdfFont } from "./pdfFont";

const COLUMN_COUNT = 80;
const CELL_SIZE = 20;

const loadFontBytes = () => createTestAdapters().pdfFonts.loadEmbeddedFont();

/** Draws each character in its own cell. */
function addCharacterGrid(document, font, characters) {
	const page = document.addPage([COLUMN_COUNT * CELL_SIZE, COLUMN_COUNT * CELL_SIZE]);
	page.node.setFontDictionary(PDFName.of("Grid"), font.ref);
	for (const [index, character] of characters.entries()) {
		page.pushOperators(
			beginText(),
			setFontAndSize("Grid", 12),
			moveText(
				(index % COLUMN_COUNT) * CELL_SIZE,
				Math.floor(index / COLUMN_COUNT) * CELL_SIZE + 5,
			),
			showText(font.encodeText(character)),
			endText(),
		);
	}
}

/** Renders `characters` with the subset, and with the complete font as pdf-lib embeds it. */
async function renderWithBothFonts(characters) {
	const fontBytes = await loadFontBytes();
	const document = await PDFDocument.create();
	document.registerFontkit(fontkit);
	const subsetFont = createPdfFont(document.context, fontBytes);
	addCharacterGrid(document, subsetFont, characters);
	addCharacterGrid(document, await document.embedFont(fontBytes), characters);
	await subsetFont.embedFont();
	const pdf = await document.save();
	return [renderPage(pdf, 1), renderPage(pdf, 2)];
}

// A subset changes its offset format with its size, so a small and a large one are checked.

it("draws a small subset exactly as the complete font does", async () => {
	const [subsetPage, completePage] = await renderWithBothFonts([..."plan→ship✓Łódźмолоко"]);
	expect(subsetPage.equals(completePage)).toBe(true);
});

it("draws every Latin, Greek and Cyrillic letter and symbol as the complete font does", async () => {
	const characters = fontkit
		.create(await loadFontBytes())
		.characterSet.map((codePoint) => String.fromCodePoint(codePoint))
		.filter((character) => /[\p{sc=Latn}\p{sc=Grek}\p{sc=Cyrl}\p{S}]/u.test(character));
	const [subsetPage, completePage] = await renderWithBothFonts(characters);
	expect(subsetPage.equals(completePage)).toBe(true);
});
