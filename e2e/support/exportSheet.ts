import type { Locator, Page } from "@playwright/test";

export function getSheetButton(page: Page, name: string | RegExp): Locator {
	return page.getByRole("dialog", { name: "Export" }).getByRole("button", { name });
}

/** Opens the Export sheet from one entry's detail screen. */
export async function exportScan(page: Page, cardName: RegExp): Promise<void> {
	await page.getByRole("button", { name: cardName }).click();
	await page.getByRole("button", { name: "Export", exact: true }).click();
}

/** Selects the whole archive and opens the Export sheet. */
export async function exportAllScans(page: Page): Promise<void> {
	await page.getByRole("button", { name: "Select", exact: true }).click();
	await page.getByRole("button", { name: "Select all" }).click();
	await page.getByRole("button", { name: "Export", exact: true }).click();
}
