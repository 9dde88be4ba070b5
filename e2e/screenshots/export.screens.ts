import { exportAllScans, exportScan, getSheetButton } from "../support/exportSheet";
import { expect, test } from "../support/fixtures";

test("export of one entry", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 2 });
	await exportScan(page, /^Sprint plan/);
	await captureState("export-one");

	await page.evaluate(() => {
		window.adapters.shareSheet.shareFiles = () => Promise.reject(new Error("No share target"));
	});
	await getSheetButton(page, /^Plain text/).click();
	await expect(page.getByText("Couldn't export")).toBeVisible();
	await captureState("export-failure");

	await page.evaluate(() => {
		window.adapters.cacheFiles.getAvailableBytes = async () => 0;
	});
	await getSheetButton(page, "Try again").click();
	await expect(page.getByText("Not enough space")).toBeVisible();
	await captureState("export-no-space");

	await page.evaluate(() => {
		window.adapters.documentFiles.getSize = async () => null;
	});
	await getSheetButton(page, "Choose another format").click();
	await getSheetButton(page, /^Image/).click();
	await expect(page.getByText("There is no image to share.")).toBeVisible();
	await captureState("export-missing-image");
});

test("export of several entries", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 6 });
	await exportAllScans(page);
	await captureState("export-several");

	await page.evaluate(() => {
		const { documentFiles } = window.adapters;
		const { readBytes } = documentFiles;
		let readCount = 0;
		// Each read outlasts a time slice, so progress is reported; the fifth never ends.
		documentFiles.readBytes = (path) =>
			new Promise((resolve) => {
				if (++readCount < 5) setTimeout(() => resolve(readBytes(path)), 100);
			});
	});
	await getSheetButton(page, /^PDF/).click();
	await expect(page.getByText(/^Scan [45] of 6/)).toBeVisible();
	await captureState("export-progress");
});

test("export of over 100 entries", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "large", boardCount: 230 });
	await exportAllScans(page);
	await captureState("export-over-limit");

	await getSheetButton(page, /^PDF/).click();
	await captureState("export-parts");

	await getSheetButton(page, "Export part 1").click();
	await expect(getSheetButton(page, "Export part 2")).toBeVisible();
	await captureState("export-part-shared");
});
