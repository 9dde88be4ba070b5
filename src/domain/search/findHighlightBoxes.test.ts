import { findHighlightBoxes } from "./findHighlightBoxes";

describe("findHighlightBoxes", () => {
	it.each([
		["each matching word", ["Milk", "and", "oatmilk"], "milk", [0, 2]],
		["a word once when two terms match it", ["dishwasher"], "dish her", [0]],
		["a word after ones that change length", ["Straße", "e\u0301", "4", "milk"], "milk", [3]],
		["a misread word", ["call", "p1umber"], "plumber", [1]],
		["both parts of a split word", ["see", "den", "tist", "at"], "dentist", [1, 2]],
		["nothing when no word matches", ["milk"], "rent", []],
	])("returns the box of %s", (_kind, words, query, expectedIndexes) => {
		const createBox = (index: number) => ({ x: index / 10, y: 0, width: 0.1, height: 0.1 });
		const wordBoxes = words.map((text, index) => ({ text, ...createBox(index) }));

		expect(findHighlightBoxes(wordBoxes, query)).toEqual(expectedIndexes.map(createBox));
	});
});
