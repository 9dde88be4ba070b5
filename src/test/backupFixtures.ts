import JSZip from "jszip";
import { v4 as createUuid } from "uuid";
import { insertAiResult, insertTodo } from "@/database/aiResultRepository";
import { MANIFEST_FILE_NAME, type Manifest } from "@/domain/backup/manifest";
import { readSnapshot } from "@/services/backup/readSnapshot";
import type { RestoreMode, RestoreResult } from "@/services/backup/restoreContents";
import type { OpenBackup } from "@/services/backup/restoreService";
import { createTask, type TaskOptions } from "@/services/task";
import { openTestArchive, type TestArchive } from "./testArchive";

export async function addAiResults(
	{ services }: TestArchive,
	entryId: string,
	summaryText: string,
	todos: readonly { text: string; done: boolean }[],
): Promise<void> {
	const aiResultId = createUuid();
	const fields = { entryId, createdAt: 1_800_000_000_000 };
	await services.database.runTransaction(async (transaction) => {
		const summary = { ...fields, id: createUuid(), summaryText, edited: false };
		await insertAiResult(transaction, { ...summary, kind: "summary" });
		const todoList = { ...fields, id: aiResultId, summaryText: null, edited: true };
		await insertAiResult(transaction, { ...todoList, kind: "todos" });
		for (const [position, todo] of todos.entries()) {
			await insertTodo(transaction, { ...todo, id: createUuid(), aiResultId, position });
		}
	});
}

/** Two entries that between them use every kind of record. */
export async function openSourceArchive(): Promise<TestArchive> {
	const archive = await openTestArchive();
	const { id } = await archive.addEntry({
		title: "Café plan",
		titleEdited: true,
		ocrText: "buy milk\ncall plumber",
		wordBoxes: [{ text: "milk", x: 0.25, y: 0.1, width: 0.2, height: 0.125 }],
		categoryName: "Study",
		tagNames: ["work", "errands"],
	});
	await addAiResults(archive, id, "Two errands.", [
		{ text: "buy milk", done: true },
		{ text: "call plumber", done: false },
	]);
	await archive.addEntry({ title: "Chain rule", ocrStatus: "empty", width: 30, height: 60 });
	return archive;
}

export async function openArchiveWith(...titles: string[]): Promise<TestArchive> {
	const archive = await openTestArchive();
	for (const title of titles) await archive.addEntry({ title, tagNames: ["old"] });
	return archive;
}

export async function createBackupBytes({ services, adapters }: TestArchive): Promise<Uint8Array> {
	const { fileName } = await services.backup.createBackup();
	return adapters.cacheFiles.readBytes(`backups/${fileName}`);
}

export async function openBackupBytes(
	{ services, adapters: { externalFiles } }: TestArchive,
	bytes: Uint8Array,
	fileName = "backup.zip",
): Promise<OpenBackup> {
	await externalFiles.writeBytes(fileName, bytes);
	return services.restore.openBackup(externalFiles.getUri(fileName));
}

export async function restoreBytes(
	archive: TestArchive,
	bytes: Uint8Array,
	mode: RestoreMode = "replace",
	options?: TaskOptions,
): Promise<RestoreResult> {
	const backup = await openBackupBytes(archive, bytes);
	return backup.restore(mode, options).finally(backup.close);
}

/** Every record, with each image's bytes in place of its path, which a restore changes. */
export async function readArchiveContents({ services, adapters }: TestArchive): Promise<object> {
	const context = { database: services.database, adapters };
	const { createdAt: _createdAt, ...snapshot } = await readSnapshot(context, createTask());
	const { files } = adapters.documentFiles;
	return {
		...snapshot,
		entries: snapshot.entries.map(({ imagePath, thumbPath, ...entry }) => ({
			...entry,
			image: files.get(imagePath),
			thumbnail: files.get(thumbPath),
		})),
		fileCount: files.size,
	};
}

/** Unpacks a backup with jszip, lets `editBackup` change it, and zips it again. */
export async function rewriteBackup(
	bytes: Uint8Array,
	editBackup: (manifest: Manifest, zip: JSZip) => unknown,
): Promise<Uint8Array> {
	const zip = await JSZip.loadAsync(bytes);
	const manifest = JSON.parse(await zip.files[MANIFEST_FILE_NAME].async("string"));
	await editBackup(manifest, zip);
	zip.file(MANIFEST_FILE_NAME, JSON.stringify(manifest));
	return zip.generateAsync({ type: "uint8array", compression: "DEFLATE" });
}
