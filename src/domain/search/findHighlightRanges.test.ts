import { findHighlightRanges } from "./findHighlightRanges";

describe("findHighlightRanges", () => {
	it.each([
		["every occurrence", "Milk, oat milk", "milk", ["Milk", "milk"]],
		["several words in text order", "buy oat milk", "milk buy", ["buy", "milk"]],
		["overlapping words as one range", "dishwasher", "dishw washer", ["dishwasher"]],
		["a combining accent with its letter", "cafe\u0301 noir", "cafe", ["cafe\u0301"]],
		["a word after characters that expand", "Straße ﬁx milk", "milk", ["milk"]],
		["a word after characters that vanish", "👍🏽 e\u0301 milk", "milk", ["milk"]],
		["all of a character that matches in part", "Straße", "stras", ["Straß"]],
		["an emoji with its skin tone", "done 👍🏽", "👍", ["👍🏽"]],
		["a look-alike", "buy rnilk", "milk", ["rnilk"]],
		["both parts of a split word", "den tist at 4", "dentist", ["den tist"]],
		["a word with a wrong letter", "renew pasaport", "passport", ["pasaport"]],
		["no close match beside an exact one", "other mother", "mother", ["mother"]],
		["the longest run of one emoji", "😀".repeat(20_000), "😀", ["😀".repeat(20_000)]],
		["nothing for an empty query", "milk", " ", []],
	])("highlights %s", (_kind, text, query, expected) => {
		const ranges = findHighlightRanges(text, query);

		expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
	});
});
