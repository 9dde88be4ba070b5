import type { Page } from "@playwright/test";
import { downloadBackup, getSheet, pickBackupFile } from "./support/backupSteps";
import { BOARD_PHOTO } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { loadPreview } from "./support/previewPage";

const TITLES = ["Sprint plan", "Buy milk", "Chain rule", "Café menu ideas", "Packing list"];

async function expectFiveEntriesWithImages(page: Page): Promise<void> {
	await expect(page.getByText("5 scans", { exact: true }).first()).toBeVisible();
	for (const title of TITLES) {
		const thumbnail = page.getByRole("button", { name: title }).locator("img").first();
		await thumbnail.scrollIntoViewIfNeeded();
		await expect(thumbnail).not.toHaveJSProperty("naturalWidth", 0);
	}
}

test("acceptance check 10: a backup restores on a fresh phone", async ({
	page,
	browser,
	openPreview,
}) => {
	test.slow();
	await openPreview({ boardCount: 5 });
	const backup = await downloadBackup(page);

	const secondContext = await browser.newContext();
	const secondPage = await secondContext.newPage();
	await loadPreview(secondPage, { scenario: "empty" });
	await pickBackupFile(secondPage, backup, () =>
		secondPage.getByRole("button", { name: "Restore from a backup" }).click(),
	);
	await expect(getSheet(secondPage, "Restore this backup?")).toContainText("5 scans");
	await secondPage.getByRole("button", { name: "Replace" }).click();
	await expect(getSheet(secondPage, "Backup restored")).toContainText("5 scans added");
	await secondPage.getByRole("button", { name: "Done" }).click();

	await expectFiveEntriesWithImages(secondPage);
	await secondPage.getByRole("button", { name: "Buy milk" }).click();
	await expect(secondPage.getByRole("button", { name: "Show scans tagged errands" })).toBeVisible();
	await expect(secondPage.getByText("call plumber")).toBeVisible();
	await secondContext.close();
});

test("acceptance check 11: a renamed JPEG is refused and the entries remain", async ({
	page,
	openPreview,
}) => {
	await openPreview({ boardCount: 5 });
	await pickBackupFile(page, BOARD_PHOTO.buffer);
	await expect(getSheet(page, "Couldn't restore")).toContainText("This file isn't a backup");

	await openPreview({ boardCount: 5 });
	await expectFiveEntriesWithImages(page);
});
