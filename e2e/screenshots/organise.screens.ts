import { test } from "../support/fixtures";

test.beforeEach(async ({ page, openPreview }) => {
	await openPreview();
	await page.getByRole("tab", { name: "Organise" }).click();
});

test("categories", async ({ page, captureState }) => {
	await captureState("organise-categories");

	await page.getByRole("button", { name: "New category" }).click();
	await captureState("organise-category-create");
	await page.getByRole("textbox", { name: "Name" }).fill("study");
	await page.getByRole("button", { name: "Create category" }).click();
	await captureState("organise-category-duplicate");
	await page.getByRole("button", { name: "Close" }).click();
	await page.getByRole("button", { name: "Discard" }).click();

	await page.getByRole("button", { name: "Options for Study" }).click();
	await captureState("organise-category-options");
	await page.getByRole("button", { name: "Rename or recolour" }).click();
	await captureState("organise-category-rename");
	await page.getByRole("button", { name: "Custom colour" }).click();
	await captureState("organise-category-recolour");
	await page.getByRole("button", { name: "Close" }).click();

	await page.getByRole("button", { name: "Options for Study" }).click();
	await page.getByRole("button", { name: "Delete category" }).click();
	await captureState("organise-category-delete");
});

test("tags", async ({ page, captureState }) => {
	await page.getByRole("radio", { name: "Tags" }).click();
	await captureState("organise-tags");

	await page.getByRole("button", { name: "Options for errands" }).click();
	await page.getByRole("button", { name: "Merge into another tag" }).click();
	await captureState("organise-tag-merge");
	await page.getByRole("button", { name: "Close" }).click();

	await page.getByRole("button", { name: "Options for errands" }).click();
	await page.getByRole("button", { name: "Rename" }).click();
	await captureState("organise-tag-rename");
	await page.getByRole("textbox", { name: "Name" }).fill("#Work");
	await page.getByRole("button", { name: "Save" }).click();
	await captureState("organise-tag-merge-confirmation");
});
