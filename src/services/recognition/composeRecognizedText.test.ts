import { composeRecognizedText } from "./composeRecognizedText";

function createLine(text, x, y, width = 150, height = 40) {
	return { text, box: { x, y, width, height }, words: [] };
}

function composeLines(...lines) {
	return composeRecognizedText(lines, { width: 1000, height: 500 });
}

describe("composeRecognizedText", () => {
	it("puts lines in reading order and takes the first as the title", () => {
		expect(
			composeLines(
				createLine("rent", 20, 200),
				createLine("900", 600, 204),
				createLine("Budget", 20, 20),
			),
		).toMatchObject({ title: "Budget", text: "Budget\nrent 900" });
	});

	it("reads a row left to right when its right end is higher", () => {
		const { text } = composeLines(createLine("900", 600, 190), createLine("rent", 20, 200));
		expect(text).toBe("rent 900");
	});

	it("keeps slanted lines apart although their boxes overlap", () => {
		const lines = [createLine("one", 20, 20, 600, 120), createLine("two", 10, 70, 600, 120)];
		expect(composeLines(...lines).text).toBe("one\ntwo");
	});

	it("puts a line without a box last", () => {
		const { text } = composeLines({ text: "two", box: null, words: [] }, createLine("one", 0, 0));
		expect(text).toBe("one\ntwo");
	});

	it("does not take a row of punctuation as the title", () => {
		expect(composeLines(createLine("—_", 0, 0), createLine("Plan", 0, 100)).title).toBe("Plan");
	});

	it("cuts the title before an emoji that would be split", () => {
		const { title } = composeLines(createLine(`${"a".repeat(119)}👩‍🔬`, 0, 0));
		expect(title).toBe("a".repeat(119));
	});

	it("cuts the text to 20,000 characters", () => {
		expect(composeLines(createLine("𝑥".repeat(20_001), 0, 0)).text).toBe("𝑥".repeat(20_000));
	});

	it("gives word boxes in fractions of the image, cut at its edge", () => {
		const line = {
			...createLine("buy milk", 0, 0),
			words: [createLine("milk", 750, 125, 400, 125)],
		};
		expect(composeLines(line).wordBoxes).toEqual([
			{ text: "milk", x: 0.75, y: 0.25, width: 0.25, height: 0.25 },
		]);
	});
});
