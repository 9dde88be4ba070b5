import { readFile } from "node:fs/promises";
import { extractPageTexts } from "../src/test/pdfTools";
import { exportAllScans, exportScan, getSheetButton } from "./support/exportSheet";
import { expect, test } from "./support/fixtures";

async function shareFile(page, buttonName) {
	const pendingDownload = page.waitForEvent("download");
	await getSheetButton(page, buttonName).click();
	const download = await pendingDownload;
	return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test("acceptance check 7: two selected entries are shared as a 2-page PDF", async ({
	page,
	openPreview,
}) => {
	await openPreview({ boardCount: 2 });
	await page.getByRole("button", { name: "Select", exact: true }).click();
	await page.getByRole("checkbox", { name: /^Buy milk/ }).click();
	await page.getByRole("checkbox", { name: /^Sprint plan/ }).click();
	await page.getByRole("button", { name: "Export" }).click();

	const { name, content } = await shareFile(page, /^PDF/);

	expect(name).toMatch(/^Wipeproof scans .+\.pdf$/);
	expect(extractPageTexts(content)).toEqual([
		expect.stringMatching(/^Sprint plan/),
		expect.stringMatching(/^Buy milk.*plumber/s),
	]);
	await expect(page.getByRole("dialog")).toBeHidden();
});

test("one entry is shared as Markdown with its to-dos", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 1 });
	await exportScan(page, /^Sprint plan/);

	const { name, content } = await shareFile(page, /^Markdown/);

	expect(name).toBe("Sprint plan.md");
	expect(String(content)).toContain("## To-dos\n\n- [");
});

test("over 100 entries are offered as parts of 100 pages", async ({ page, openPreview }) => {
	await openPreview({ scenario: "large", boardCount: 130 });
	await exportAllScans(page);
	await getSheetButton(page, /^PDF, Over 100 pages/).click();

	const firstPart = await shareFile(page, "Export part 1");
	const secondPart = await shareFile(page, "Export part 2");

	expect(extractPageTexts(firstPart.content)).toHaveLength(100);
	expect(extractPageTexts(secondPart.content)).toHaveLength(30);
	await expect(page.getByRole("dialog")).toBeHidden();
});

test("cancelling an export returns to the formats", async ({ page, openPreview }) => {
	await openPreview({
		boardCount: 2,
		configureAdapters: (adapters) => {
			adapters.pdfFonts.loadEmbeddedFont = () => new Promise(() => {});
		},
	});
	await exportAllScans(page);
	await getSheetButton(page, /^PDF/).click();
	await expect(page.getByRole("progressbar")).toBeVisible();

	await getSheetButton(page, "Cancel").click();

	await expect(getSheetButton(page, /^PDF/)).toBeVisible();
});

test("dismissing the share sheet returns to the formats", async ({ page, openPreview }) => {
	await openPreview({
		boardCount: 2,
		configureAdapters: (adapters) => {
			adapters.shareSheet.shareFiles = () =>
				new Promise((resolve) => Object.assign(window, { closeShareSheet: resolve }));
		},
	});
	await exportAllScans(page);
	await getSheetButton(page, /^Plain text/).click();
	await expect(page.getByText("Ready to share")).toBeVisible();

	await page.evaluate(() => window.closeShareSheet("cancelled"));

	await expect(getSheetButton(page, /^Plain text/)).toBeVisible();
});

test("an export that ran out of space can be tried again", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 1 });
	await exportScan(page, /^Sprint plan/);
	const setAvailableBytes = (byteCount) =>
		page.evaluate((count) => {
			window.adapters.cacheFiles.getAvailableBytes = async () => count;
		}, byteCount);
	await setAvailableBytes(0);
	await getSheetButton(page, /^Image/).click();
	await expect(page.getByText("Not enough space")).toBeVisible();

	await setAvailableBytes(1e9);

	expect((await shareFile(page, "Try again")).name).toBe("Sprint plan.jpg");
});
