import { openTestArchive } from "@/test/testArchive";

async function openTaggedArchive() {
	const archive = await openTestArchive();
	await archive.addEntry({ tagNames: ["job", "work"] });
	await archive.addEntry({ tagNames: ["job"] });
	const [jobTag, workTag] = await archive.services.tags.listTags();
	return { tags: archive.services.tags, jobTag, workTag };
}

it("counts an entry that had both tags once after a merge", async () => {
	const { tags, jobTag, workTag } = await openTaggedArchive();

	await tags.mergeTags(jobTag.id, workTag.id);

	expect(await tags.listTags()).toEqual([{ id: workTag.id, name: "work", entryCount: 2 }]);
});

it("keeps a tag that is merged into itself", async () => {
	const { tags, jobTag, workTag } = await openTaggedArchive();

	await tags.mergeTags(jobTag.id, jobTag.id);

	expect(await tags.listTags()).toEqual([jobTag, workTag]);
});

it("refuses to rename a tag to another tag's name", async () => {
	const { tags, jobTag } = await openTaggedArchive();

	await expect(tags.renameTag(jobTag.id, "WORK")).rejects.toMatchObject({ code: "tagNameTaken" });
});
