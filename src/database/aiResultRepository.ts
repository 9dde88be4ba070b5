import type { AiResult, AiResultKind, Todo } from "@/domain/models";
import type { SqlReader, Transaction } from "./database";

export interface AiResultWithTodos extends AiResult {
	/** In list order. Empty for a summary. */
	todos: Todo[];
}

type AiResultRow = Omit<AiResult, "edited"> & { edited: number; todosJson: string };
type TodoRow = Omit<Todo, "done"> & { done: number };

/** At most one result of each kind, the summary first. One statement, so never half of a change. */
export async function listAiResults(
	reader: SqlReader,
	entryId: string,
): Promise<AiResultWithTodos[]> {
	const rows = await reader.query<AiResultRow>(
		`SELECT id, entry_id AS entryId, kind, summary_text AS summaryText, edited,
			created_at AS createdAt,
			(
				SELECT json_group_array(json_object(
					'id', id, 'aiResultId', ai_result_id, 'text', text, 'done', done, 'position', position
				) ORDER BY position)
				FROM todos WHERE ai_result_id = ai_results.id
			) AS todosJson
		FROM ai_results WHERE entry_id = ? ORDER BY kind`,
		[entryId],
	);
	return rows.map(({ todosJson, ...row }) => ({
		...row,
		edited: row.edited === 1,
		todos: (JSON.parse(todosJson) as TodoRow[]).map((todo) => ({ ...todo, done: todo.done === 1 })),
	}));
}

export async function insertAiResult(transaction: Transaction, result: AiResult): Promise<void> {
	await transaction.run(
		`INSERT INTO ai_results (id, entry_id, kind, summary_text, edited, created_at)
		VALUES (?, ?, ?, ?, ?, ?)`,
		[
			result.id,
			result.entryId,
			result.kind,
			result.summaryText,
			Number(result.edited),
			result.createdAt,
		],
	);
}

/** Its to-dos are deleted with it. */
export async function deleteAiResult(
	transaction: Transaction,
	entryId: string,
	kind: AiResultKind,
): Promise<void> {
	await transaction.run("DELETE FROM ai_results WHERE entry_id = ? AND kind = ?", [entryId, kind]);
}

export async function insertTodo(transaction: Transaction, todo: Todo): Promise<void> {
	await transaction.run(
		"INSERT INTO todos (id, ai_result_id, text, done, position) VALUES (?, ?, ?, ?, ?)",
		[todo.id, todo.aiResultId, todo.text, Number(todo.done), todo.position],
	);
}

async function markResultEdited(transaction: Transaction, todoId: string): Promise<void> {
	await transaction.run(
		"UPDATE ai_results SET edited = 1 WHERE id = (SELECT ai_result_id FROM todos WHERE id = ?)",
		[todoId],
	);
}

export async function toggleTodo(transaction: Transaction, todoId: string): Promise<void> {
	await markResultEdited(transaction, todoId);
	await transaction.run("UPDATE todos SET done = NOT done WHERE id = ?", [todoId]);
}

export async function updateTodoText(
	transaction: Transaction,
	todoId: string,
	text: string,
): Promise<void> {
	await markResultEdited(transaction, todoId);
	await transaction.run("UPDATE todos SET text = ? WHERE id = ?", [text, todoId]);
}

export async function deleteTodo(transaction: Transaction, todoId: string): Promise<void> {
	await markResultEdited(transaction, todoId);
	await transaction.run("DELETE FROM todos WHERE id = ?", [todoId]);
}
