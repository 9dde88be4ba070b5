import { insertEntries } from "@/test/insertEntries";
import { createWasmSqlConnection } from "../../../dev/standIns/wasmSqlConnection";
import { deleteEntries, updateEntries } from "../entryRepository";
import { openDatabase } from "../openDatabase";

const SECRET_TEXT = "жужжащий шмель";

/** FTS5 stores a token without the prefix that it shares with the one before, so look for an end. */
const SECRET_FRAGMENT = "щий";

async function openArchiveWithSecret(otherEntryCount: number) {
	const { sqlite } = nodeRuntime;
	const file = new sqlite.oo1.DB(`/secret-${expect.getState().currentTestName}`);
	const database = await openDatabase(createWasmSqlConnection(file));
	await insertEntries(database, Array(otherEntryCount).fill({ ocrText: "buy milk" }));
	const [{ id }] = await insertEntries(database, [{ title: SECRET_TEXT, ocrText: SECRET_TEXT }]);
	const isSecretInFile = () =>
		Buffer.from(sqlite.capi.sqlite3_js_db_export(file)).includes(SECRET_FRAGMENT);
	expect(isSecretInFile()).toBe(true);
	return { database, entryId: id, isSecretInFile };
}

describe.each([
	["the only entry", 0],
	["an entry of a small archive", 5],
	["an entry of a large archive", 300],
])("the text of %s", (_kind, otherEntryCount) => {
	it("is erased from the file when the entry is deleted", async () => {
		const { database, entryId, isSecretInFile } = await openArchiveWithSecret(otherEntryCount);

		await database.runTransaction((transaction) => deleteEntries(transaction, [entryId]));

		expect(isSecretInFile()).toBe(false);
	});

	it("is erased from the file when it is replaced", async () => {
		const { database, entryId, isSecretInFile } = await openArchiveWithSecret(otherEntryCount);

		await database.runTransaction((transaction) =>
			updateEntries(transaction, [entryId], { title: "Board", ocrText: "pay rent" }),
		);

		expect(isSecretInFile()).toBe(false);
	});
});
