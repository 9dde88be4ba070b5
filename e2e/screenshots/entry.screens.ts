import { chooseMenuItem, getButton, openEntry, saveNewScan } from "../support/entryPage";
import { test } from "../support/fixtures";

const KEYBOARD_HEIGHT_FRACTION = 0.4;

test("entry edit of a new scan", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 7 });
	await saveNewScan(page);
	await page
		.getByText("Recognising…")
		.filter({ visible: true })
		.waitFor({ state: "hidden", timeout: 60_000 });
	await page.getByRole("radio", { name: "Home" }).click();
	await captureState("entry-edit-saved");
	await page.getByRole("textbox", { name: "Add a tag" }).fill("errands,we");
	await captureState("entry-edit-tag-suggestions");
	await getButton(page, "New category").click();
	await captureState("entry-edit-new-category");
	await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();
	await page.getByRole("dialog").waitFor({ state: "hidden" });
	await page.getByRole("textbox", { name: "Title" }).fill("");
	await captureState("entry-edit-invalid-title");
	await getButton(page, "Close").click();
	await captureState("entry-edit-discard");
});

test("entry edit with the keyboard open", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 7 });
	await openEntry(page, "Buy milk");
	await captureState("entry-detail-done");
	await getButton(page, "Edit").click();
	// Chromium shows no keyboard, so the viewport loses the height of one.
	const { width, height } = page.viewportSize();
	await page.setViewportSize({
		width,
		height: Math.round(height * (1 - KEYBOARD_HEIGHT_FRACTION)),
	});
	const tagInput = page.getByRole("textbox", { name: "Add a tag" });
	await tagInput.fill("we");
	await tagInput.evaluate((input) => input.scrollIntoView({ block: "center" }));
	await captureState("entry-edit-keyboard");
});

test("entry being recognised", async ({ page, openPreview, captureState }) => {
	await openPreview({
		boardCount: 2,
		configureAdapters: (adapters) => {
			adapters.textRecognizer.recognizeText = () => new Promise(() => {});
		},
	});
	await saveNewScan(page);
	await captureState("entry-edit-recognising");
	await getButton(page, "Save").click();
	await captureState("entry-detail-recognising");
});

test("entry without text", async ({ page, openPreview, captureState }) => {
	await openPreview({
		boardCount: 2,
		configureAdapters: (adapters) => {
			adapters.textRecognizer.recognizeText = () => Promise.reject(new Error("Recognition failed"));
		},
	});
	await saveNewScan(page);
	await getButton(page, "Save").click();
	await page.getByText("The scan itself is safe.").waitFor();
	await captureState("entry-detail-failed");
	await page.evaluate(() => {
		window.adapters.textRecognizer.recognizeText = async () => [];
	});
	await getButton(page, "Try again").click();
	await page.getByText("No text found").waitFor();
	await captureState("entry-detail-no-text");
});

test("entry detail from a search", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 4 });
	await page.getByRole("searchbox").fill("milk");
	await page.getByTestId("text-highlight").first().waitFor();
	await openEntry(page, "Buy milk");
	await captureState("entry-detail-highlights");
	await getButton(page, "View full screen").click();
	await captureState("entry-viewer");
	await getButton(page, "Zoom in").click();
	await captureState("entry-viewer-zoomed");
});

test("entry detail menu", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 5 });
	await openEntry(page, "Packing list");
	await captureState("entry-detail-portrait");
	await getButton(page, "Edit").click();
	await page.getByRole("textbox", { name: "Recognised text" }).fill("passport\ncharger\nsun cream");
	await captureState("entry-edit");
	await getButton(page, "Save").click();
	await getButton(page, "More").click();
	await captureState("entry-detail-menu");
	await getButton(page, /^Rescan text/).click();
	await captureState("entry-detail-overwrite");
	await getButton(page, "Keep my text").click();
	await chooseMenuItem(page, "Delete");
	await captureState("entry-detail-delete");
});

test("entry detail without its image", async ({ page, openPreview, captureState }) => {
	await openPreview({ boardCount: 2 });
	await page.evaluate(() => window.adapters.documentFiles.deletePath("images"));
	await getButton(page, /Buy milk/).click();
	await captureState("entry-detail-missing-image");
});

test("entry at every limit", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "extreme", boardCount: 2 });
	await openEntry(page, "Quarterly planning");
	await captureState("entry-detail-extreme");
	await getButton(page, "Edit").click();
	await captureState("entry-edit-extreme");
	await page.getByRole("textbox", { name: "Add a tag" }).fill("one more");
	await page.getByText("A scan can have up to 20 tags.").scrollIntoViewIfNeeded();
	await captureState("entry-edit-tag-limit");
	await page.getByRole("textbox", { name: "Add a tag" }).fill("");
	await page
		.getByRole("textbox", { name: "Recognised text" })
		.fill("agree the priorities\n".repeat(30));
	await getButton(page, "Save").click();
	await getButton(page, "Extract to-dos").scrollIntoViewIfNeeded();
	await captureState("entry-detail-long-text");
});
