import { createSnippet } from "./createSnippet";
import { findHighlightRanges } from "./findHighlightRanges";

/** The snippet with its highlights in square brackets. */
function formatSnippet(text: string, query: string) {
	const snippet = createSnippet(text, findHighlightRanges(text, query));
	return snippet.ranges.reduceRight(
		(result, { start, end }) =>
			`${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
		snippet.text,
	);
}

describe("createSnippet", () => {
	it("joins lines with a dot and keeps the highlights on their words", () => {
		expect(formatSnippet("eggs\n\n oat  milk\nrent", "milk rent")).toBe(
			"eggs · oat [milk] · [rent]",
		);
	});

	it("starts at a word shortly before a distant match", () => {
		expect(formatSnippet(`${"lorem ipsum ".repeat(50)}milk`, "milk")).toBe(
			"…lorem ipsum lorem ipsum [milk]",
		);
	});

	it("starts inside a text that has no spaces", () => {
		expect(formatSnippet(`${"明".repeat(200)}开会`, "开会")).toBe(`…${"明".repeat(24)}[开会]`);
	});

	it("shows the beginning of a long text that has no match", () => {
		expect(formatSnippet("x".repeat(500), "milk")).toBe(`${"x".repeat(120)}…`);
	});

	it("cuts no emoji in half at either end", () => {
		const text = `${"😀".repeat(100)}-milk${"😀".repeat(100)}`;

		expect(formatSnippet(text, "milk")).toMatch(/^…😀+-\[milk\]😀+…$/u);
	});

	it("highlights a word that is split across lines", () => {
		expect(formatSnippet("den-\ntist", "dentist")).toBe("[den- · tist]");
	});
});
