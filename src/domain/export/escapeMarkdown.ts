const NO_BREAK_SPACE = "\u00A0";

/** CommonMark's inline syntax, and the tables, maths, highlights and comments of notes apps. */
const INLINE_SYNTAX = /[\\`*_[\]|~$#]|=(?==)|%(?=%)/g;
const CHARACTER_REFERENCE_START = /&(?=#?\w+;)/g;
const BLOCK_MARKER = /^[-+=>:]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])(?=\s|$)/;

/** Returns Markdown that renders as exactly `line`, also at the start of a block. */
export function escapeMarkdownLine(line: string): string {
	return (
		line
			.trimEnd()
			.replace(CHARACTER_REFERENCE_START, "&amp;")
			// Parsers older than CommonMark ignore a backslash before "<".
			.replaceAll("<", "&lt;")
			.replace(INLINE_SYNTAX, "\\$&")
			.replace(BLOCK_MARKER, "\\$&")
			.replace(ORDERED_LIST_MARKER, "$1\\$2")
			// Markdown drops an indent of ordinary spaces, or starts a code block with it.
			.replace(/^[ \t]+/, (indent) => NO_BREAK_SPACE.repeat(indent.length))
	);
}

/** Keeps line breaks as hard breaks, and blank lines as paragraph breaks. */
export function escapeMarkdownText(text: string): string {
	return text
		.split(/\r\n?|\n/)
		.map(escapeMarkdownLine)
		.join("\n")
		.replace(/([^\n])\n(?=[^\n])/g, "$1  \n");
}

/** YAML forbids the first group. The rest would form HTML or a link where front matter is shown as text. */
const UNSAFE_IN_YAML = /[\u007F-\u009F\u2028\u2029\uFEFF\uFFFE\uFFFF]|<|\](?=\()/g;

/** Returns a double-quoted YAML scalar, whose escapes are a superset of JSON's. */
export function quoteYaml(text: string): string {
	return JSON.stringify(text).replace(
		UNSAFE_IN_YAML,
		(character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
	);
}
