import { insertAiResult, insertTodo } from "@/database/aiResultRepository";
import { StorageFullError } from "@/domain/errors";
import { DOCUMENT_LABELS, exportFile } from "@/test/exportFixtures";
import { openTestArchive, type TestArchive } from "@/test/testArchive";
import { MissingImagesError } from "./exportJob";

const FORMATS = ["pdf", "jpeg", "text", "markdown"];

let archive: TestArchive;
let adapters: TestArchive["adapters"];

beforeEach(async () => {
	archive = await openTestArchive();
	adapters = archive.adapters;
});

afterEach(() => jest.restoreAllMocks());

function shareEntries(format, entries, options = {}) {
	const entryIds = entries.map(({ id }) => id);
	return archive.services.exports.shareEntries({
		format,
		entryIds,
		labels: DOCUMENT_LABELS,
		...options,
	});
}

async function addEntries(...titles) {
	const entries = [];
	for (const title of titles) entries.push(await archive.addEntry({ title }));
	return entries;
}

const listSharedNames = () => adapters.sharedFiles.map(({ fileName }) => fileName);

describe("sharing", () => {
	it.each([
		["pdf", "Plan.pdf", "application/pdf"],
		["jpeg", "Plan.jpg", "image/jpeg"],
		["text", "Plan.txt", "text/plain"],
		["markdown", "Plan.md", "text/markdown"],
	])("shares %s from the cache as %s", async (format, fileName, mimeType) => {
		await shareEntries(format, await addEntries("Plan"));
		const uri = expect.stringMatching(`^file:///cache/exports/.+/${fileName}$`);
		expect(adapters.sharedFiles).toEqual([{ uri, fileName, mimeType }]);
	});

	it("does not overwrite an earlier export with the same title", async () => {
		await shareEntries("text", [await archive.addEntry({ title: "Plan", ocrText: "first" })]);
		await shareEntries("text", [await archive.addEntry({ title: "Plan", ocrText: "second" })]);
		expect(Buffer.from(adapters.readUri(adapters.sharedFiles[0].uri)).toString()).toContain(
			"first",
		);
	});

	it("reports a dismissed share sheet as cancelled", async () => {
		adapters.shareSheet.shareFiles = async () => "cancelled";
		expect(await shareEntries("text", await addEntries("Plan"))).toEqual({ status: "cancelled" });
	});

	it("reports an unknown outcome of the share sheet as shared", async () => {
		adapters.shareSheet.shareFiles = async () => "unknown";
		const result = await shareEntries("text", await addEntries("Plan"));
		expect(result).toMatchObject({ status: "shared" });
	});

	it.each(["pdf", "jpeg"])("refuses 101 entries as %s", async (format) => {
		const [entry] = await addEntries("Plan");
		await expect(shareEntries(format, Array(101).fill(entry))).rejects.toThrow(RangeError);
	});

	it.each(FORMATS)("rejects a deleted entry as %s", async (format) => {
		await expect(shareEntries(format, [{ id: "deleted" }])).rejects.toThrow(/exist/);
	});

	it("reports progress from none to all of the entries", async () => {
		const counts = [];
		await shareEntries("pdf", await addEntries("A", "B"), {
			onProgress: ({ completedCount }) => counts.push(completedCount),
		});
		expect([counts[0], counts.at(-1)]).toEqual([0, 2]);
	});
});

describe("images", () => {
	it("shares the stored JPEG unchanged", async () => {
		const [entry] = await addEntries("Plan");
		const storedJpeg = await adapters.documentFiles.readBytes(entry.imagePath);
		expect((await exportFile(archive, "jpeg", [entry])).equals(storedJpeg)).toBe(true);
	});

	it("numbers images with equal titles", async () => {
		await shareEntries("jpeg", await addEntries("Plan", "Plan"));
		expect(listSharedNames()).toEqual(["Plan.jpg", "Plan (2).jpg"]);
	});

	it("exports the image of an entry that is rotated meanwhile", async () => {
		const entry = await archive.addEntry();
		const { getSize } = adapters.documentFiles;
		jest.spyOn(adapters.documentFiles, "getSize").mockImplementationOnce(async (path) => {
			await archive.services.scans.rotateEntry(entry.id, { overwriteEditedText: false });
			return getSize(path);
		});
		expect(await shareEntries("jpeg", [entry])).toEqual({ status: "shared", missingImageCount: 0 });
	});

	it("leaves out and counts a missing image", async () => {
		const entries = await addEntries("Lost", "Kept");
		await adapters.documentFiles.deletePath(entries[0].imagePath);
		expect(await shareEntries("jpeg", entries)).toEqual({ status: "shared", missingImageCount: 1 });
		expect(listSharedNames()).toEqual(["Kept.jpg"]);
	});

	it("rejects when every image is missing", async () => {
		const entries = await addEntries("Lost");
		await adapters.documentFiles.deletePath(entries[0].imagePath);
		await expect(shareEntries("jpeg", entries)).rejects.toThrow(MissingImagesError);
	});
});

describe("text", () => {
	it("writes the title, tags and recognised text", async () => {
		const entry = await archive.addEntry({ title: "会议", tagNames: ["b", "a"], ocrText: "x\ny" });
		expect(String(await exportFile(archive, "text", [entry]))).toBe("会议\n#b #a\n\nx\ny\n");
	});

	it("combines more entries than a batch in one file, in the order given", async () => {
		const titles = Array.from({ length: 120 }, (_, index) => `Board ${index}`);
		const entries = (await addEntries(...titles)).reverse();
		const text = String(await exportFile(archive, "text", entries));
		expect(text.split(/\n-{40}\n/).map((part) => part.trim())).toEqual(titles.reverse());
	});

	it("adds the stored summary and to-dos to Markdown", async () => {
		const [entry] = await addEntries("Plan");
		await archive.services.database.runTransaction(async (transaction) => {
			const result = { entryId: entry.id, summaryText: null, edited: false, createdAt: 0 };
			await insertAiResult(transaction, {
				...result,
				id: "s",
				kind: "summary",
				summaryText: "Chores",
			});
			await insertAiResult(transaction, { ...result, id: "t", kind: "todos" });
			await insertTodo(transaction, {
				id: "1",
				aiResultId: "t",
				text: "Pay",
				done: false,
				position: 1,
			});
			await insertTodo(transaction, {
				id: "2",
				aiResultId: "t",
				text: "Call",
				done: true,
				position: 0,
			});
		});
		expect(String(await exportFile(archive, "markdown", [entry]))).toContain(
			"## Summary\n\nChores\n\n## To-dos\n\n- [x] Call\n- [ ] Pay\n",
		);
	});
});

describe("clean-up", () => {
	it.each(FORMATS)("shares nothing and keeps no file when %s is cancelled", async (format) => {
		const controller = new AbortController();
		const options = { signal: controller.signal, onProgress: () => controller.abort() };
		const result = await shareEntries(format, await addEntries("A", "B"), options);
		expect([result, adapters.sharedFiles, adapters.cacheFiles.files.size]).toEqual([
			{ status: "cancelled" },
			[],
			0,
		]);
	});

	it.each(FORMATS)("rejects %s when the storage is full", async (format) => {
		adapters.cacheFiles.availableBytes = 0;
		await expect(shareEntries(format, await addEntries("A"))).rejects.toThrow(StorageFullError);
	});

	it("deletes a file that was truncated, and does not share it", async () => {
		const { openWriter } = adapters.cacheFiles;
		adapters.cacheFiles.openWriter = async (path) => ({
			...(await openWriter(path)),
			write: async () => {},
		});
		await expect(shareEntries("pdf", await addEntries("A"))).rejects.toThrow(/has size 0/);
		expect([adapters.sharedFiles, adapters.cacheFiles.files.size]).toEqual([[], 0]);
	});

	it("deletes exported files at the next start-up", async () => {
		await shareEntries("text", await addEntries("A"));
		await openTestArchive(adapters);
		expect(adapters.cacheFiles.files.size).toBe(0);
	});

	it("deletes an export from an hour ago when the next one starts", async () => {
		await shareEntries("text", await addEntries("Old"));
		jest.spyOn(Date, "now").mockReturnValue(Date.now() + 3_600_000);
		await shareEntries("text", await addEntries("New"));
		expect([...adapters.cacheFiles.files.keys()]).toEqual([expect.stringMatching(/New\.txt$/)]);
	});
});
