import fc from "fast-check";
import { countCodePoints, truncateText } from "./characters";

describe("truncateText", () => {
	it.each([
		["a surrogate pair", "a😀😀", 2, "a😀"],
		["a combining accent", "cafe\u0301", 4, "caf"],
		["a joined emoji", "a👩‍💻", 3, "a"],
		["a skin tone", "a👍🏽", 2, "a"],
		["a flag", "🇫🇷🇩🇪", 3, "🇫🇷"],
	])("does not split %s", (_name, text, maxLength, expected) => {
		expect(truncateText(text, maxLength)).toBe(expected);
	});

	it("returns a prefix within the limit for any text", () => {
		fc.assert(
			fc.property(fc.string({ unit: "grapheme" }), fc.nat(12), (text, maxLength) => {
				const truncated = truncateText(text, maxLength);
				expect(text.startsWith(truncated)).toBe(true);
				expect(countCodePoints(truncated)).toBeLessThanOrEqual(maxLength);
			}),
			{ seed: 1 },
		);
	});
});
