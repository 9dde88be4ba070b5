import { addChineseFallbackFont, exportFile } from "@/test/exportFixtures";
import { extractPageTexts, extractWords, renderPage } from "@/test/pdfTools";
import { openTestArchive, type TestArchive } from "@/test/testArchive";

let archive: TestArchive;

beforeEach(async () => {
	archive = await openTestArchive();
});

async function exportEntries(...fixtures) {
	const entries = [];
	for (const fixture of fixtures) entries.push(await archive.addEntry(fixture));
	return exportFile(archive, "pdf", entries);
}

const renderTextPage = async (ocrText) =>
	renderPage(await exportEntries({ ocrText, createdAt: 0 }), 2);

const createWordBox = (text, x, y) => ({ text, x, y, width: 0.25, height: 0.1 });

describe("pages", () => {
	it("gives one entry an image page and a text page", async () => {
		const pdf = await exportEntries({ title: "Shopping", ocrText: "buy milk\npay rent" });
		const pageTexts = extractPageTexts(pdf);
		expect(pageTexts).toHaveLength(2);
		expect(pageTexts[1]).toContain("buy milk\npay rent");
	});

	it("heads a page with the title, date, category and tags", async () => {
		const pdf = await exportEntries({ title: "Plan", categoryName: "Work", tagNames: ["q1"] });
		expect(extractPageTexts(pdf)[0]).toContain("Plan\nSat 9 Jan 2027 · 12:00 · Work · #q1");
	});

	it("says so on the text page when there is no text", async () => {
		const pdf = await exportEntries({ ocrText: "" });
		expect(extractPageTexts(pdf)[1]).toContain("This scan has no recognised text.");
	});

	it("gives several entries one page each, in the order given", async () => {
		const pdf = await exportEntries({ title: "Two" }, { title: "Three" }, { title: "One" });
		const titles = extractPageTexts(pdf).map((text) => text.split("\n")[0]);
		expect(titles).toEqual(["Two", "Three", "One"]);
	});

	it.each(["W", "会", "﷽"])("keeps to one page with every field full of %s", async (character) => {
		addChineseFallbackFont(archive.adapters);
		const fullEntry = {
			title: character.repeat(120),
			categoryName: character.repeat(40),
			tagNames: Array.from({ length: 20 }, (_, index) => `${index}`.padEnd(30, character)),
			ocrText: character.repeat(20_000),
		};
		expect(extractPageTexts(await exportEntries(fullEntry, {}))).toHaveLength(2);
	});

	it("points every cross-reference at its object", async () => {
		const source = (await exportEntries({ ocrText: "buy milk" })).toString("latin1");
		const table = source.slice(Number(source.match(/startxref\n(\d+)/)[1]));
		const offsets = Array.from(table.matchAll(/^(\d{10}) 00000 n/gm), (match) => Number(match[1]));
		const objectOffsets = Array.from(source.matchAll(/^\d+ 0 obj$/gm), (match) => match.index);
		expect(offsets.sort((first, second) => first - second)).toEqual(objectOffsets);
	});

	it("adds under 20 KB to the image of one entry", async () => {
		const pdf = await exportEntries({ ocrText: "The quick brown fox jumps over the lazy dog" });
		expect(pdf.length).toBeLessThan(20_000);
	});
});

describe("images", () => {
	it("embeds the stored JPEG byte for byte", async () => {
		const entry = await archive.addEntry();
		const pdf = await exportFile(archive, "pdf", [entry]);
		expect(pdf.includes(await archive.adapters.documentFiles.readBytes(entry.imagePath))).toBe(
			true,
		);
	});

	it.each([
		["missing", (files, path) => files.delete(path)],
		["not a JPEG", (files, path) => files.set(path, new Uint8Array([1, 2, 3]))],
	])("marks the page of an image that is %s", async (_name, damageFile) => {
		const entries = [await archive.addEntry(), await archive.addEntry()];
		damageFile(archive.adapters.documentFiles.files, entries[0].imagePath);
		const pageTexts = extractPageTexts(await exportFile(archive, "pdf", entries));
		expect(pageTexts.map((text) => text.includes("Image missing"))).toEqual([true, false]);
	});
});

describe("text layer", () => {
	it("puts each word at its position on the image", async () => {
		const wordBoxes = [createWordBox("first", 0, 0), createWordBox("last", 0.75, 0.9)];
		const words = extractWords(await exportEntries({ ocrText: "first last", wordBoxes }, {}), 1);
		const [first, last] = ["first", "last"].map((text) => words.find((word) => word.text === text));
		const [imageWidth, imageHeight] = [last.right - first.left, last.bottom - first.top];
		expect(imageWidth / imageHeight).toBeCloseTo(4 / 3, 1);
		expect((first.right - first.left) / imageWidth).toBeCloseTo(0.25);
	});

	it("is invisible", async () => {
		const wordBoxes = [createWordBox("milk", 0.2, 0.2)];
		const withLayer = await exportEntries({ createdAt: 0, ocrText: "milk", wordBoxes });
		const withoutLayer = await exportEntries({ createdAt: 0 });
		expect(renderPage(withLayer, 1).equals(renderPage(withoutLayer, 1))).toBe(true);
	});

	it.each(["会议", "שלום", "🎉"])("makes %s searchable", async (text) => {
		const pdf = await exportEntries({ ocrText: text, wordBoxes: [createWordBox(text, 0, 0)] }, {});
		expect(extractPageTexts(pdf)[0]).toContain(text);
	});
});

describe("text pages", () => {
	it.each([
		"plan → ship ✓",
		"Łódź",
		"молоко",
		"会议 at noon",
		"שלום עולם",
		"مرحبا بالعالم",
		"नमस्ते दुनिया",
		"done 🎉 👩🏽‍💻 🇵🇱",
		"(a) \\ <b> /Name %",
	])("extracts %s", async (ocrText) => {
		expect(extractPageTexts(await exportEntries({ ocrText }))[1]).toContain(ocrText);
	});

	it("draws characters that the font lacks with the fallback fonts", async () => {
		addChineseFallbackFont(archive.adapters);
		// Blanks or replacement boxes would make the two pages equal.
		expect((await renderTextPage("会议")).equals(await renderTextPage("笔记"))).toBe(false);
	});

	it("starts right-to-left text at the right margin", async () => {
		const words = extractWords(await exportEntries({ ocrText: "שלום 42" }), 2);
		expect(words.find((word) => word.text === "42").left).toBeGreaterThan(450);
	});

	it.each([
		["words", "alpha beta gamma del ".repeat(1000)],
		["one long word", "x".repeat(20_000)],
		["kerned words after a Chinese one", `会议${"AVAWAY To ".repeat(2000)}`],
		["Chinese", "会议记录".repeat(5000)],
	])("wraps 20,000 characters of %s inside the margins and loses none", async (_name, text) => {
		addChineseFallbackFont(archive.adapters);
		const ocrText = text.slice(0, 20_000).trim();
		const pdf = await exportEntries({ ocrText });
		const textPages = extractPageTexts(pdf).slice(1).join("");
		expect(textPages.replace(/[\s\d]/g, "")).toContain(ocrText.replaceAll(" ", ""));
		const textPageWords = extractWords(pdf, 2);
		expect(Math.max(...textPageWords.map((word) => word.right))).toBeLessThan(548);
	});
});
