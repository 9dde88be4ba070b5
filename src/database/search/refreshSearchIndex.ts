import { normalizeSearchText } from "@/domain/search/normalizeSearchText";
import type { Transaction } from "../database";
import { ENTRY_LABEL_TOKENS } from "./labelTokens";
import { createDocumentTokens, type SearchDocument } from "./textTokens";

/** Bounds the text that is in JavaScript at once: 5 million characters at the entry limit. */
const BATCH_SIZE = 250;

/** Erasing one document from the index takes about as long as adding this many. */
const REMOVAL_COST = 30;

/** Calls `processBatch` with the rows of `source` in ascending order, which FTS5 writes fastest. */
async function forEachBatch(
	transaction: Transaction,
	source: string,
	processBatch: (documents: SearchDocument[]) => Promise<void>,
): Promise<void> {
	let lastKey = Number.MIN_SAFE_INTEGER;
	for (;;) {
		const documents = await transaction.query<SearchDocument>(
			`SELECT recency_key AS recencyKey, title, ${source}
			WHERE recency_key > ? ORDER BY recency_key LIMIT ${BATCH_SIZE}`,
			[lastKey],
		);
		if (documents.length > 0) await processBatch(documents);
		if (documents.length < BATCH_SIZE) return;
		lastKey = documents[BATCH_SIZE - 1].recencyKey;
	}
}

/** A contentless index removes a row through the "delete" command, given the row's tokens. */
function writeTokens(
	transaction: Transaction,
	documents: readonly SearchDocument[],
	command: "delete" | null,
): Promise<void> {
	return transaction.run(
		`INSERT INTO search_text_index (search_text_index, rowid, tokens)
		VALUES ${documents.map(() => "(?, CAST(? AS INTEGER), ?)").join()}`,
		documents.flatMap((document) => [command, document.recencyKey, createDocumentTokens(document)]),
	);
}

async function removeStaleDocuments(transaction: Transaction, removedCount: number): Promise<void> {
	const [{ documentCount }] = await transaction.query<{ documentCount: number }>(
		`SELECT count(*) AS documentCount FROM (SELECT 1 FROM search_documents LIMIT ?)`,
		[removedCount * (REMOVAL_COST + 1)],
	);
	const isRebuildFaster =
		removedCount > 1 && documentCount - removedCount < removedCount * REMOVAL_COST;
	if (!isRebuildFaster) {
		await forEachBatch(
			transaction,
			"body FROM stale_texts CROSS JOIN search_documents USING (recency_key)",
			(documents) => writeTokens(transaction, documents, "delete"),
		);
	}
	await transaction.run("DELETE FROM search_documents WHERE recency_key IN stale_texts");
	if (isRebuildFaster) {
		await transaction.run(
			"INSERT INTO search_text_index (search_text_index) VALUES ('delete-all')",
		);
		await forEachBatch(transaction, "body FROM search_documents", (documents) =>
			writeTokens(transaction, documents, null),
		);
	}
}

async function addStaleDocuments(transaction: Transaction): Promise<void> {
	const source = "ocr_text AS body FROM stale_texts CROSS JOIN entries USING (recency_key)";
	await forEachBatch(transaction, source, async (entries) => {
		const documents = entries.map(({ recencyKey, title, body }) => ({
			recencyKey,
			title: normalizeSearchText(title),
			body: normalizeSearchText(body),
		}));
		await transaction.run(
			`INSERT INTO search_documents VALUES ${documents.map(() => "(?, ?, ?)").join()}`,
			documents.flatMap(({ recencyKey, title, body }) => [recencyKey, title, body]),
		);
		await writeTokens(transaction, documents, null);
	});
	await transaction.run("DELETE FROM stale_texts");
}

async function refreshLabels(transaction: Transaction): Promise<void> {
	await transaction.run("DELETE FROM search_label_index WHERE rowid IN stale_labels");
	await transaction.run(`
		INSERT INTO search_label_index (rowid, tokens)
		SELECT recency_key, ${ENTRY_LABEL_TOKENS}
		FROM stale_labels CROSS JOIN entries USING (recency_key) ORDER BY recency_key`);
	await transaction.run("DELETE FROM stale_labels");
}

/** Brings both indexes up to date with the rows that the triggers marked as stale. */
export async function refreshSearchIndex(transaction: Transaction): Promise<void> {
	const [stale] = await transaction.query<{
		textCount: number;
		removedCount: number;
		labelCount: number;
	}>(`
		SELECT count(*) AS textCount, count(search_documents.recency_key) AS removedCount,
			(SELECT count(*) FROM stale_labels) AS labelCount
		FROM stale_texts LEFT JOIN search_documents USING (recency_key)`);
	if (stale.removedCount > 0) await removeStaleDocuments(transaction, stale.removedCount);
	if (stale.textCount > 0) await addStaleDocuments(transaction);
	if (stale.labelCount > 0) await refreshLabels(transaction);
}
