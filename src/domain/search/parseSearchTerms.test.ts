import { parseSearchTerms } from "./parseSearchTerms";

describe("parseSearchTerms", () => {
	it("returns each normalised word once", () => {
		expect(parseSearchTerms("  Café\u3000MILK cafe\n")).toEqual(["cafe", "milk"]);
	});

	it("returns no term for white space and invisible characters", () => {
		expect(parseSearchTerms(" \t\u200B ")).toEqual([]);
	});
});
