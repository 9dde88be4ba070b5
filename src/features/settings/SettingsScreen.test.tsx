import { screen, waitFor, waitForElementToBeRemoved } from "@testing-library/react-native";
import { createSettingsStore } from "@/stores/settingsStore";
import { createBackupBytes, openArchiveWith, readArchiveContents } from "@/test/backupFixtures";
import { pressControl, renderApp } from "@/test/renderApp";

const readSettings = ({ adapters }) => createSettingsStore(adapters.keyValueStorage).getState();
const findButton = (name) => screen.findByRole("button", { name });

async function openSettings(...titles) {
	const archive = await openArchiveWith(...titles);
	await renderApp(archive.adapters);
	await pressControl("Settings", "tab");
	return archive;
}

async function pickBackupOf({ adapters }, ...titles) {
	const bytes = await createBackupBytes(await openArchiveWith(...titles));
	await adapters.externalFiles.writeBytes("backup.zip", bytes);
	adapters.documentPicker.pickDocument = async () => adapters.externalFiles.getUri("backup.zip");
	await pressControl("Restore from a backup");
}

describe("preferences", () => {
	it("stores the default look", async () => {
		const archive = await openSettings("A");
		await pressControl("Greyscale", "radio");
		expect(readSettings(archive).defaultEnhanceMode).toBe("greyscale");
	});

	it("stores the appearance", async () => {
		const archive = await openSettings("A");
		await pressControl("Appearance, System");
		await pressControl("Dark", "radio");
		expect(readSettings(archive).appearance).toBe("dark");
	});

	it("turns AI on only once the user accepts the privacy note", async () => {
		const archive = await openSettings("A");
		await pressControl("Summaries and to-dos", "switch");
		expect(readSettings(archive).isAiEnabled).toBe(false);
		await pressControl("Turn on");
		await waitFor(() => expect(readSettings(archive).isAiEnabled).toBe(true));
	});
});

describe("backup", () => {
	it("shows the last backup once its file is shared", async () => {
		await openSettings("A");
		await pressControl(/No backup yet · 1 scan/);
		await pressControl("Done");
		expect(await findButton(/Last backup today · no new scans/)).toBeOnTheScreen();
	});

	it("records no backup when the share sheet is cancelled", async () => {
		const archive = await openSettings("A");
		archive.adapters.shareSheet.shareFiles = jest.fn(async () => "cancelled");
		await pressControl(/Back up archive/);
		await findButton("Save backup");
		expect(archive.adapters.shareSheet.shareFiles).toHaveBeenCalledTimes(1);
		expect(readSettings(archive).lastBackupAt).toBeNull();
	});

	describe("when the share outcome is unknown", () => {
		let archive = null;

		beforeEach(async () => {
			archive = await openSettings("A");
			archive.adapters.shareSheet.shareFiles = async () => "unknown";
			await pressControl(/Back up archive/);
		});

		it("records the backup once the user confirms that it is saved", async () => {
			await pressControl("Yes, it's saved");
			await pressControl("Done");
			expect(await findButton(/Last backup today · no new scans/)).toBeOnTheScreen();
		});

		it("records no backup when the user has not saved it", async () => {
			await pressControl("Not yet");
			await findButton("Save backup");
			expect(readSettings(archive).lastBackupAt).toBeNull();
		});
	});

	it("shares nothing after Cancel", async () => {
		const { adapters } = await openSettings("A");
		let finishRead = (_bytes) => {};
		adapters.documentFiles.readBytes = jest.fn(
			() => new Promise((resolve) => (finishRead = resolve)),
		);
		await pressControl(/Back up archive/);
		await waitFor(() => expect(adapters.documentFiles.readBytes).toHaveBeenCalled());
		await pressControl("Cancel");
		finishRead(new Uint8Array(1));
		await waitForElementToBeRemoved(() => screen.queryByText("Backing up"));
		expect(adapters.sharedFiles).toEqual([]);
	});

	it("stores the dismissal of the reminder", async () => {
		const archive = await openArchiveWith(...Array(20).fill("Board"));
		await renderApp(archive.adapters);
		await pressControl("Dismiss backup reminder");
		expect(screen.queryByText("Time to back up")).toBeNull();
		expect(readSettings(archive).dismissedReminderCount).toBe(20);
	});
});

describe("restore", () => {
	it("reports what a merge added", async () => {
		await pickBackupOf(await openSettings("A"), "B", "C");
		await pressControl("Merge, Keeps your scans and adds 2 new ones");
		expect(await screen.findByText("2 scans added")).toBeOnTheScreen();
	});

	it("keeps the archive when the user declines to replace it", async () => {
		const archive = await openSettings("A", "B");
		const contents = await readArchiveContents(archive);
		await pickBackupOf(archive, "C");
		await pressControl("Replace, Removes the 2 scans on this phone");
		await pressControl("Cancel");
		await findButton(/^Merge/);
		expect(await readArchiveContents(archive)).toEqual(contents);
	});

	it("deletes its copy of the file when the sheet closes", async () => {
		const archive = await openSettings("A");
		await pickBackupOf(archive, "B");
		await pressControl(/^Merge/);
		await pressControl("Done");
		await waitFor(() => expect(archive.adapters.cacheFiles.files.size).toBe(0));
	});
});
