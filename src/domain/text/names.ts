/** SQLite ends a string at NUL, and the other control characters have no glyph. */
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;

/** Keeps line breaks, as `\n`, and removes other control characters. */
export function cleanMultilineText(text: string): string {
	return text.replace(/\r\n?/g, "\n").replace(CONTROL_CHARACTERS, "").trim();
}

/** Trims, composes accents and reduces each run of white space to one space. */
export function cleanSingleLineText(text: string): string {
	return cleanMultilineText(text).replace(/\s+/g, " ").normalize("NFC");
}

/** "#Work " becomes "work". */
export function cleanTagName(text: string): string {
	return cleanSingleLineText(text)
		.replace(/^[#＃\s]+/, "")
		.toLowerCase()
		.normalize("NFC");
}

/**
 * Two names are the same when their keys are equal. The round trip through upper case folds
 * pairs that `toLowerCase` alone keeps apart, such as "ß" and "SS".
 */
export function createNameKey(name: string): string {
	return cleanSingleLineText(name).toLowerCase().toUpperCase().toLowerCase().normalize("NFC");
}
