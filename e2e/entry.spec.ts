import type { Page } from "@playwright/test";
import { getButton, openEntry, saveNewScan } from "./support/entryPage";
import { expect, test } from "./support/fixtures";

async function openViewer(page: Page) {
	await openEntry(page, "Buy milk");
	await getButton(page, "View full screen").click();
	await page.getByRole("img", { name: "Buy milk" }).hover();
}

function getScanBounds(page: Page) {
	return page.getByTestId("zoomed-scan").evaluate((scan) => {
		const { x, width } = scan.getBoundingClientRect();
		return { x: Math.round(x), width: Math.round(width) };
	});
}

test("acceptance check 6: typing “Work” reuses the tag “work”", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 9 });
	await openEntry(page, "Buy milk");
	await getButton(page, "Edit").click();

	await page.getByRole("textbox", { name: "Add a tag" }).fill("Work");
	await getButton(page, "Save").click();
	await getButton(page, "Back").click();
	await page.getByRole("tab", { name: "Organise" }).click();
	await page.getByRole("radio", { name: "Tags" }).click();

	await expect(page.getByRole("button", { name: /^work,/i })).toHaveAccessibleName("work, 2 scans");
});

test("Scan another saves the form and opens the camera", async ({ page, openPreview }) => {
	await openPreview({ scenario: "empty" });
	await saveNewScan(page);
	await page.getByRole("textbox", { name: "Title" }).fill("Kitchen board");

	await getButton(page, "Scan another").click();
	await getButton(page, "Take photo").waitFor();
	await getButton(page, "Close").click();

	await expect(getButton(page, /Kitchen board/)).toBeVisible();
});

test("saving a new scan replaces the form with the entry", async ({ page, openPreview }) => {
	await openPreview({ scenario: "empty" });
	await saveNewScan(page);
	await page.getByRole("textbox", { name: "Title" }).fill("Kitchen board");

	await getButton(page, "Save").click();
	await expect(page.getByRole("heading", { name: "Kitchen board" })).toBeVisible();
	await getButton(page, "Back").click();

	await expect(getButton(page, /Kitchen board/)).toBeVisible();
});

test("an entry opened from a search highlights the word in its title, text and image", async ({
	page,
	openPreview,
}) => {
	await openPreview({ boardCount: 4 });
	await page.getByRole("searchbox").fill("MILK");
	await page.getByTestId("text-highlight").first().waitFor();

	await openEntry(page, "Buy milk");

	await expect(page.getByTestId("text-highlight").filter({ visible: true })).toHaveText([
		"milk",
		"milk",
	]);
	await expect(getButton(page, "View full screen").getByTestId("image-highlight")).toHaveCount(1);
});

test("Back after stepping returns to the search", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 4 });
	await page.getByRole("searchbox").fill("milk");
	await page.getByTestId("text-highlight").first().waitFor();
	await openEntry(page, "Buy milk");

	await getButton(page, "Next").click();
	await expect(page.getByText("2 of 2")).toBeVisible();
	await getButton(page, "Back").click();

	await expect(page.getByRole("searchbox")).toHaveValue("milk");
});

test("tapping a tag filters the archive by it", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 2 });
	await openEntry(page, "Buy milk");

	await getButton(page, "Show scans tagged errands").click();

	await expect(getButton(page, /^Buy milk/)).toBeVisible();
	await expect(getButton(page, /^Sprint plan/)).toHaveCount(0);
});

test("a double tap zooms in on the tapped point", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 2 });
	await openViewer(page);

	await page.mouse.dblclick(100, 480, { delay: 30 });

	await expect.poll(() => getScanBounds(page)).toEqual({ x: -200, width: 1170 });
});

test("dragging a zoomed scan stops at its edge", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 2 });
	await openViewer(page);
	await getButton(page, "Zoom in").click();
	await expect.poll(() => getScanBounds(page)).toEqual({ x: -195, width: 780 });

	await page.mouse.move(20, 480);
	await page.mouse.down();
	await page.mouse.move(380, 480, { steps: 12 });
	await page.mouse.up();

	await expect.poll(() => getScanBounds(page)).toEqual({ x: 0, width: 780 });
});

test("spreading two fingers zooms in", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 2 });
	await openViewer(page);
	const session = await page.context().newCDPSession(page);

	for (let spread = 20; spread <= 160; spread += 10) {
		await session.send("Input.dispatchTouchEvent", {
			type: spread === 20 ? "touchStart" : "touchMove",
			touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 480 })),
		});
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

	await expect.poll(async () => (await getScanBounds(page)).width).toBeGreaterThan(780);
});
