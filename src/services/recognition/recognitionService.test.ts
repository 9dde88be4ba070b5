import { EMPTY_FILTER } from "@/domain/archiveQuery";
import { openTestArchive } from "@/test/testArchive";

const MILK_LINES = [{ text: "buy milk", box: { x: 4, y: 3, width: 20, height: 6 }, words: [] }];
const EDITED_ENTRY = { ocrText: "my words", ocrEdited: true };

/** `duringRecognition` runs once, after the engine has received the image and before it answers. */
async function rescanEntry({
	fixture = {},
	results = [MILK_LINES],
	duringRecognition = async () => {},
}) {
	const { adapters, services, addEntry } = await openTestArchive();
	const { id } = await addEntry(fixture);
	let callCount = 0;
	adapters.textRecognizer.recognizeText = async () => {
		if (callCount === 0) await duringRecognition(services, id);
		const result = results[callCount++];
		if (result instanceof Error) throw result;
		return result;
	};
	await services.recognition.rescanText(id);
	await services.recognition.waitUntilIdle();
	return { services, entry: await services.entries.getEntry(id) };
}

describe("a result", () => {
	it("sets the text, the title and the word boxes", async () => {
		expect((await rescanEntry({})).entry).toMatchObject({
			ocrStatus: "done",
			ocrText: "buy milk",
			title: "buy milk",
			wordBoxes: [{ text: "buy milk", x: 0.1, y: 0.1, width: 0.5, height: 0.2 }],
		});
	});

	it("makes the entry searchable", async () => {
		const { services } = await rescanEntry({});
		const page = await services.search.findExactMatches(
			{ text: "MILK", filter: EMPTY_FILTER },
			null,
		);
		expect(page.results).toHaveLength(1);
	});

	it("without text marks the entry empty and keeps its title", async () => {
		const { entry } = await rescanEntry({ results: [[]] });
		expect(entry).toMatchObject({ ocrStatus: "empty", title: "Board" });
	});

	it("keeps a title that was edited during recognition", async () => {
		const { entry } = await rescanEntry({
			duringRecognition: ({ entries }, id) => entries.editEntry(id, { title: "Mine" }),
		});
		expect(entry).toMatchObject({ title: "Mine", ocrText: "buy milk" });
	});

	it("keeps text that was edited during recognition", async () => {
		const { entry } = await rescanEntry({
			fixture: EDITED_ENTRY,
			duringRecognition: ({ entries }, id) => entries.editEntry(id, { ocrText: "newer words" }),
		});
		expect(entry).toMatchObject({ ocrStatus: "done", ocrText: "newer words", ocrEdited: true });
	});

	it("is dropped when the entry was deleted", async () => {
		const { entry } = await rescanEntry({
			duringRecognition: ({ entries }, id) => entries.deleteEntries([id]),
		});
		expect(entry).toBeNull();
	});

	it("is dropped when the image was rotated, which is then recognised", async () => {
		const { entry } = await rescanEntry({
			results: [MILK_LINES, []],
			duringRecognition: ({ scans }, id) => scans.rotateEntry(id, { overwriteEditedText: false }),
		});
		expect(entry).toMatchObject({ ocrStatus: "empty", title: "Board" });
	});
});

describe("rescanning edited text", () => {
	it("replaces it with a result", async () => {
		const { entry } = await rescanEntry({ fixture: EDITED_ENTRY });
		expect(entry).toMatchObject({ ocrText: "buy milk", ocrEdited: false });
	});

	it.each([
		["empty", []],
		["failed", new Error("Engine failure")],
	])("keeps it, still marked as edited, when the status becomes %s", async (ocrStatus, result) => {
		const { entry } = await rescanEntry({ fixture: EDITED_ENTRY, results: [result] });
		expect(entry).toMatchObject({ ...EDITED_ENTRY, ocrStatus });
	});
});

describe("the queue", () => {
	async function restartWithPendingEntries(recognizeText) {
		const { adapters, addEntry } = await openTestArchive();
		const older = await addEntry({ ocrStatus: "pending" });
		const newer = await addEntry({ ocrStatus: "pending" });
		adapters.textRecognizer.recognizeText = recognizeText;
		const { services } = await openTestArchive(adapters);
		await services.recognition.waitUntilIdle();
		const entries = await Promise.all(
			[newer, older].map(({ id }) => services.entries.getEntry(id)),
		);
		return entries.map((entry) => entry.ocrStatus);
	}

	it("resumes at start-up", async () => {
		expect(await restartWithPendingEntries(async () => MILK_LINES)).toEqual(["done", "done"]);
	});

	it("starts with the newest entry and continues after its failure", async () => {
		const recognizeText = jest
			.fn(async () => MILK_LINES)
			.mockRejectedValueOnce(new Error("Failure"));
		expect(await restartWithPendingEntries(recognizeText)).toEqual(["failed", "done"]);
	});
});

it("recognises an entry when the key-value store is full", async () => {
	const { adapters, services, addEntry } = await openTestArchive();
	const { id } = await addEntry();
	adapters.keyValueStorage.setItem = () => {
		throw new Error("Failed to set value");
	};
	adapters.textRecognizer.recognizeText = async () => MILK_LINES;
	await services.recognition.rescanText(id);
	await services.recognition.waitUntilIdle();
	expect(await services.entries.getEntry(id)).toMatchObject({ ocrText: "buy milk" });
});

describe("an image that terminates the app during recognition", () => {
	async function restartAfterTerminations(terminationCount) {
		const { adapters, addEntry } = await openTestArchive();
		const { id } = await addEntry({ ocrStatus: "pending" });
		for (let index = 0; index < terminationCount; index++) {
			await new Promise((reportCall) => {
				adapters.textRecognizer.recognizeText = (uri) => new Promise(() => reportCall(uri));
				openTestArchive(adapters);
			});
		}
		adapters.textRecognizer.recognizeText = async () => MILK_LINES;
		const { services } = await openTestArchive(adapters);
		await services.recognition.waitUntilIdle();
		return { services, id };
	}

	it.each([
		["done", 2],
		["failed", 3],
	])("is %s after %i terminations", async (ocrStatus, terminationCount) => {
		const { services, id } = await restartAfterTerminations(terminationCount);
		expect(await services.entries.getEntry(id)).toMatchObject({ ocrStatus });
	});

	it("can be rescanned after it was marked as failed", async () => {
		const { services, id } = await restartAfterTerminations(3);
		await services.recognition.rescanText(id);
		await services.recognition.waitUntilIdle();
		expect(await services.entries.getEntry(id)).toMatchObject({ ocrStatus: "done" });
	});
});
