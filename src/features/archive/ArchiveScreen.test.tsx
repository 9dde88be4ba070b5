import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { EMPTY_FILTER } from "@/domain/archiveQuery";
import { GRID_PAGE_SIZE } from "@/services/search/browseService";
import { pressControl, renderApp } from "@/test/renderApp";
import { openTestArchive } from "@/test/testArchive";

const SHOPPING = {
	title: "Shopping",
	ocrText: "buy milk",
	categoryName: "Home",
	tagNames: ["errands"],
};
const SPRINT = { title: "Sprint", ocrText: "fix login", categoryName: "Work" };

async function renderArchive(fixtures) {
	const archive = await openTestArchive();
	const entries = [];
	for (const fixture of fixtures) entries.push(await archive.addEntry(fixture));
	await renderApp(archive.adapters);
	await screen.findByRole("button", { name: new RegExp(entries.at(-1).title) });
	return { ...archive, entries };
}

async function typeSearch(text) {
	const searchbox = screen.getByLabelText("Search what you wrote");
	fireEvent(searchbox, "focus", { nativeEvent: {} });
	await act(async () => fireEvent.changeText(searchbox, text));
}

const waitUntilRemoved = (name) =>
	waitFor(() => expect(screen.queryByRole("button", { name })).toBeNull());

it("shows the entries when the drafts cannot be listed", async () => {
	const { adapters, addEntry } = await openTestArchive();
	await addEntry(SPRINT);
	const { listFileNames } = adapters.documentFiles;
	adapters.documentFiles.listFileNames = (directory) =>
		directory.startsWith("drafts")
			? Promise.reject(new Error("I/O error"))
			: listFileNames(directory);

	await renderApp(adapters);
	await pressControl(/Sprint/);

	expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
});

describe("search", () => {
	it("lists only the entries that match", async () => {
		await renderArchive([SHOPPING, SPRINT]);

		await typeSearch("MILK");

		expect(await screen.findByText("1 result")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: /Sprint/ })).toBeNull();
	});

	it("lists a misreading under its own heading", async () => {
		await renderArchive([SHOPPING, { title: "Misread", ocrText: "rnilk" }]);

		await typeSearch("milk");

		expect(await screen.findByRole("heading", { name: "Close matches" })).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: /Misread/ })).toBeOnTheScreen();
	});

	it("offers to search all scans when a filter hides the results", async () => {
		await renderArchive([SHOPPING, SPRINT]);
		await pressControl("Work", "radio");
		await typeSearch("milk");

		await pressControl("Search all scans");

		expect(await screen.findByRole("button", { name: /Shopping/ })).toBeOnTheScreen();
	});

	it("remembers a submitted search until it is cleared", async () => {
		await renderArchive([SHOPPING]);
		await typeSearch("milk");
		fireEvent(screen.getByLabelText("Search what you wrote"), "submitEditing");
		await typeSearch("");
		await screen.findByRole("button", { name: "milk" });

		await pressControl("Clear recent searches");

		expect(await screen.findByText("Find any board")).toBeOnTheScreen();
	});
});

describe("filters", () => {
	it("narrows the grid to a tag", async () => {
		await renderArchive([SHOPPING, SPRINT]);

		await pressControl("Tags");
		await pressControl("#errands, 1 scan", "checkbox");
		await pressControl("Show 1 scan");

		await waitUntilRemoved(/Sprint/);
		expect(screen.getByRole("button", { name: /Shopping/ })).toBeOnTheScreen();
	});

	it("clears in one tap", async () => {
		await renderArchive([SHOPPING, SPRINT]);
		await pressControl("Uncategorised", "radio");
		await screen.findByText("No scans here");

		await pressControl("Clear filters");

		expect(await screen.findByRole("button", { name: /Sprint/ })).toBeOnTheScreen();
	});
});

describe("selection", () => {
	it("starts on a long press", async () => {
		await renderArchive([SHOPPING, SPRINT]);

		fireEvent(screen.getByRole("button", { name: /Sprint/ }), "longPress");

		expect(await screen.findByRole("checkbox", { name: /Sprint/ })).toBeChecked();
	});

	it("selects all entries, beyond the loaded page", async () => {
		const entryCount = GRID_PAGE_SIZE * 2 + 5;
		await renderArchive(
			Array.from({ length: entryCount }, (_, index) => ({ title: `Board ${index}` })),
		);
		await pressControl("Select");
		await waitFor(() => expect(screen.getByRole("button", { name: "Select all" })).toBeEnabled());

		await pressControl("Select all");

		expect(await screen.findByText(`${entryCount} selected`)).toBeOnTheScreen();
	});

	it("offers no Select all among the recently opened entries", async () => {
		await renderArchive([SHOPPING, SPRINT]);
		await pressControl(/Sprint/);
		await pressControl("Back");
		await typeSearch("");

		fireEvent(await screen.findByRole("button", { name: /Sprint/ }), "longPress");

		await screen.findByText("1 selected");
		expect(screen.queryByRole("button", { name: "Select all" })).toBeNull();
	});

	it("shows the tab bar after the last entry is deleted from a search", async () => {
		await renderArchive([SHOPPING]);
		await typeSearch("milk");
		await screen.findByText("1 result");
		fireEvent(screen.getByRole("button", { name: /Shopping/ }), "longPress");

		await pressControl("Delete");
		await screen.findByText("Delete this scan?");
		await pressControl("Delete");

		await screen.findByText("No scans yet.");
		expect(await screen.findByRole("tab", { name: "Settings" })).toBeOnTheScreen();
	});

	describe("with one of two entries selected", () => {
		let archive = null;

		beforeEach(async () => {
			archive = await renderArchive([SHOPPING, SPRINT]);
			await pressControl("Select");
			await pressControl(/Sprint/, "checkbox");
		});

		it("moves it to a category", async () => {
			await pressControl("Category");
			await pressControl("Home");

			await screen.findByRole("button", { name: "Select" });
			expect((await archive.services.entries.getEntry(archive.entries[1].id)).category.name).toBe(
				"Home",
			);
		});

		it("adds a tag that is typed but not yet confirmed", async () => {
			await pressControl("Tag");
			fireEvent.changeText(await screen.findByLabelText("Add a tag"), "Q1");
			await pressControl("Add tags");

			await screen.findByRole("button", { name: "Select" });
			expect((await archive.services.entries.getEntry(archive.entries[1].id)).tags).toMatchObject([
				{ name: "q1" },
			]);
		});

		it("asks before closing the tag sheet with a typed tag", async () => {
			await pressControl("Tag");
			fireEvent.changeText(await screen.findByLabelText("Add a tag"), "Q1");
			await pressControl("Close");

			expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
		});

		it("deletes it after confirmation", async () => {
			await pressControl("Delete");
			await screen.findByText("Delete this scan?");
			await pressControl("Delete");

			expect(await screen.findByText("1 scan")).toBeOnTheScreen();
		});

		it("keeps it when the deletion is cancelled", async () => {
			await pressControl("Delete");
			await pressControl("Cancel");

			await screen.findByText("1 selected");
			expect(await archive.services.browse.countEntries(EMPTY_FILTER)).toBe(2);
		});
	});
});
