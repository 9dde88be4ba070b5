import { v4 as createUuid } from "uuid";
import { insertAiResult, insertTodo } from "@/database/aiResultRepository";
import type { Transaction } from "@/database/database";
import type { Entry } from "@/domain/models";
import type { SampleBoard } from "./sampleBoard";

export async function insertSampleAiResults(
	transaction: Transaction,
	entry: Entry,
	{ summary, todos }: SampleBoard,
): Promise<void> {
	const result = { entryId: entry.id, edited: false, createdAt: entry.createdAt };
	if (summary) {
		await insertAiResult(transaction, {
			...result,
			id: createUuid(),
			kind: "summary",
			summaryText: summary,
		});
	}
	if (todos) {
		const aiResultId = createUuid();
		await insertAiResult(transaction, {
			...result,
			id: aiResultId,
			kind: "todos",
			summaryText: null,
		});
		for (const [position, text] of todos.entries()) {
			await insertTodo(transaction, { id: createUuid(), aiResultId, text, done: false, position });
		}
	}
}
