import { StorageFullError } from "@/domain/errors";
import { insertEntries } from "@/test/insertEntries";
import { createTestAdapters } from "@/test/testAdapters";
import type { Database } from "./database";
import { openDatabase } from "./openDatabase";
import { insertTag, listTags } from "./tagRepository";

const openEmptyDatabase = async () => openDatabase(await createTestAdapters().openSqlConnection());

const addTag = (database: Database, name: string) =>
	database.runTransaction((transaction) => insertTag(transaction, { id: name, name }));

const failAfterWrite = (database: Database) =>
	database.runTransaction(async (transaction) => {
		await insertTag(transaction, { id: "discarded", name: "discarded" });
		await new Promise((resolve) => setTimeout(resolve));
		throw new Error("work failed");
	});

const listTagNames = async (database: Database) =>
	(await listTags(database)).map(({ name }) => name);

async function limitToCurrentSize(database: Database) {
	const [{ page_count }] = await database.query<{ page_count: number }>("PRAGMA page_count");
	await database.query(`PRAGMA max_page_count = ${page_count}`);
}

describe("runTransaction", () => {
	it("rolls back and rejects with the error of the work", async () => {
		const database = await openEmptyDatabase();

		await expect(failAfterWrite(database)).rejects.toThrow("work failed");

		expect(await listTagNames(database)).toEqual([]);
	});

	it("hides uncommitted rows from a concurrent query", async () => {
		const database = await openEmptyDatabase();

		const [, tagNames] = await Promise.all([
			failAfterWrite(database).catch(() => {}),
			listTagNames(database),
		]);

		expect(tagNames).toEqual([]);
	});

	it("keeps a concurrent transaction out of one that rolls back", async () => {
		const database = await openEmptyDatabase();

		await Promise.allSettled([failAfterWrite(database), addTag(database, "kept")]);

		expect(await listTagNames(database)).toEqual(["kept"]);
	});

	it("rejects with StorageFullError on SQLITE_FULL", async () => {
		const database = await openEmptyDatabase();
		await limitToCurrentSize(database);

		await expect(insertEntries(database, [{ ocrText: "x".repeat(20_000) }])).rejects.toThrow(
			StorageFullError,
		);
	});

	it("stores no entry when only its index does not fit", async () => {
		const database = await openEmptyDatabase();
		await limitToCurrentSize(database);
		const ocrText = String.fromCodePoint(
			...Array.from({ length: 2000 }, (_, index) => 0x4e00 + index),
		);

		await expect(insertEntries(database, [{ ocrText }])).rejects.toThrow(StorageFullError);

		expect(await database.query("SELECT id FROM entries")).toEqual([]);
	});

	it("commits again after SQLITE_FULL", async () => {
		const database = await openEmptyDatabase();
		await limitToCurrentSize(database);
		await insertEntries(database, [{ ocrText: "x".repeat(20_000) }]).catch(() => {});

		await addTag(database, "work");

		expect(await listTagNames(database)).toEqual(["work"]);
	});
});

describe("subscribeToCommits", () => {
	it("reports a commit but not a rollback", async () => {
		const database = await openEmptyDatabase();
		const listener = jest.fn();
		database.subscribeToCommits(listener);

		await Promise.allSettled([addTag(database, "work"), failAfterWrite(database)]);

		expect(listener).toHaveBeenCalledTimes(1);
	});

	it("reports nothing after unsubscribing", async () => {
		const database = await openEmptyDatabase();
		const listener = jest.fn();
		database.subscribeToCommits(listener)();

		await addTag(database, "work");

		expect(listener).not.toHaveBeenCalled();
	});
});
