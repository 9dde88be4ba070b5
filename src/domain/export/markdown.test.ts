import fc from "fast-check";
import MarkdownIt from "markdown-it";
import { parse as parseYaml } from "yaml";
import { createNoteFixture, DOCUMENT_LABELS } from "@/test/exportFixtures";
import { escapeMarkdownText } from "./escapeMarkdown";
import { formatMarkdownDocument, formatMarkdownSection } from "./markdown";

const parser = new MarkdownIt({ html: true });

const SYNTAX_FRAGMENTS = [
	..."\\`*_[]()<>&#!|~-+=:.\"' \t\n\u20281a",
	..."<b> <!-- &amp; &#60; ``` --- === 1. 2) [a](b) ![a](b) [a]: <a@b.c>".split(" "),
	"    ",
];
const syntaxTexts = fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), minLength: 1 });

const FULL_NOTE = createNoteFixture({
	title: "Sprint plan",
	categoryName: "Work",
	tagNames: ["sprint", "q1"],
	ocrText: "fix login\nship export\n\ndemo Friday",
	summaryText: "Two tasks before the demo.",
	todos: [
		{ text: "Fix login", done: true },
		{ text: "Ship export", done: false },
	],
});

it("writes one note with front matter, its text, summary and task list", () => {
	expect(formatMarkdownDocument(FULL_NOTE, DOCUMENT_LABELS).split("\n\n")).toEqual([
		'---\ntitle: "Sprint plan"\ndate: 2027-01-09T18:42:00\ncategory: "Work"\ntags: ["sprint", "q1"]\n---',
		"# Sprint plan",
		"fix login  \nship export",
		"demo Friday",
		"## Summary",
		"Two tasks before the demo.",
		"## To-dos",
		"- [x] Fix login\n- [ ] Ship export\n",
	]);
});

it("leaves out what a note does not have", () => {
	expect(formatMarkdownDocument(createNoteFixture(), DOCUMENT_LABELS)).toBe(
		'---\ntitle: "Board"\ndate: 2027-01-09T18:42:00\n---\n\n# Board\n',
	);
});

it("lists the date, category and tags under the title of a section", () => {
	expect(formatMarkdownSection(FULL_NOTE, DOCUMENT_LABELS)).toContain(
		"# Sprint plan\n\n- **Date:** Sat 9 Jan 2027 · 18:42\n- **Category:** Work\n- **Tags:** sprint, q1\n",
	);
});

it("leaves ordinary punctuation unescaped", () => {
	const text = "R&D (2.5 days): 50% done, e-mail Zoë! x = y + 1 -> ok";
	expect(escapeMarkdownText(text)).toBe(text);
});

it("renders any text as that text and no other element", () => {
	const removeSpace = (text) => text.replace(/\s/g, "");
	const property = fc.property(syntaxTexts, (text) => {
		const html = parser.render(escapeMarkdownText(text)).replace(/<\/?p>|<br>/g, "");
		expect(removeSpace(html)).toBe(removeSpace(parser.utils.escapeHtml(text)));
	});
	fc.assert(property, { seed: 1, numRuns: 2000 });
});

it("keeps any title, category and tag intact in the front matter", () => {
	const property = fc.property(
		fc.oneof(syntaxTexts, fc.string({ unit: "binary", minLength: 1 })),
		(text) => {
			const note = createNoteFixture({ title: text, categoryName: text, tagNames: [text] });
			const [, frontMatter] = formatMarkdownDocument(note, DOCUMENT_LABELS).split(/^---$/m);
			expect(parseYaml(frontMatter)).toMatchObject({ title: text, category: text, tags: [text] });
		},
	);
	fc.assert(property, { seed: 1, numRuns: 300 });
});

it("forms no HTML, link or image in a reader that does not know front matter", () => {
	const text = "<script>x</script> ![a](b)";
	const note = createNoteFixture({
		title: text,
		tagNames: [text],
		summaryText: text,
		todos: [{ text, done: false }],
	});
	expect(parser.render(formatMarkdownDocument(note, DOCUMENT_LABELS))).not.toMatch(
		/<(script|img|a)/,
	);
});
