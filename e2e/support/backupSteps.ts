import { readFileSync } from "node:fs";
import type { Locator, Page } from "@playwright/test";

export async function pressSettingsRow(page: Page, name: string): Promise<void> {
	await page.getByRole("tab", { name: "Settings" }).click();
	await page.getByRole("button", { name }).click();
}

export function getSheet(page: Page, title: string): Locator {
	return page.getByRole("dialog", { name: title });
}

/** Backs up from Settings and resolves to the shared file. The sheet stays open. */
export async function downloadBackup(page: Page): Promise<Buffer> {
	const download = page.waitForEvent("download");
	await pressSettingsRow(page, "Back up archive");
	return readFileSync(await (await download).path());
}

/** Answers the file picker that `openPicker` opens with `buffer`, named as a zip. */
export async function pickBackupFile(
	page: Page,
	buffer: Buffer,
	openPicker = (): Promise<void> => pressSettingsRow(page, "Restore from a backup"),
): Promise<void> {
	const fileChooser = page.waitForEvent("filechooser");
	await openPicker();
	await (await fileChooser).setFiles({ name: "backup.zip", mimeType: "application/zip", buffer });
}
