import { getButton } from "../support/entryPage";
import { expect, test } from "../support/fixtures";

test("empty archive", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "empty" });
	await expect(page.getByText("No scans yet.")).toBeVisible();
	await captureState("archive-empty");

	await page.getByRole("tab", { name: "Organise" }).click();
	await captureState("organise-no-categories");
	await page.getByRole("radio", { name: "Tags" }).click();
	await captureState("organise-no-tags");
});

test("grid and filters", async ({ page, openPreview, captureState }) => {
	await openPreview();
	await expect(getButton(page, /^Sprint plan/)).toBeVisible();
	await captureState("archive-grid");

	await getButton(page, /jump to another month/)
		.first()
		.click();
	await captureState("archive-month-picker");
	await getButton(page, "Close").click();

	await page.getByRole("radio", { name: "Work" }).click();
	await captureState("archive-filtered");
	await getButton(page, "Tags").click();
	await page.getByRole("checkbox", { name: /^#errands/ }).click();
	await captureState("archive-tag-filter");
	await getButton(page, "Close").click();
	await captureState("archive-filter-empty");
});

test("search", async ({ page, openPreview, captureState }) => {
	await openPreview();
	const searchbox = page.getByRole("searchbox");
	await searchbox.click();
	await captureState("search-intro");

	await searchbox.fill("MILK");
	await expect(page.getByText("Close matches")).toBeVisible();
	await captureState("search-results");

	await getButton(page, /^Buy milk/).click();
	await getButton(page, "Back").click();
	await searchbox.fill("plumer");
	await expect(getButton(page, /^Café menu/)).toBeHidden();
	await captureState("search-close-matches");
	await searchbox.fill("");
	await captureState("search-recents");

	await searchbox.fill("zeppelin");
	await captureState("search-no-results");
	await searchbox.fill("milk");
	await page.getByRole("radio", { name: "Work" }).click();
	await expect(getButton(page, "Search all scans")).toBeVisible();
	await captureState("search-hidden-by-filter");
});

test("selection", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 6 });
	await getButton(page, "Select").click();
	await page.getByRole("checkbox", { name: /^Sprint plan/ }).click();
	await page.getByRole("checkbox", { name: /^Buy milk/ }).click();
	await captureState("archive-selecting");

	await getButton(page, "Category").click();
	await captureState("archive-bulk-category");
	await getButton(page, "Close").click();
	await getButton(page, "Tag").click();
	await page.getByRole("textbox", { name: "Add a tag" }).fill("e");
	await captureState("archive-bulk-tags");
	await getButton(page, "Close").click();
	await captureState("archive-bulk-tags-discard");
	await getButton(page, "Discard").click();
	await getButton(page, "Delete").click();
	await captureState("archive-bulk-delete");
});

test("extreme content", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "extreme" });
	await expect(page.getByRole("searchbox")).toBeVisible();
	await captureState("archive-extreme");
	await page.getByRole("searchbox").fill("e");
	await captureState("search-extreme");
	await getButton(page, "Cancel").click();
	await page.getByRole("tab", { name: "Organise" }).click();
	await captureState("organise-extreme");
});

test("missing thumbnail", async ({ page, openPreview, captureState, expectedErrors }) => {
	expectedErrors.push(/Failed to load resource/);
	await openPreview({
		boardCount: 3,
		configureAdapters: ({ documentFiles }) => {
			const { getUri } = documentFiles;
			let missingPath = "";
			documentFiles.getUri = (path) => {
				missingPath ||= path;
				return path === missingPath ? "/missing.jpg" : getUri(path);
			};
		},
	});
	await expect(page.getByText("Image missing")).toBeVisible();
	await captureState("archive-missing-thumbnail");
});

test("entry being recognised", async ({ page, openPreview, captureState }) => {
	await openPreview({
		boardCount: 3,
		configureAdapters: ({ textRecognizer }) => {
			textRecognizer.recognizeText = () => new Promise(() => {});
		},
	});
	await getButton(page, /^Sprint plan/).click();
	await getButton(page, /^More/).click();
	await getButton(page, /^Rescan text/).click();
	await getButton(page, "Back").click();
	await expect(getButton(page, /Recognising/)).toBeVisible();
	await captureState("archive-recognising");
});
