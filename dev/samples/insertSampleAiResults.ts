import { v4 as createUuid } from "uuid";
import type { Transaction } from "@/database/database";
import type { Entry } from "@/domain/models";
import type { SampleBoard } from "./sampleBoard";

export async function insertSampleAiResults(
	transaction: Transaction,
	entry: Entry,
	{ summary, todos }: SampleBoard,
): Promise<void> {
	const sql = "INSERT INTO ai_results VALUES (?, ?, ?, ?, 0, ?)";
	if (summary)
		await transaction.run(sql, [createUuid(), entry.id, "summary", summary, entry.createdAt]);
	if (!todos) return;
	const id = createUuid();
	await transaction.run(sql, [id, entry.id, "todos", null, entry.createdAt]);
	for (const [position, text] of todos.entries()) {
		await transaction.run("INSERT INTO todos VALUES (?, ?, ?, 0, ?)", [
			createUuid(),
			id,
			text,
			position,
		]);
	}
}
