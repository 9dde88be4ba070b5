import { formatTags, type Note } from "./note";

export const PLAIN_TEXT_SEPARATOR = `\n${"-".repeat(40)}\n\n`;

export function formatPlainText({ title, tagNames, ocrText }: Note): string {
	const header = [title, formatTags(tagNames)].filter(Boolean).join("\n");
	return `${[header, ocrText].filter(Boolean).join("\n\n")}\n`;
}
