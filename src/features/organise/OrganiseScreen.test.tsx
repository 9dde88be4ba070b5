import { fireEvent, screen } from "@testing-library/react-native";
import { pressControl, renderApp } from "@/test/renderApp";
import { openTestArchive } from "@/test/testArchive";

const typeName = async (name) => fireEvent.changeText(await screen.findByLabelText("Name"), name);
const findButton = (name) => screen.findByRole("button", { name });

beforeEach(async () => {
	const { adapters, addEntry } = await openTestArchive();
	await addEntry({ title: "Limits", categoryName: "Études", tagNames: ["exam", "work"] });
	await addEntry({ title: "Sprint", tagNames: ["job"] });
	await renderApp(adapters);
	await pressControl("Organise", "tab");
});

describe("categories", () => {
	it("creates one", async () => {
		await pressControl("New category");
		await typeName(" Home ");
		await pressControl("Create category");

		expect(await findButton("Home, No scans")).toBeOnTheScreen();
	});

	it("creates one from the keyboard", async () => {
		await pressControl("New category");
		await typeName("Home");
		fireEvent(screen.getByLabelText("Name"), "submitEditing");

		expect(await findButton("Home, No scans")).toBeOnTheScreen();
	});

	it("keeps a typed name when the user declines to discard it", async () => {
		await pressControl("New category");
		await typeName("Home");
		await pressControl("Close");
		await pressControl("Keep editing");

		expect(await screen.findByDisplayValue("Home")).toBeOnTheScreen();
	});

	it("renames one", async () => {
		await pressControl("Options for Études");
		await pressControl("Rename or recolour");
		await typeName("Maths");
		await pressControl("Save");

		expect(await findButton("Maths, 1 scan")).toBeOnTheScreen();
	});

	it.each([
		["e\u0301tudes", "You already have a category with this name."],
		["x".repeat(41), "A category name can have up to 40 characters."],
	])("refuses %s and keeps what was typed", async (name, message) => {
		await pressControl("New category");
		await typeName(name);
		await pressControl("Create category");

		expect(await screen.findByText(message)).toBeOnTheScreen();
		expect(screen.getByDisplayValue(name)).toBeOnTheScreen();
	});

	it("shows a category's scans when its row is tapped", async () => {
		await pressControl("Études, 1 scan");

		expect(await screen.findByText("1 of 2 scans")).toBeOnTheScreen();
	});

	it("drops a deleted category from the archive's filter", async () => {
		await pressControl("Études, 1 scan");
		await pressControl("Organise", "tab");
		await pressControl("Options for Études");
		await pressControl("Delete category");
		await pressControl("Delete");
		await screen.findByText("No categories yet");

		await pressControl("Archive", "tab");

		expect(await findButton(/Sprint/)).toBeOnTheScreen();
	});
});

describe("tags", () => {
	beforeEach(async () => {
		await pressControl("Tags", "radio");
		await pressControl("Options for job");
	});

	it("renames one", async () => {
		await pressControl("Rename");
		await typeName("#Office");
		await pressControl("Save");

		expect(await findButton("office, 1 scan")).toBeOnTheScreen();
	});

	it("asks before discarding a typed name", async () => {
		await pressControl("Rename");
		await typeName("office");
		await pressControl("Close");

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
	});

	it("offers to merge when the new name exists", async () => {
		await pressControl("Rename");
		await typeName("#Work ");
		await pressControl("Save");
		await pressControl("Merge");

		expect(await findButton("work, 2 scans")).toBeOnTheScreen();
	});

	it("merges one into a chosen tag", async () => {
		await pressControl("Merge into another tag");
		await pressControl("#exam, 1 scan");
		await pressControl("Merge");

		expect(await findButton("exam, 2 scans")).toBeOnTheScreen();
	});

	it("deletes one", async () => {
		await pressControl("Delete tag");
		await pressControl("Delete");

		expect(await screen.findByText("1 category · 2 tags")).toBeOnTheScreen();
	});
});
