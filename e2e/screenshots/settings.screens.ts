import type { Page } from "@playwright/test";
import JSZip from "jszip";
import { downloadBackup, getSheet, pickBackupFile, pressSettingsRow } from "../support/backupSteps";
import { BOARD_PHOTO } from "../support/chromium";
import { expect, test } from "../support/fixtures";

function pressButton(page: Page, name: string | RegExp): Promise<void> {
	return page.getByRole("button", { name }).last().click();
}

/** Stalls the task at its seventh image file, which is that of the fourth entry. */
function stallImageCopy(page: Page, method: "readBytes" | "openWriter"): Promise<void> {
	return page.evaluate((name) => {
		const { documentFiles } = window.adapters;
		const original = documentFiles[name];
		let callCount = 0;
		Object.assign(documentFiles, {
			[name]: (path: string) => (++callCount === 7 ? new Promise(() => {}) : original(path)),
		});
	}, method);
}

test("settings, privacy and help", async ({ page, openPreview, captureState }) => {
	test.slow();
	await openPreview({ boardCount: 5 });
	await page.getByRole("tab", { name: "Settings" }).click();
	await captureState("settings-default");

	await page.getByRole("switch", { name: "Summaries and to-dos" }).click();
	await captureState("settings-ai-privacy-note");
	await pressButton(page, "Turn on");
	await pressButton(page, "Appearance");
	await captureState("settings-appearance");
	await pressButton(page, "Close");
	await page.getByText("Wipeproof 1.0.0").evaluate((element) => element.scrollIntoView());
	await captureState("settings-end");

	await pressButton(page, "Privacy");
	await captureState("settings-privacy");
	await page
		.getByText("Summaries and to-dos")
		.last()
		.evaluate((element) => element.scrollIntoView());
	await captureState("settings-privacy-ai");
	await pressButton(page, /^Back$/);
	await pressButton(page, "Help");
	await captureState("settings-help");
});

test("backup", async ({ page, openPreview, captureState }) => {
	test.slow();
	await openPreview({ scenario: "extreme" });
	await page.evaluate(() => {
		window.adapters.shareSheet.shareFiles = async () => "cancelled";
	});
	await pressSettingsRow(page, "Back up archive");
	await expect(getSheet(page, "Backup ready")).toBeVisible();
	await captureState("backup-unsaved");
	await pressButton(page, "Close");

	await stallImageCopy(page, "readBytes");
	await pressButton(page, "Back up archive");
	await expect(page.getByRole("progressbar", { name: /^3 of/ })).toBeVisible();
	await captureState("backup-progress");
});

test("backup reminder and full storage", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 24 });
	await page.evaluate(() => {
		window.adapters.cacheFiles.getAvailableBytes = async () => 0;
	});
	await expect(page.getByText("Time to back up")).toBeVisible();
	await captureState("archive-backup-reminder");
	await pressButton(page, /^Back up$/);
	await expect(getSheet(page, "Couldn't back up")).toBeVisible();
	await captureState("backup-no-space");
});

test("restore", async ({ page, openPreview, captureState }) => {
	test.slow();
	await openPreview({ boardCount: 5 });
	const backup = await downloadBackup(page);
	await expect(getSheet(page, "Backup made")).toBeVisible();
	await captureState("backup-made");
	await pressButton(page, "Done");

	const pickAnotherFile = (): Promise<void> => pressButton(page, "Choose another file");
	await pickBackupFile(page, BOARD_PHOTO.buffer);
	await expect(page.getByText("This file isn't a backup")).toBeVisible();
	await captureState("restore-corrupt-file");
	const newerZip = new JSZip().file("manifest.json", '{"formatVersion": 2}');
	await pickBackupFile(page, await newerZip.generateAsync({ type: "nodebuffer" }), pickAnotherFile);
	await expect(page.getByText("Update the app to restore this backup.")).toBeVisible();
	await captureState("restore-newer-format");

	await pickBackupFile(page, backup, pickAnotherFile);
	await expect(getSheet(page, "Restore this backup?")).toBeVisible();
	await captureState("restore-preview");
	await pressButton(page, /^Replace,/);
	await captureState("restore-replace-confirmation");
	await pressButton(page, /^Replace$/);
	await expect(getSheet(page, "Backup restored")).toBeVisible();
	await captureState("restore-done");
	await pressButton(page, "Done");

	await stallImageCopy(page, "openWriter");
	await pickBackupFile(page, backup);
	await pressButton(page, /^Replace,/);
	await pressButton(page, /^Replace$/);
	await expect(page.getByRole("progressbar", { name: "3 of 5 scans" })).toBeVisible();
	await captureState("restore-progress");
});
