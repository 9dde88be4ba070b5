import { Mutex } from "async-mutex";
import type { Transaction } from "@/database/database";
import { type EntryChanges, findEntry, updateEntries } from "@/database/entryRepository";
import { findNewestPendingEntry, type PendingEntry } from "@/database/recognitionRepository";
import type { Entry } from "@/domain/models";
import { catchWriteErrors } from "../files/catchWriteErrors";
import type { ServiceContext } from "../serviceContext";
import { composeRecognizedText, type RecognizedText } from "./composeRecognizedText";
import { limitUnfinishedAttempts } from "./limitUnfinishedAttempts";

/** The queue is the set of pending rows, so it survives a restart. */
export interface RecognitionService {
	/** Starts working through the pending entries in the background, newest first. */
	processPendingEntries(): void;
	/** Sets the entry to pending and lets the result overwrite edited text. Ask the user first. */
	rescanText(entryId: string): Promise<void>;
	/** Sets the entry to pending as part of a larger change. Process the queue after its commit. */
	markPending(transaction: Transaction, entry: Entry, overwriteEditedText: boolean): Promise<void>;
	/** Resolves when the queue is empty. */
	waitUntilIdle(): Promise<void>;
}

/** `result` is null after a failure. Only a result with text replaces what the user wrote. */
function getResultChanges(
	entry: Entry,
	result: RecognizedText | null,
	mayOverwriteEditedText: boolean,
): EntryChanges {
	if (!result) return { ocrStatus: "failed" };
	const hasText = result.text !== "";
	const changes: EntryChanges = {
		ocrStatus: hasText ? "done" : "empty",
		wordBoxes: result.wordBoxes,
	};
	if (result.title !== "" && !entry.titleEdited) changes.title = result.title;
	if (!entry.ocrEdited || (hasText && mayOverwriteEditedText)) {
		changes.ocrText = result.text;
		changes.ocrEdited = false;
	}
	return changes;
}

export function createRecognitionService({
	adapters,
	database,
}: ServiceContext): RecognitionService {
	const keyValueStorage = catchWriteErrors(adapters.keyValueStorage);
	const queueMutex = new Mutex();
	/** The text that the user agreed to lose. A later edit no longer equals it, and so is kept. */
	const replaceableTextByEntryId = new Map<string, string>();

	async function recognizeEntry(entry: PendingEntry): Promise<RecognizedText | null> {
		try {
			const imageUri = adapters.documentFiles.getUri(entry.imagePath);
			const lines = await limitUnfinishedAttempts(keyValueStorage, entry.imagePath, () =>
				adapters.textRecognizer.recognizeText(imageUri),
			);
			return composeRecognizedText(lines, entry);
		} catch {
			return null;
		}
	}

	function storeResult(
		{ id, imagePath }: PendingEntry,
		result: RecognizedText | null,
	): Promise<void> {
		return database.runTransaction(async (transaction) => {
			const entry = await findEntry(transaction, id);
			// The entry was deleted, or rotated and so is still pending.
			if (entry?.imagePath !== imagePath) return;
			const mayOverwrite = replaceableTextByEntryId.get(id) === entry.ocrText;
			replaceableTextByEntryId.delete(id);
			await updateEntries(transaction, [id], getResultChanges(entry, result, mayOverwrite));
		});
	}

	async function drainQueue(): Promise<void> {
		for (;;) {
			const entry = await findNewestPendingEntry(database);
			if (!entry) return;
			const result = await recognizeEntry(entry);
			await storeResult(entry, result).catch(() => storeResult(entry, null));
		}
	}

	const service: RecognitionService = {
		processPendingEntries() {
			// If the database cannot be written, the entries stay pending for the next call or start-up.
			queueMutex.runExclusive(drainQueue).catch(() => undefined);
		},
		async rescanText(entryId) {
			await database.runTransaction(async (transaction) => {
				const entry = await findEntry(transaction, entryId);
				if (entry) await service.markPending(transaction, entry, true);
			});
			service.processPendingEntries();
		},
		async markPending(transaction, entry, overwriteEditedText) {
			await updateEntries(transaction, [entry.id], { ocrStatus: "pending" });
			if (overwriteEditedText) replaceableTextByEntryId.set(entry.id, entry.ocrText);
			else replaceableTextByEntryId.delete(entry.id);
		},
		waitUntilIdle: () => queueMutex.waitForUnlock(),
	};
	return service;
}
