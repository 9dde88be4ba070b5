import { addMonths, format, subMonths } from "date-fns";
import { getButton } from "./support/entryPage";
import { expect, test } from "./support/fixtures";

test("acceptance check 1: a fresh install shows the empty state and the camera button", async ({
	page,
	openPreview,
}) => {
	await openPreview({ scenario: "empty" });

	await expect(page.getByText("No scans yet.")).toBeVisible();
	await expect(page.getByText("Capture your board before you erase it.")).toBeVisible();
	await expect(page.getByRole("button", { name: "Capture board" }).first()).toBeVisible();
});

test("acceptance check 5: deleting a category leaves its entries uncategorised", async ({
	page,
	openPreview,
}) => {
	await openPreview();
	await page.getByRole("radio", { name: "Study" }).click();
	await expect(page.getByText("3 of 24 scans")).toBeVisible();
	const studyCards = page.getByRole("button", { name: /Study ·/ });
	await expect(studyCards).toHaveCount(3);
	const titles = (await studyCards.allInnerTexts()).map((text) => text.split("\n")[0]);

	await page.getByRole("tab", { name: "Organise" }).click();
	await page.getByRole("button", { name: "Options for Study" }).click();
	await page.getByRole("button", { name: "Delete category" }).click();
	await expect(page.getByRole("alertdialog")).toContainText("Its 3 scans are kept");
	await page.getByRole("button", { name: "Delete", exact: true }).click();

	await page.getByRole("tab", { name: "Archive" }).click();
	for (const title of titles) {
		await page.getByRole("searchbox").fill(title);
		await expect(page.getByRole("button", { name: title }).first()).toContainText("Uncategorised");
	}
});

test("going back from an entry restores the scroll position", async ({ page, openPreview }) => {
	await openPreview();
	await page.getByRole("button", { name: /^Sprint plan/ }).hover();
	await page.mouse.wheel(0, 1100);
	const card = page.getByRole("button", { name: /^Weekend shop/ });
	await card.scrollIntoViewIfNeeded();
	await card.hover();
	const expectedBox = await card.boundingBox();

	await card.click();
	await page.getByRole("button", { name: "Back" }).click();

	await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test.describe("after a jump to an old month", () => {
	const monthDate = subMonths(new Date(), 14);
	const getHeading = (page, date) =>
		page.getByRole("button", { name: `${format(date, "MMMM yyyy")}, jump` });

	test.beforeEach(async ({ page, openPreview }) => {
		await openPreview({ scenario: "large" });
		await page
			.getByRole("button", { name: /jump to another month/ })
			.first()
			.click();
		await page.getByRole("button", { name: format(monthDate, "yyyy MMM") }).click();
		await expect(getHeading(page, monthDate)).toBeInViewport();
	});

	test("scrolling up leads into the next newer month", async ({ page }) => {
		const newerDate = new RegExp(`· 1 ${format(addMonths(monthDate, 1), "MMM")}`);
		await expect(page.getByRole("button", { name: newerDate }).first()).toBeAttached();
		const heading = getHeading(page, monthDate);
		await heading.hover();
		const { y: initialTop } = await heading.boundingBox();

		await page.mouse.wheel(0, -300);

		await expect
			.poll(async () => (await heading.boundingBox()).y)
			.toBeCloseTo(initialTop + 300, -1);
	});

	test("tapping the Archive tab returns to the newest scans", async ({ page }) => {
		await page.getByRole("tab", { name: "Archive" }).click();

		await expect(getHeading(page, new Date())).toBeInViewport();
	});
});

test.describe("after a jump to the oldest month", () => {
	test.beforeEach(async ({ page, openPreview }) => {
		await openPreview();
		await page.getByRole("radio", { name: "Work" }).click();
		await getButton(page, "Jump to month").click();
		await getButton(page, /^\d{4} /)
			.last()
			.click();
		await expect(getButton(page, /^Roadmap/)).toBeInViewport();
	});

	test("scrolling up reaches the newest scan", async ({ page }) => {
		await expect(async () => {
			await page.mouse.move(200, 400);
			await page.mouse.wheel(0, -3000);
			await expect(getButton(page, /^Sprint plan/)).toBeInViewport({ timeout: 1000 });
		}).toPass({ timeout: 15_000 });
	});

	test("deleting every filtered scan shows the empty filter state", async ({ page }) => {
		await getButton(page, "Select").click();
		await getButton(page, "Select all").click();
		await getButton(page, "Delete").click();
		await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

		await expect(page.getByText("No scans here")).toBeVisible();
	});
});

test("a tap on the backdrop closes a sheet", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 2 });
	await getButton(page, "Tags").click();
	await getButton(page, "Done").hover();

	await page.touchscreen.tap(200, 70);

	await expect(page.getByRole("dialog")).toBeHidden();
});

test("a tap on the backdrop asks before discarding a typed name", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 2 });
	await page.getByRole("tab", { name: "Organise" }).click();
	await getButton(page, "New category").click();
	await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
	await page.keyboard.type("Garden");
	await getButton(page, "Create category").hover();

	await page.touchscreen.tap(200, 70);

	await expect(page.getByRole("alertdialog")).toContainText("Discard your changes?");
});

test("closing a sheet returns to the screen behind it", async ({ page, openPreview }) => {
	await openPreview({ boardCount: 2 });
	await page.getByRole("button", { name: "Tags" }).click();

	await page.getByRole("button", { name: "Close" }).click();

	await expect(page.getByRole("dialog")).toBeHidden();
});
