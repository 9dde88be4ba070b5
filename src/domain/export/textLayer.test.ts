import { createTextLayer } from "./textLayer";

const createBoxes = (...words) =>
	words.map((text, index) => ({ text, x: index / 10, y: 0.1, width: 0.1, height: 0.1 }));

it("keeps the recognised positions of unedited text", () => {
	const wordBoxes = createBoxes("buy", "milk", "buy", "eggs");
	expect(createTextLayer({ ocrText: "buy milk\nbuy eggs", wordBoxes })).toEqual(wordBoxes);
});

it("gives a corrected word the position of the misread one", () => {
	const layer = createTextLayer({ ocrText: "buy milk", wordBoxes: createBoxes("buy", "rnilk") });
	expect(layer).toEqual(createBoxes("buy", "milk"));
});

it("leaves out a word that the user removed", () => {
	const layer = createTextLayer({ ocrText: "pin", wordBoxes: createBoxes("pin", "1234") });
	expect(layer).toEqual(createBoxes("pin"));
});

it("includes words that the user added", () => {
	const layer = createTextLayer({ ocrText: "buy oat milk", wordBoxes: createBoxes("buy") });
	expect(layer.map(({ text }) => text)).toEqual(["buy", "oat milk"]);
});

it("fits 20,000 characters without positions inside the image", () => {
	const ocrText = `${"word ".repeat(3900)}${"x".repeat(500)}`;
	const layer = createTextLayer({ ocrText, wordBoxes: [] });
	expect(
		layer
			.map(({ text }) => text)
			.join("")
			.replaceAll(" ", ""),
	).toBe(ocrText.replaceAll(" ", ""));
	expect(layer[0].y).toBeCloseTo(0);
});
