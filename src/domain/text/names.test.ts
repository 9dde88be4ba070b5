import fc from "fast-check";
import { cleanMultilineText, cleanTagName, createNameKey } from "./names";

describe("cleanTagName", () => {
	it("removes the hash, outer spaces and capitals", () => {
		expect(cleanTagName("#Work ")).toBe("work");
	});

	it("is idempotent for any text", () => {
		fc.assert(
			fc.property(fc.string({ unit: "grapheme" }), (text) => {
				expect(cleanTagName(cleanTagName(text))).toBe(cleanTagName(text));
			}),
			{ seed: 1 },
		);
	});
});

describe("createNameKey", () => {
	it.each([
		["Études", "e\u0301tudes"],
		["МОЛОКО", "молоко"],
		["Straße", "STRASSE"],
		[" To  do ", "to do"],
	])("gives %s and %s the same key", (first, second) => {
		expect(createNameKey(first)).toBe(createNameKey(second));
	});

	it("keeps names that differ by an accent apart", () => {
		expect(createNameKey("résumé")).not.toBe(createNameKey("resume"));
	});
});

describe("cleanMultilineText", () => {
	it("keeps line breaks and drops other control characters", () => {
		expect(cleanMultilineText("a\u0000b\r\nc")).toBe("ab\nc");
	});
});
