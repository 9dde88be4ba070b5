import type { Page } from "@playwright/test";
import {
	captureBoard,
	getHandle,
	holdHandle,
	importPhoto,
	openCapture,
	saveScan,
	TEXT_FILE,
} from "./support/capturePage";
import { BOARD_PHOTO } from "./support/chromium";
import { getButton } from "./support/entryPage";
import { expect, test } from "./support/fixtures";

/** The recogniser loads its model first. */
const RECOGNITION_TIMEOUT = { timeout: 45_000 };

async function dragHandle(page: Page, corner: string, x: number, y: number): Promise<void> {
	const label = (await getHandle(page, corner).getAttribute("aria-label")) ?? "";
	await holdHandle(page, corner, x, y);
	await page.mouse.up();
	await expect(getHandle(page, corner)).not.toHaveAccessibleName(label);
}

async function saveAndRecognize(page: Page): Promise<void> {
	await saveScan(page);
	const textField = page.getByRole("textbox", { name: "Recognised text" });
	await expect(textField).toHaveValue(/buy milk/, RECOGNITION_TIMEOUT);
	await getButton(page, "Close").click();
}

async function expectScanCount(page: Page, count: string): Promise<void> {
	await expect(page.getByText(new RegExp(`^${count}\\b`))).toBeVisible();
}

test("acceptance check 2: a captured board is recognised and listed first", async ({
	page,
	openPreview,
}) => {
	await openPreview({ boardCount: 1, camera: "real" });
	await captureBoard(page);
	await dragHandle(page, "Bottom-right", -10, -8);
	await saveAndRecognize(page);

	// The list recycles its cells, so only their positions give the order.
	const newCard = await page.getByRole("button", { name: /^buy milk/ }).boundingBox();
	const oldCard = await page.getByRole("button", { name: /^Sprint plan/ }).boundingBox();
	expect(newCard?.y).toBe(oldCard?.y);
	expect(newCard?.x).toBeLessThan(Number(oldCard?.x));
	await expect(page.getByText("Recognising…")).toBeHidden();
});

test("acceptance check 3: a captured board is found by its handwriting", async ({
	page,
	openPreview,
}) => {
	await openPreview({ boardCount: 1 });
	await captureBoard(page);
	await saveAndRecognize(page);
	await page.getByRole("searchbox", { name: "Search what you wrote" }).fill("MILK");

	await expect(page.getByRole("button", { name: /^Sprint plan/ })).toBeHidden();
	await expect(page.getByRole("button", { name: /^buy milk/ })).toBeVisible();
});

test("acceptance check 4: without the camera, Import photo creates an entry", async ({
	page,
	openPreview,
}) => {
	await openPreview({ scenario: "cameraDenied", boardCount: 0 });
	await openCapture(page);
	await expect(page.getByText("Camera access is off")).toBeVisible();
	await getButton(page, "Open settings").click();
	await expect(page.getByText("A phone opens its settings here")).toBeVisible();

	await importPhoto(page, BOARD_PHOTO);
	await saveScan(page);
	await getButton(page, "Close").click();
	await expectScanCount(page, "1 scan");
});

test("a photo is resumed after a reload with its corners, rotation and mode", async ({
	page,
	openPreview,
}) => {
	await openPreview({ scenario: "empty" });
	await captureBoard(page);
	await dragHandle(page, "Top-left", 30, 20);
	await getButton(page, "Rotate").click();
	await page.getByRole("radio", { name: "Greyscale" }).click();
	const label = (await getHandle(page, "Top-right").getAttribute("aria-label")) ?? "";

	await page.reload();
	await getButton(page, "Resume").click({ timeout: 60_000 });
	await expect(getHandle(page, "Top-right")).toHaveAccessibleName(label);
	await expect(page.getByRole("radio", { name: "Greyscale" })).toBeChecked();

	await saveScan(page);
	await getButton(page, "Close").click();
	await expectScanCount(page, "1 scan");
	await expect(page.getByText("Unsaved photo")).toBeHidden();
});

test("a double tap on Save saves once", async ({ page, openPreview }) => {
	await openPreview({ scenario: "empty" });
	await captureBoard(page);
	await getButton(page, "Save").evaluate((button: HTMLElement) => {
		button.click();
		button.click();
	});
	await getButton(page, "Close").click();
	await expectScanCount(page, "1 scan");
});

test("on a full disk the photo stays on Adjust with its corners", async ({ page, openPreview }) => {
	await openPreview({ scenario: "storageFull", boardCount: 0 });
	await captureBoard(page);
	await dragHandle(page, "Top-left", 30, 20);
	const label = (await getHandle(page, "Top-left").getAttribute("aria-label")) ?? "";
	await getButton(page, "Save").click();

	await expect(page.getByText("Not enough space")).toBeVisible();
	await expect(getHandle(page, "Top-left")).toHaveAccessibleName(label);
	await page.evaluate(() => {
		window.adapters.documentFiles.getAvailableBytes = async () => 1e9;
	});
	await saveScan(page);
});

test("a file that is not a picture gets a message and creates nothing", async ({
	page,
	openPreview,
}) => {
	await openPreview({ scenario: "empty" });
	await openCapture(page);
	await importPhoto(page, TEXT_FILE);
	await expect(page.getByText("Couldn't read that photo")).toBeVisible();
	expect(await page.evaluate(() => window.adapters.documentFiles.listFileNames("drafts"))).toEqual(
		[],
	);
});
