import { act, fireEvent, screen } from "@testing-library/react-native";
import type { RecognizedLine } from "@/platform/textRecognizer";
import { pressControl, renderApp } from "@/test/renderApp";
import { type EntryFixture, openTestArchive } from "@/test/testArchive";

/** A pending entry is recognised as "buy milk" once `finishRecognition` is called. */
async function openEditor(fixture: EntryFixture = {}) {
	const { adapters, services, addEntry } = await openTestArchive();
	const { id } = await addEntry(fixture);
	let resolveLines = (_lines: RecognizedLine[]) => {};
	const lines = new Promise<RecognizedLine[]>((resolve) => {
		resolveLines = resolve;
	});
	adapters.textRecognizer.recognizeText = () => lines;
	await renderApp(adapters);
	await pressControl(/^Board/);
	await pressControl("Edit");
	await screen.findByLabelText("Title");

	return {
		getStoredEntry: () => services.entries.getEntry(id),
		finishRecognition: () =>
			act(async () => resolveLines([{ text: "buy milk", box: null, words: [] }])),
	};
}

async function saveForm() {
	await pressControl("Save");
	await screen.findByRole("button", { name: "More" });
}

it("fills the untouched fields when recognition finishes", async () => {
	const { finishRecognition } = await openEditor({ ocrStatus: "pending" });

	await finishRecognition();

	expect(await screen.findAllByDisplayValue("buy milk")).toHaveLength(2);
});

it("keeps a typed title when recognition finishes", async () => {
	const { finishRecognition, getStoredEntry } = await openEditor({ ocrStatus: "pending" });
	fireEvent.changeText(screen.getByLabelText("Title"), "Shopping");

	await finishRecognition();
	await screen.findByDisplayValue("buy milk");
	await saveForm();

	expect(await getStoredEntry()).toMatchObject({ title: "Shopping", ocrText: "buy milk" });
});

it("does not change a field while it has focus", async () => {
	const { finishRecognition } = await openEditor({ ocrStatus: "pending" });
	fireEvent(screen.getByLabelText("Title"), "focus", { nativeEvent: {} });

	await finishRecognition();
	await screen.findByDisplayValue("buy milk");

	expect(screen.getByLabelText("Title")).toHaveDisplayValue("Board");
});

it("does not mark the untouched title and text as edited", async () => {
	const { getStoredEntry } = await openEditor({ ocrText: "buy milk" });
	fireEvent.changeText(screen.getByLabelText("Add a tag"), "errands,");

	await saveForm();

	expect(await getStoredEntry()).toMatchObject({ titleEdited: false, ocrEdited: false });
});

it("saves a tag that is typed but not yet confirmed", async () => {
	const { getStoredEntry } = await openEditor();
	fireEvent.changeText(screen.getByLabelText("Add a tag"), "Errands");

	await saveForm();

	expect(await getStoredEntry()).toMatchObject({ tags: [{ name: "errands" }] });
});

it("refuses a blank title", async () => {
	const { getStoredEntry } = await openEditor();
	fireEvent.changeText(screen.getByLabelText("Title"), " ");

	await pressControl("Save");

	expect(await screen.findByText("Give the scan a title.")).toBeOnTheScreen();
	expect(await getStoredEntry()).toMatchObject({ title: "Board" });
});

it("closes without a question when nothing changed", async () => {
	await openEditor();

	await pressControl("Close");

	expect(await screen.findByRole("button", { name: "More" })).toBeOnTheScreen();
});

it("keeps the typed text when the user declines to discard it", async () => {
	await openEditor();
	fireEvent.changeText(screen.getByLabelText("Title"), "Shopping");

	await pressControl("Close");
	await pressControl("Keep editing");

	expect(await screen.findByDisplayValue("Shopping")).toBeOnTheScreen();
});

it("leaves the entry unchanged when the user discards", async () => {
	await openEditor();
	fireEvent.changeText(screen.getByLabelText("Title"), "Shopping");

	await pressControl("Close");
	await pressControl("Discard");

	expect(await screen.findByRole("heading", { name: "Board" })).toBeOnTheScreen();
});

describe("with many categories", () => {
	beforeEach(async () => {
		const { adapters, addEntry } = await openTestArchive();
		for (const letter of "ABCDEFGHIJ") {
			await addEntry({ title: `Board ${letter}`, categoryName: `Category ${letter}` });
		}
		await renderApp(adapters);
		await pressControl(/^Board J/);
		await pressControl("Edit");
	});

	it("shows the entry's category while the list is collapsed", async () => {
		await screen.findByRole("button", { name: "3 more" });

		expect(screen.getByRole("radio", { name: "Category J" })).toBeChecked();
	});

	it("lists the other categories on request", async () => {
		await pressControl("3 more");

		expect(screen.getByRole("radio", { name: "Category H" })).toBeOnTheScreen();
	});
});
