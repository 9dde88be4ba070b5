import { insertEntries } from "@/test/insertEntries";
import { createTestAdapters } from "@/test/testAdapters";
import { MIGRATIONS } from "./migrations";
import { openDatabase } from "./openDatabase";

const openConnection = () => createTestAdapters().openSqlConnection();

describe("openDatabase", () => {
	it("keeps the entries when it opens a database again", async () => {
		const connection = await openConnection();
		await insertEntries(await openDatabase(connection), [{ title: "Kept" }]);

		const database = await openDatabase(connection);

		expect(await database.query("SELECT title FROM entries")).toEqual([{ title: "Kept" }]);
	});

	it("refuses and closes a database of a newer version", async () => {
		const connection = { ...(await openConnection()), close: jest.fn() };
		await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);

		await expect(openDatabase(connection)).rejects.toThrow("is newer than supported version");

		expect(connection.close).toHaveBeenCalled();
	});

	it("leaves nothing of a migration that fails", async () => {
		const connection = await openConnection();
		await connection.execute("CREATE TABLE todos (id)");

		await expect(openDatabase(connection)).rejects.toThrow("already exists");

		expect(await connection.query("SELECT name FROM sqlite_schema", [])).toEqual([
			{ name: "todos" },
		]);
	});
});
