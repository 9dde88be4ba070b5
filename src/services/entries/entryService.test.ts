import { openTestArchive } from "@/test/testArchive";

const createTagNames = (count) => Array.from({ length: count }, (_, index) => `tag${index}`);

describe("editEntry", () => {
	it("reuses a tag that differs only in case", async () => {
		const { services, addEntry } = await openTestArchive();
		await addEntry({ tagNames: ["work"] });
		const entry = await addEntry();

		await services.entries.editEntry(entry.id, { tagNames: ["#Work "] });

		expect(await services.tags.listTags()).toMatchObject([{ name: "work", entryCount: 2 }]);
	});

	it("keeps tags in the order they were given", async () => {
		const { services, addEntry } = await openTestArchive();
		const entry = await addEntry({ tagNames: ["a"] });

		await services.entries.editEntry(entry.id, { tagNames: ["z", "a"] });

		const { tags } = await services.entries.getEntry(entry.id);
		expect(tags.map((tag) => tag.name)).toEqual(["z", "a"]);
	});

	it("marks only the edited field as edited", async () => {
		const { services, addEntry } = await openTestArchive();
		const entry = await addEntry();

		await services.entries.editEntry(entry.id, { title: " Plan " });

		expect(await services.entries.getEntry(entry.id)).toMatchObject({
			title: "Plan",
			titleEdited: true,
			ocrEdited: false,
		});
	});

	it.each([
		["titleEmpty", { title: "  " }],
		["titleTooLong", { title: "x".repeat(121) }],
		["ocrTextTooLong", { ocrText: "x".repeat(20_001) }],
		["tagNameTooLong", { title: "New", tagNames: ["x".repeat(31)] }],
		["tooManyTags", { title: "New", tagNames: createTagNames(21) }],
	])("changes nothing when it rejects with %s", async (code, edit) => {
		const { services, addEntry } = await openTestArchive();
		const entry = await addEntry({ tagNames: ["kept"] });
		const expected = await services.entries.getEntry(entry.id);

		await expect(services.entries.editEntry(entry.id, edit)).rejects.toMatchObject({ code });

		expect(await services.entries.getEntry(entry.id)).toEqual(expected);
	});
});

describe("addTags", () => {
	it("tags no entry when one of them is at the limit", async () => {
		const { services, addEntry } = await openTestArchive();
		const untaggedEntry = await addEntry();
		const fullEntry = await addEntry({ tagNames: createTagNames(20) });

		const tagging = services.entries.addTags([untaggedEntry.id, fullEntry.id], ["extra"]);

		await expect(tagging).rejects.toMatchObject({ code: "tooManyTags" });
		expect((await services.entries.getEntry(untaggedEntry.id)).tags).toEqual([]);
	});
});

describe("deleteEntries", () => {
	it("removes the image files of those entries only", async () => {
		const { adapters, services, addEntry } = await openTestArchive();
		const keptEntry = await addEntry({ createdAt: 5 });
		const deletedEntry = await addEntry({ createdAt: 5 });

		await services.entries.deleteEntries([deletedEntry.id]);

		expect([...adapters.documentFiles.files.keys()]).toEqual([
			keptEntry.imagePath,
			keptEntry.thumbPath,
		]);
	});
});
