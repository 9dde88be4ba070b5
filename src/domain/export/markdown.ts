import { format } from "date-fns/format";
import { escapeMarkdownLine, escapeMarkdownText, quoteYaml } from "./escapeMarkdown";
import type { DocumentLabels, Note } from "./note";

export const MARKDOWN_SEPARATOR = "\n---\n\n";

function formatFrontMatter({ title, createdAt, categoryName, tagNames }: Note): string {
	const lines = [
		"---",
		`title: ${quoteYaml(title)}`,
		`date: ${format(createdAt, "yyyy-MM-dd'T'HH:mm:ss")}`,
		categoryName && `category: ${quoteYaml(categoryName)}`,
		tagNames.length > 0 && `tags: [${tagNames.map(quoteYaml).join(", ")}]`,
		"---",
	];
	return lines.filter(Boolean).join("\n");
}

function formatPropertyList(note: Note, labels: DocumentLabels): string {
	return [
		[labels.date, labels.formatDate(note.createdAt)],
		[labels.category, note.categoryName ?? ""],
		[labels.tags, note.tagNames.join(", ")],
	]
		.filter(([, value]) => value !== "")
		.map(([label, value]) => `- **${label}:** ${escapeMarkdownLine(value)}`)
		.join("\n");
}

function formatTitle({ title }: Note): string {
	return `# ${escapeMarkdownLine(title)}`;
}

function formatBodyBlocks({ ocrText, summaryText, todos }: Note, labels: DocumentLabels): string[] {
	const blocks = ocrText ? [escapeMarkdownText(ocrText)] : [];
	if (summaryText) blocks.push(`## ${labels.summary}`, escapeMarkdownText(summaryText));
	if (todos.length > 0) {
		const tasks = todos.map(
			({ text, done }) => `- [${done ? "x" : " "}] ${escapeMarkdownLine(text)}`,
		);
		blocks.push(`## ${labels.todos}`, tasks.join("\n"));
	}
	return blocks;
}

/** A whole file. Notes apps read its front matter as the note's properties. */
export function formatMarkdownDocument(note: Note, labels: DocumentLabels): string {
	const blocks = [formatFrontMatter(note), formatTitle(note), ...formatBodyBlocks(note, labels)];
	return `${blocks.join("\n\n")}\n`;
}

/** One of several notes in a file. A file has only one front matter, so a list replaces it. */
export function formatMarkdownSection(note: Note, labels: DocumentLabels): string {
	const blocks = [
		formatTitle(note),
		formatPropertyList(note, labels),
		...formatBodyBlocks(note, labels),
	];
	return `${blocks.join("\n\n")}\n`;
}
