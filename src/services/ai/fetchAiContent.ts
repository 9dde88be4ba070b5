import type { AiClient, BoardRequest } from "@/api/aiClient";
import { MAX_TODO_COUNT, MAX_TODO_LENGTH } from "@/domain/limits";
import type { AiResultKind } from "@/domain/models";
import { truncateText } from "@/domain/text/characters";
import { cleanMultilineText, cleanSingleLineText } from "@/domain/text/names";

/** A reply in its stored form, within the archive's limits. */
export interface AiContent {
	summaryText: string | null;
	todoTexts: string[];
}

export async function fetchAiContent(
	client: AiClient,
	kind: AiResultKind,
	board: BoardRequest,
): Promise<AiContent> {
	if (kind === "summary") {
		const summaryText = cleanMultilineText((await client.createSummary(board)).summary);
		if (summaryText === "") throw new Error("Reply field `summary` is blank");
		return { summaryText, todoTexts: [] };
	}
	const todoTexts = (await client.extractTodos(board)).todos
		.map((text) => truncateText(cleanSingleLineText(text), MAX_TODO_LENGTH))
		.filter((text) => text !== "")
		.slice(0, MAX_TODO_COUNT);
	return { summaryText: null, todoTexts };
}
