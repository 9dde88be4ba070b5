import type { Entry, Todo } from "../models";

/** The text of an entry, as plain text and Markdown export it. */
export interface Note extends Pick<Entry, "title" | "createdAt" | "ocrText"> {
	categoryName: string | null;
	tagNames: string[];
	summaryText: string | null;
	todos: Pick<Todo, "text" | "done">[];
}

/** The app's own words in an exported document, in the user's language. */
export interface DocumentLabels {
	/** Names a file that holds several entries. */
	collectionTitle: string;
	/** Names a file whose entry's title has no usable character. */
	fallbackFileName: string;
	date: string;
	category: string;
	tags: string;
	summary: string;
	todos: string;
	noText: string;
	imageMissing: string;
	formatDate(timestamp: number): string;
}

export function formatTags(tagNames: readonly string[]): string {
	return tagNames.map((name) => `#${name}`).join(" ");
}
