import { fromByteArray as encodeBase64 } from "base64-js";
import { v4 as createUuid } from "uuid";
import { type BoardRequest, createAiClient, isTransientError } from "@/api/aiClient";
import {
	type AiResultWithTodos,
	deleteAiResult,
	deleteTodo,
	insertAiResult,
	insertTodo,
	listAiResults,
	toggleTodo,
	updateTodoText,
} from "@/database/aiResultRepository";
import type { SqlReader, Transaction } from "@/database/database";
import { findEntry } from "@/database/entryRepository";
import { AI_IMAGE_LONG_EDGE } from "@/domain/limits";
import type { AiResultKind, Entry } from "@/domain/models";
import { parseText, TODO_RULE } from "@/domain/validation";
import { resizeJpeg } from "@/imaging/resizeJpeg";
import type { ServiceContext } from "../serviceContext";
import { type AiContent, fetchAiContent } from "./fetchAiContent";

const RETRY_DELAY_MS = 500;

/** The phone had no connection, so the request or its retry was not sent. */
export class OfflineError extends Error {
	override name = "OfflineError";
}

export interface AiService {
	listResults(entryId: string): Promise<AiResultWithTodos[]>;
	/**
	 * Replaces the entry's result of this `kind`; a failure rejects and stores nothing.
	 * Nothing is sent, retry included, once `isAiEnabled` returns false or the entry is deleted.
	 */
	requestResult(entryId: string, kind: AiResultKind, isAiEnabled: () => boolean): Promise<void>;
	toggleTodo(todoId: string): Promise<void>;
	renameTodo(todoId: string, text: string): Promise<void>;
	deleteTodo(todoId: string): Promise<void>;
}

async function findResult(
	reader: SqlReader,
	entryId: string,
	kind: AiResultKind,
): Promise<AiResultWithTodos | undefined> {
	return (await listAiResults(reader, entryId)).find((result) => result.kind === kind);
}

async function replaceResult(
	transaction: Transaction,
	entryId: string,
	kind: AiResultKind,
	{ summaryText, todoTexts }: AiContent,
): Promise<void> {
	if (!(await findEntry(transaction, entryId))) return;
	const aiResultId = createUuid();
	await deleteAiResult(transaction, entryId, kind);
	await insertAiResult(transaction, {
		id: aiResultId,
		entryId,
		kind,
		summaryText,
		edited: false,
		createdAt: Date.now(),
	});
	for (const [position, text] of todoTexts.entries()) {
		await insertTodo(transaction, { id: createUuid(), aiResultId, text, done: false, position });
	}
}

export function createAiService({ adapters, database }: ServiceContext): AiService {
	async function createBoardRequest({ ocrText, imagePath }: Entry): Promise<BoardRequest> {
		const jpegBytes = await adapters.documentFiles.readBytes(imagePath);
		const resizedBytes = resizeJpeg(adapters.graphics, jpegBytes, AI_IMAGE_LONG_EDGE);
		return { ocrText, image: encodeBase64(resizedBytes) };
	}

	async function requestResult(
		entryId: string,
		kind: AiResultKind,
		isAiEnabled: () => boolean,
	): Promise<void> {
		const replaceableResult = await findResult(database, entryId, kind);

		async function attemptRequest(): Promise<void> {
			if (await adapters.network.isOffline()) throw new OfflineError("The device is offline");
			const entry = await findEntry(database, entryId);
			if (!entry || !isAiEnabled()) return;
			const board = await createBoardRequest(entry);
			const content = await fetchAiContent(createAiClient(adapters), kind, board);
			await database.runTransaction(async (transaction) => {
				// A restore can bring in to-dos whose edits the user has not agreed to lose.
				const currentResult = await findResult(transaction, entryId, kind);
				const hasChanged = JSON.stringify(currentResult) !== JSON.stringify(replaceableResult);
				if (currentResult?.edited && hasChanged) return;
				await replaceResult(transaction, entryId, kind, content);
			});
		}

		try {
			await attemptRequest();
		} catch (error) {
			if (!isTransientError(error)) throw error;
			await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
			await attemptRequest();
		}
	}

	return {
		requestResult,
		listResults: (entryId) => listAiResults(database, entryId),
		toggleTodo: (todoId) =>
			database.runTransaction((transaction) => toggleTodo(transaction, todoId)),
		renameTodo: (todoId, text) =>
			database.runTransaction((transaction) =>
				updateTodoText(transaction, todoId, parseText(TODO_RULE, text)),
			),
		deleteTodo: (todoId) =>
			database.runTransaction((transaction) => deleteTodo(transaction, todoId)),
	};
}
