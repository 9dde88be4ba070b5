import { readFileSync } from "node:fs";
import path from "node:path";
import JSZip from "jszip";
import { EMPTY_FILTER } from "@/domain/archiveQuery";
import { StorageFullError } from "@/domain/errors";
import {
	createBackupBytes,
	openArchiveWith,
	openBackupBytes,
	openSourceArchive,
	readArchiveContents,
	restoreBytes,
	rewriteBackup,
} from "@/test/backupFixtures";
import { FAULT_KINDS, runWithEachFault } from "@/test/faultInjection";
import { openTestArchive } from "@/test/testArchive";

let backupBytes: Uint8Array;
let sourceContents: object;

beforeAll(async () => {
	const source = await openSourceArchive();
	backupBytes = await createBackupBytes(source);
	sourceContents = await readArchiveContents(source);
});

async function listEntries({ services }) {
	const { entries } = await services.browse.getGridPage(EMPTY_FILTER, null);
	return Promise.all(entries.map(({ id }) => services.entries.getEntry(id)));
}

it("previews the backup's date and the entries that each mode affects", async () => {
	const { preview } = await openBackupBytes(await openArchiveWith("A", "B", "C"), backupBytes);
	expect(preview).toEqual({
		createdAt: expect.any(Number),
		entryCount: 2,
		newEntryCount: 2,
		currentEntryCount: 3,
		missingImageCount: 0,
	});
});

it("leaves only the backup's records and files after Replace", async () => {
	const archive = await openArchiveWith("Old");
	await restoreBytes(archive, backupBytes, "replace");
	expect(await readArchiveContents(archive)).toEqual(sourceContents);
});

it("replaces an archive with its own backup", async () => {
	const archive = await openSourceArchive();
	const contents = await readArchiveContents(archive);
	await restoreBytes(archive, await createBackupBytes(archive), "replace");
	expect(await readArchiveContents(archive)).toEqual(contents);
});

it("resumes recognition of entries that were pending", async () => {
	const source = await openTestArchive();
	await source.addEntry({ ocrStatus: "pending" });
	const target = await openTestArchive();
	target.adapters.textRecognizer.recognizeText = async () => [
		{ text: "pay rent", box: null, words: [] },
	];
	await restoreBytes(target, await createBackupBytes(source));
	await target.services.recognition.waitUntilIdle();
	expect(await listEntries(target)).toMatchObject([{ ocrStatus: "done", ocrText: "pay rent" }]);
});

// Never regenerate this file: it stands for the backups that users already have.
it("restores the version 1 fixture", async () => {
	const archive = await openTestArchive();
	await restoreBytes(archive, readFileSync(path.join(__dirname, "fixtures/version1.zip")));
	const [chainRule, cafePlan] = await listEntries(archive);

	expect(chainRule).toMatchObject({ title: "Chain rule", ocrStatus: "empty", category: null });
	expect(cafePlan).toMatchObject({
		title: "Café plan",
		titleEdited: true,
		ocrText: "buy milk\ncall plumber",
		wordBoxes: [{ text: "milk", x: 0.25, y: 0.1, width: 0.2, height: 0.125 }],
		category: { name: "Study" },
		tags: [{ name: "work" }, { name: "errands" }],
	});
	expect(await readArchiveContents(archive)).toMatchObject({
		aiResults: [{ summaryText: "Two errands." }, { kind: "todos", edited: true }],
		todos: [
			{ text: "buy milk", done: true },
			{ text: "call plumber", done: false },
		],
		fileCount: 4,
	});
});

describe("Merge", () => {
	async function mergeIntoSimilarArchive() {
		const archive = await openTestArchive();
		await archive.addEntry({ title: "Mine", categoryName: "study", tagNames: ["work"] });
		return { archive, result: await restoreBytes(archive, backupBytes, "merge") };
	}

	it("links both sides to one category when the names differ only in case", async () => {
		const { archive } = await mergeIntoSimilarArchive();
		expect(await archive.services.categories.listCategories()).toMatchObject([
			{ name: "study", entryCount: 2 },
		]);
	});

	it("links both sides to one tag when the names match", async () => {
		const { archive } = await mergeIntoSimilarArchive();
		expect(await archive.services.tags.listTags()).toMatchObject([
			{ name: "work", entryCount: 2 },
			{ name: "errands", entryCount: 1 },
		]);
	});

	it("leaves an archive whose backup restores, whatever the merged sort order", async () => {
		const archive = await openTestArchive();
		await archive.addEntry({ categoryName: "Home" });
		const bytes = await rewriteBackup(
			await createBackupBytes(await openSourceArchive()),
			(manifest) => {
				manifest.categories[0].sortOrder = 2 ** 31 - 1;
			},
		);
		await restoreBytes(archive, bytes, "merge");
		const result = await restoreBytes(await openTestArchive(), await createBackupBytes(archive));
		expect(result.addedCategoryCount).toBe(2);
	});

	it("reports what it added", async () => {
		const { result } = await mergeIntoSimilarArchive();
		expect(result).toMatchObject({ addedEntryCount: 2, addedCategoryCount: 0, addedTagCount: 1 });
	});

	it("adds nothing the second time", async () => {
		const { archive } = await mergeIntoSimilarArchive();
		const contents = await readArchiveContents(archive);
		const result = await restoreBytes(archive, backupBytes, "merge");
		expect(result).toMatchObject({ addedEntryCount: 0, skippedEntryCount: 2 });
		expect(await readArchiveContents(archive)).toEqual(contents);
	});

	it("keeps the edits made to an entry since the backup", async () => {
		const archive = await openTestArchive();
		await restoreBytes(archive, backupBytes);
		const [, { id }] = await listEntries(archive);
		await archive.services.entries.editEntry(id, { title: "Edited", tagNames: [] });
		await restoreBytes(archive, backupBytes, "merge");
		expect(await archive.services.entries.getEntry(id)).toMatchObject({
			title: "Edited",
			tags: [],
		});
	});
});

describe("a backup that was unpacked and zipped again", () => {
	const renameFiles = (getName) => (files) => files.map(([name, bytes]) => [getName(name), bytes]);
	const editManifest = (editText) => (files) =>
		files.map(([name, bytes]) => [name, name === "manifest.json" ? editText(`${bytes}`) : bytes]);
	const addFinderFiles = (files) => [
		...files.flatMap(([name]) => [[`__MACOSX/${name.replace(/[^/]+$/, "._$&")}`, "attributes"]]),
		[".DS_Store", "view options"],
		...files,
	];

	it.each([
		["deflated entries", (files) => files],
		["a wrapping directory", renameFiles((name) => `Sauvegarde été/${name}`)],
		["a leading ./", renameFiles((name) => `./${name}`)],
		["backslash separators", renameFiles((name) => `Backup/${name}`.replaceAll("/", "\\"))],
		["__MACOSX and .DS_Store", addFinderFiles],
		["a byte order mark", editManifest((text) => `\uFEFF${text}`)],
		["CRLF line ends", editManifest((text) => text.replaceAll("\n", "\r\n"))],
	])("restores with %s", async (_description, editFiles) => {
		const { files } = await JSZip.loadAsync(backupBytes);
		const unpackedFiles = await Promise.all(
			Object.values(files).map(async (file) => [file.name, await file.async("nodebuffer")]),
		);
		const zip = new JSZip();
		for (const [name, content] of editFiles(unpackedFiles)) zip.file(name, content);
		const archive = await openTestArchive();
		await restoreBytes(
			archive,
			await zip.generateAsync({ type: "uint8array", compression: "DEFLATE" }),
		);
		expect(await readArchiveContents(archive)).toEqual(sourceContents);
	});

	it("opens with a changed extension", async () => {
		const { preview } = await openBackupBytes(await openTestArchive(), backupBytes, "backup.jpg");
		expect(preview.entryCount).toBe(2);
	});
});

describe("an interrupted restore", () => {
	async function expectRollback(archive, options, expectedError) {
		const contents = await readArchiveContents(archive);
		await expect(restoreBytes(archive, backupBytes, "replace", options)).rejects.toThrow(
			expectedError,
		);
		expect(await readArchiveContents(archive)).toEqual(contents);
		expect(archive.adapters.cacheFiles.files.size).toBe(0);
	}

	it("changes nothing when storage is full on the third file", async () => {
		const archive = await openArchiveWith("Old");
		const { documentFiles } = archive.adapters;
		const { openWriter } = documentFiles;
		let fileCount = 0;
		documentFiles.openWriter = async (filePath) => {
			const writer = await openWriter(filePath);
			if (++fileCount < 3) return writer;
			documentFiles.availableBytes = 0;
			return { ...writer, write: (bytes) => writer.write(bytes.subarray(0, 10)) };
		};
		await expectRollback(archive, {}, StorageFullError);
	});

	it.each([1, 2])("changes nothing when cancelled after entry %i of 2", async (entryNumber) => {
		const controller = new AbortController();
		const onProgress = ({ completedCount }) => completedCount === entryNumber && controller.abort();
		const options = { signal: controller.signal, onProgress };
		await expectRollback(await openArchiveWith("Old"), options, "aborted");
	});

	it.each(FAULT_KINDS)(
		"leaves the old or the new archive whole, and no staging file, after any %s",
		async (kind) => {
			const faultCount = await runWithEachFault(kind, {
				async arrange(archive) {
					await archive.addEntry({ title: "Old", categoryName: "Home", tagNames: ["old"] });
					return readArchiveContents(archive);
				},
				act: (archive) => restoreBytes(archive, backupBytes),
				async verify(archive, oldContents, didResolve) {
					const expectedContents = didResolve ? sourceContents : oldContents;
					expect(await readArchiveContents(archive)).toEqual(expectedContents);
					expect(archive.adapters.cacheFiles.files.size).toBe(0);
				},
			});
			expect(faultCount).toBeGreaterThan(60);
		},
		120_000,
	);
});
