import { mapRecognitionResult } from "./recognitionResult";

const BOX = { x: 10, y: 20, width: 300, height: 40 };

function createLine(text, boundingBox = BOX) {
	return {
		text,
		boundingBox,
		elements: text.split(" ").map((word) => ({ text: word, boundingBox })),
	};
}

function createResult(...blocks) {
	return { text: "", blocks: blocks.map((lines) => ({ text: "", boundingBox: BOX, lines })) };
}

describe("mapRecognitionResult", () => {
	it("lists the lines of every block in order", () => {
		const result = createResult([createLine("one"), createLine("two")], [createLine("three")]);
		expect(mapRecognitionResult(result).map((line) => line.text)).toEqual(["one", "two", "three"]);
	});

	it("keeps each word with its box", () => {
		const [line] = mapRecognitionResult(createResult([createLine("buy milk")]));
		expect(line.words).toEqual([
			{ text: "buy", box: BOX },
			{ text: "milk", box: BOX },
		]);
	});

	it("maps Android's empty box to null", () => {
		expect(mapRecognitionResult(createResult([createLine("milk", {})]))).toEqual([
			{ text: "milk", box: null, words: [{ text: "milk", box: null }] },
		]);
	});

	it("returns no lines for the one empty block that Vision reports on a blank image", () => {
		expect(mapRecognitionResult(createResult([]))).toEqual([]);
	});
});
