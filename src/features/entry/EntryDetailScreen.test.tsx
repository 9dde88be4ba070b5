import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressControl, renderApp } from "@/test/renderApp";
import { type EntryFixture, openTestArchive } from "@/test/testArchive";

async function openDetail(fixture: EntryFixture = {}) {
	const archive = await openTestArchive();
	await archive.addEntry({ title: "Older" });
	const entry = await archive.addEntry(fixture);
	archive.adapters.textRecognizer.recognizeText = async () => [
		{ text: "read again", box: null, words: [] },
	];
	await renderApp(archive.adapters);
	await pressControl(/^Board/);
	await screen.findByRole("button", { name: "Summarise" });
	return { ...archive, entry };
}

async function chooseMenuItem(name: string | RegExp) {
	await pressControl("More");
	await pressControl(name);
}

it("copies the text", async () => {
	const { adapters } = await openDetail({ ocrText: "buy milk" });

	await pressControl("Copy text");

	await waitFor(() => expect(adapters.copiedTexts).toEqual(["buy milk"]));
});

it("shows typed text although recognition failed", async () => {
	await openDetail({ ocrText: "typed by hand", ocrEdited: true, ocrStatus: "failed" });

	expect(screen.getByText("typed by hand")).toBeOnTheScreen();
});

it("recognises a failed entry again on Try again", async () => {
	await openDetail({ ocrStatus: "failed", titleEdited: true });

	await pressControl("Try again");

	expect(await screen.findByText("read again")).toBeOnTheScreen();
});

it("overwrites edited text once a rescan is confirmed", async () => {
	await openDetail({ ocrText: "corrected", ocrEdited: true, titleEdited: true });

	await chooseMenuItem(/^Rescan text/);
	await pressControl("Replace text");

	expect(await screen.findByText("read again")).toBeOnTheScreen();
});

it("rotates without overwriting edited text that the user keeps", async () => {
	const { services, entry } = await openDetail({ ocrText: "corrected", ocrEdited: true });

	await chooseMenuItem(/^Rotate/);
	await pressControl("Keep my text");

	await waitFor(async () =>
		expect(await services.entries.getEntry(entry.id)).toMatchObject({
			width: entry.height,
			ocrStatus: "done",
			ocrText: "corrected",
		}),
	);
});

it("deletes the entry and its image after confirmation", async () => {
	const { adapters, entry } = await openDetail();

	await chooseMenuItem("Delete");
	await screen.findByText("Delete this scan?");
	await pressControl("Delete");

	await waitFor(() => expect(adapters.toastMessages).toEqual(["Scan deleted"]));
	expect(await adapters.documentFiles.getSize(entry.imagePath)).toBeNull();
});

it("steps to the next entry of the list", async () => {
	await openDetail();

	await pressControl("Next");

	expect(await screen.findByRole("heading", { name: "Older" })).toBeOnTheScreen();
});

it("keeps stepping after an edit removes the entry from the search results", async () => {
	const { adapters, addEntry } = await openTestArchive();
	await addEntry({ title: "Oat milk" });
	await addEntry({ title: "Buy milk" });
	await renderApp(adapters);
	fireEvent.changeText(await screen.findByRole("searchbox"), "milk");
	await screen.findAllByTestId("text-highlight");
	await pressControl(/^Buy milk/);
	await screen.findByText("1 of 2");
	await pressControl("Edit");
	fireEvent.changeText(await screen.findByLabelText("Title"), "Buy bread");
	await pressControl("Save");
	await screen.findByRole("heading", { name: "Buy bread" });

	await pressControl("Next");

	expect(await screen.findByRole("heading", { name: "Oat milk" })).toBeOnTheScreen();
});

it("says so when the entry no longer exists", async () => {
	const { adapters, services, addEntry } = await openTestArchive();
	const { id } = await addEntry();
	await renderApp(adapters);
	const card = await screen.findByRole("button", { name: /^Board/ });
	await services.entries.deleteEntries([id]);

	fireEvent.press(card);

	expect(await screen.findByText("This scan is gone")).toBeOnTheScreen();
});
