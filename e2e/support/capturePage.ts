import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./entryPage";

export type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export const TEXT_FILE = { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("milk") };

export function getHandle(page: Page, corner: string): Locator {
	return page.getByRole("button", { name: `${corner} corner` });
}

export async function openCapture(page: Page): Promise<void> {
	await getButton(page, "Capture board").first().click();
}

/** From Archive to Adjust, with the board detected. */
export async function captureBoard(page: Page): Promise<void> {
	await openCapture(page);
	await getButton(page, "Take photo").click();
	await expect(page.getByText("Board found", { exact: true })).toBeVisible();
}

export async function importPhoto(page: Page, file: PickedFile): Promise<void> {
	const fileChooser = page.waitForEvent("filechooser");
	await getButton(page, "Import photo").click();
	await (await fileChooser).setFiles(file);
}

export async function saveScan(page: Page): Promise<void> {
	await getButton(page, "Save").click();
	await expect(page.getByText("Saved to your archive")).toBeVisible();
}

/** Presses a handle and moves it by an offset in points. The caller releases the mouse. */
export async function holdHandle(page: Page, corner: string, x: number, y: number): Promise<void> {
	const handle = getHandle(page, corner);
	await handle.hover();
	const box = await handle.boundingBox();
	if (!box) throw new Error(`The "${corner}" handle is not visible`);
	await page.mouse.down();
	await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 6 });
}
