import { applyTypedText, commitTypedTag, filterTags, validateTagDraft } from "./tagDraft";

const TWENTY_TAG_NAMES = Array.from({ length: 20 }, (_, index) => `tag${index}`);

describe("commitTypedTag", () => {
	it("adds the typed text in its stored form", () => {
		expect(commitTypedTag({ tagNames: [], typedText: "#Work " })).toEqual({
			tagNames: ["work"],
			typedText: "",
		});
	});

	it("does not add a tag twice", () => {
		expect(commitTypedTag({ tagNames: ["work"], typedText: "WORK" }).tagNames).toEqual(["work"]);
	});

	it.each([
		["tagNameTooLong", { tagNames: [], typedText: "x".repeat(31) }],
		["tooManyTags", { tagNames: TWENTY_TAG_NAMES, typedText: "extra" }],
	])("keeps the typed text on %s", (code, draft) => {
		expect(validateTagDraft(draft)).toBe(code);
		expect(commitTypedTag(draft)).toEqual(draft);
	});
});

describe("applyTypedText", () => {
	it("ends a tag at each comma", () => {
		expect(applyTypedText({ tagNames: [], typedText: "" }, "one, two, thr")).toEqual({
			tagNames: ["one", "two"],
			typedText: "thr",
		});
	});
});

describe("filterTags", () => {
	it("ignores accents and puts prefix matches first", () => {
		const tags = ["decaf", "tea", "café"].map((name) => ({ id: name, name }));
		expect(filterTags(tags, "CAF").map((tag) => tag.name)).toEqual(["café", "decaf"]);
	});
});
