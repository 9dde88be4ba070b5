export type SqlValue = string | number | null;

/** One SQLite connection. Parameters are positional (`?` or `?1`). */
export interface SqlConnection {
	/** Runs any number of statements that take no parameters. */
	execute(sql: string): Promise<void>;
	/** Runs one statement and resolves to its rows. */
	query<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
	close(): Promise<void>;
}
