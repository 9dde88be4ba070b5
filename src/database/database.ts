import { Mutex } from "async-mutex";
import { StorageFullError } from "@/domain/errors";
import type { SqlConnection, SqlValue } from "@/platform/sqlConnection";
import { refreshSearchIndex } from "./search/refreshSearchIndex";

/** What a repository function needs to read: the `Database` or an open `Transaction`. */
export interface SqlReader {
	query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** What a repository function needs to write. Only `runTransaction` provides one. */
export interface Transaction extends SqlReader {
	run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
}

export interface Database extends SqlReader {
	/**
	 * Commits when `work` resolves and rolls back when it rejects. Other callers wait meanwhile,
	 * so `work` must use its `transaction` argument: a call on the `Database` would deadlock.
	 * The search index follows whatever `work` wrote, in the same transaction.
	 */
	runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
	/** Calls `listener` after each commit, until the returned function is called. */
	subscribeToCommits(listener: () => void): () => void;
}

/** Runs `work` between BEGIN and COMMIT. The caller must hold the connection exclusively. */
export async function runAtomically<Result>(
	connection: SqlConnection,
	work: () => Promise<Result>,
): Promise<Result> {
	try {
		await connection.execute("BEGIN IMMEDIATE");
		const result = await work();
		await connection.execute("COMMIT");
		return result;
	} catch (error) {
		// After SQLITE_FULL, SQLite has already rolled back and this ROLLBACK fails. Its error must not hide the first.
		await connection.execute("ROLLBACK").catch(() => undefined);
		if (String(error).includes("database or disk is full")) {
			throw new StorageFullError("SQLite reported SQLITE_FULL", { cause: error });
		}
		throw error;
	}
}

export function createDatabase(connection: SqlConnection): Database {
	const mutex = new Mutex();
	const commitListeners = new Set<() => void>();
	const transaction: Transaction = {
		query: (sql, parameters = []) => connection.query(sql, parameters),
		async run(sql, parameters = []) {
			await connection.query(sql, parameters);
		},
	};

	async function commitWork<Result>(
		work: (transaction: Transaction) => Promise<Result>,
	): Promise<Result> {
		const { result, hasErasedText } = await runAtomically(connection, async () => ({
			result: await work(transaction),
			...(await refreshSearchIndex(transaction)),
		}));
		// The write-ahead log still holds the erased text. The commit stands even if this fails.
		if (hasErasedText)
			await connection.execute("PRAGMA wal_checkpoint(TRUNCATE)").catch(() => undefined);
		return result;
	}

	return {
		query: (sql, parameters) => mutex.runExclusive(() => transaction.query(sql, parameters)),
		async runTransaction(work) {
			const result = await mutex.runExclusive(() => commitWork(work));
			for (const listener of commitListeners) listener();
			return result;
		},
		subscribeToCommits(listener) {
			commitListeners.add(listener);
			return () => commitListeners.delete(listener);
		},
	};
}
