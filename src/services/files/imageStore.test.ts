import { openTestArchive } from "@/test/testArchive";

it("deletes the other released files when one cannot be deleted", async () => {
	const { adapters, services, addEntry } = await openTestArchive();
	const { documentFiles } = adapters;
	const { id } = await addEntry({ imagePath: "images/a.jpg", thumbPath: "images/b.jpg" });
	jest.spyOn(documentFiles, "deletePath").mockRejectedValueOnce(new Error("File is locked"));

	await services.entries.deleteEntries([id]);

	expect([...documentFiles.files.keys()]).toEqual(["images/a.jpg"]);
});
