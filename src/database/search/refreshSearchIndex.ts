import { normalizeSearchText } from "@/domain/search/normalizeSearchText";
import type { Transaction } from "../database";
import { ENTRY_LABEL_TOKENS } from "./labelTokens";
import { type SearchDocument, tokenizeDocuments } from "./textTokens";

/** Bounds the text that is in JavaScript at once: 1 million characters at the entry limit. */
const BATCH_SIZE = 50;

/** Erasing one document in place takes about as long as rewriting the index of this many. */
const SECURE_DELETE_COST = 200;

/** The merge work that one written text pays for, in index pages. */
const MERGED_PAGES_PER_TEXT = 256;

interface StaleCounts {
	textCount: number;
	/** How many of the stale texts are in the index. */
	removedCount: number;
	labelCount: number;
}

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
	const tokens = tokenizeDocuments(documents);
	return transaction.run(
		`INSERT INTO search_text_index (search_text_index, rowid, tokens)
		VALUES ${documents.map(() => "(?, CAST(? AS INTEGER), ?)").join()}`,
		documents.flatMap(({ recencyKey }, index) => [command, recencyKey, tokens[index]]),
	);
}

function runIndexCommand(
	transaction: Transaction,
	command: "delete-all" | "merge" | "optimize" | "secure-delete",
	value: number | null = null,
): Promise<void> {
	return transaction.run(
		`INSERT INTO search_text_index (search_text_index, rank) VALUES ('${command}', ${value})`,
	);
}

function deleteStaleTokens(transaction: Transaction): Promise<void> {
	return forEachBatch(
		transaction,
		"body FROM stale_texts CROSS JOIN search_documents USING (recency_key)",
		(documents) => writeTokens(transaction, documents, "delete"),
	);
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
}

async function replaceStaleDocuments(
	transaction: Transaction,
	hasTokensToDelete: boolean,
): Promise<void> {
	if (hasTokensToDelete) await deleteStaleTokens(transaction);
	await transaction.run("DELETE FROM search_documents WHERE recency_key IN stale_texts");
	await addStaleDocuments(transaction);
	await transaction.run("DELETE FROM stale_texts");
}

/** Counts no further than `limit`. */
async function countDocuments(transaction: Transaction, limit: number): Promise<number> {
	const [{ documentCount }] = await transaction.query<{ documentCount: number }>(
		"SELECT count(*) AS documentCount FROM (SELECT 1 FROM search_documents LIMIT ?)",
		[limit],
	);
	return documentCount;
}

/** Removed tokens are erased either way: in place by "secure-delete", or by rewriting the index. */
async function refreshTexts(
	transaction: Transaction,
	{ textCount, removedCount }: StaleCounts,
): Promise<void> {
	const inPlaceCost = removedCount * SECURE_DELETE_COST + textCount;
	const documentCount = await countDocuments(transaction, inPlaceCost);
	if (documentCount >= inPlaceCost) {
		await replaceStaleDocuments(transaction, removedCount > 0);
		// A lookup seeks in every segment, and each transaction adds one.
		await runIndexCommand(transaction, "merge", textCount * MERGED_PAGES_PER_TEXT);
		return;
	}
	const isEveryDocumentStale = documentCount === removedCount;
	if (isEveryDocumentStale) await runIndexCommand(transaction, "delete-all");
	await runIndexCommand(transaction, "secure-delete", 0);
	await replaceStaleDocuments(transaction, !isEveryDocumentStale);
	await runIndexCommand(transaction, "optimize");
	await runIndexCommand(transaction, "secure-delete", 1);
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
export async function refreshSearchIndex(
	transaction: Transaction,
): Promise<{ hasErasedText: boolean }> {
	const [stale] = await transaction.query<StaleCounts>(`
		SELECT count(*) AS textCount, count(search_documents.recency_key) AS removedCount,
			(SELECT count(*) FROM stale_labels) AS labelCount
		FROM stale_texts LEFT JOIN search_documents USING (recency_key)`);
	if (stale.textCount > 0) await refreshTexts(transaction, stale);
	if (stale.labelCount > 0) await refreshLabels(transaction);
	return { hasErasedText: stale.removedCount > 0 };
}
