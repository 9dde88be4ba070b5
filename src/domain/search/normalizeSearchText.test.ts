import fc from "fast-check";
import { mapToOriginalRanges, normalizeSearchText } from "./normalizeSearchText";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const anyText = fc.string({
	unit: fc.oneof(
		fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
		fc.constantFrom(..."aZ \n\0ßẞİıςΣéŁǾﬁ½한がｶﾞकि’—👍🏽\u0301\u200D\u00AD\uFE0F"),
	),
});

describe("normalizeSearchText", () => {
	it.each([
		["case", "MILK Молоко", "milk молоко"],
		["accents", "Crème brûlée Việt", "creme brulee viet"],
		["letters that do not decompose", "ßẞ Łø Đæ Œþ Ǿ", "ssss lo dae oeth o"],
		["the Greek final sigma", "ΟΔΌΣ οδός", "οδοσ οδοσ"],
		["the Turkish dotted and dotless i", "İzmir ılık", "izmir ilik"],
		["ligatures", "ﬁnal oﬃce", "final office"],
		["full-width and half-width forms", "Ｑ３ ｶﾞｽ", "q3 ガス"],
		["superscripts and fractions", "m² ½", "m2 1/2"],
		["quotes", "‘a’ “b” 27″ d´or `c`", `'a' "b" 27" d'or 'c'`],
		["dashes", "a–b—c−d‑e", "a-b-c-d-e"],
		["Hebrew and Arabic vowel points", "שָׁלוֹם كَتَبَ", "שלום كتب"],
		["invisible characters", "den\u00ADtist\u200B", "dentist"],
		["emoji variants", "👍🏽 ❤️", "👍 ❤"],
		["white space and control characters", "a\nb\u00A0c\0d", "a b c d"],
		["an unpaired surrogate", "a\uD83D", "a "],
	])("folds %s", (_kind, text, expected) => {
		expect(normalizeSearchText(text)).toBe(expected);
	});

	it.each([
		["kana voicing marks", "がパ"],
		["Hangul syllables", "한글"],
		["Indic vowel signs", "किताब"],
		["Thai vowels and tone marks", "ข้าว"],
		["a negated operator", "≠"],
	])("keeps %s", (_kind, text) => {
		expect(normalizeSearchText(text.normalize("NFD"))).toBe(text);
	});

	it("is idempotent", () => {
		fc.assert(
			fc.property(anyText, (text) => {
				const normalized = normalizeSearchText(text);
				expect(normalizeSearchText(normalized)).toBe(normalized);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("gives composed and decomposed text the same result", () => {
		fc.assert(
			fc.property(anyText, (text) => {
				expect(normalizeSearchText(text.normalize("NFD"))).toBe(
					normalizeSearchText(text.normalize("NFC")),
				);
			}),
			PROPERTY_OPTIONS,
		);
	});

	it("gives upper and lower case the same result", () => {
		fc.assert(
			fc.property(anyText, (text) => {
				// The Greek iota subscript is an accent in lower case but a letter in upper case.
				fc.pre(!text.normalize("NFD").includes("\u0345"));
				expect(normalizeSearchText(text.toUpperCase())).toBe(
					normalizeSearchText(text.toLowerCase()),
				);
			}),
			PROPERTY_OPTIONS,
		);
	});
});

describe("mapToOriginalRanges", () => {
	it("maps any range to original characters that contain it", () => {
		fc.assert(
			fc.property(anyText, fc.nat(), fc.nat(), (text, startSeed, lengthSeed) => {
				const normalized = normalizeSearchText(text);
				fc.pre(normalized.length > 0);
				const start = startSeed % normalized.length;
				const end = start + 1 + (lengthSeed % (normalized.length - start));

				const [range] = mapToOriginalRanges(text, [{ start, end }]);

				expect(normalizeSearchText(text.slice(range.start, range.end))).toContain(
					normalized.slice(start, end),
				);
			}),
			PROPERTY_OPTIONS,
		);
	});
});
