import { openTestArchive } from "@/test/testArchive";

/** One entry with a category, a tag and an AI result with a to-do. */
async function openLinkedArchive() {
	const { services, addEntry } = await openTestArchive();
	const { database } = services;
	const runSql = (sql: string) => database.runTransaction((transaction) => transaction.run(sql));
	await addEntry({ id: "entry", categoryName: "Work", tagNames: ["q1"] });
	await runSql("INSERT INTO ai_results VALUES ('result', 'entry', 'todos', NULL, 0, 0)");
	await runSql("INSERT INTO todos VALUES ('todo', 'result', 'pay rent', 0, 0)");
	return { database, runSql };
}

describe("the schema", () => {
	it.each([
		["an empty title", "UPDATE entries SET title = ''", "CHECK"],
		["a title of 121 characters", "UPDATE entries SET title = printf('%.121c', 'x')", "CHECK"],
		[
			"a text of 20,001 characters",
			"UPDATE entries SET ocr_text = printf('%.20001c', 'x')",
			"CHECK",
		],
		["an unknown status", "UPDATE entries SET ocr_status = 'running'", "CHECK"],
		["text in a number column", "UPDATE entries SET width = 'wide'", "cannot store TEXT"],
		["an unknown category", "UPDATE entries SET category_id = 'unknown'", "FOREIGN KEY"],
		["a changed recency key", "UPDATE entries SET recency_key = 1", "immutable"],
		["a second tag of one name", "INSERT INTO tags VALUES ('other', 'q1', 'q1')", "UNIQUE"],
		["a repeated tag link", "INSERT INTO entry_tags SELECT * FROM entry_tags", "UNIQUE"],
		[
			"a second result of one kind",
			"INSERT INTO ai_results VALUES ('other', 'entry', 'todos', NULL, 0, 0)",
			"UNIQUE",
		],
	])("rejects %s", async (_kind, sql, expectedMessage) => {
		const { runSql } = await openLinkedArchive();

		await expect(runSql(sql)).rejects.toThrow(expectedMessage);
	});

	it.each([
		["entry_tags", "entries"],
		["ai_results", "entries"],
		["todos", "entries"],
		["entry_tags", "tags"],
	])("deletes the rows of %s with their row in %s", async (childTable, parentTable) => {
		const { database, runSql } = await openLinkedArchive();

		await runSql(`DELETE FROM ${parentTable}`);

		expect(await database.query(`SELECT * FROM ${childTable}`)).toEqual([]);
	});

	it("keeps an entry, uncategorised, when its category is deleted", async () => {
		const { database, runSql } = await openLinkedArchive();

		await runSql("DELETE FROM categories");

		expect(await database.query("SELECT category_id FROM entries")).toEqual([
			{ category_id: null },
		]);
	});
});
