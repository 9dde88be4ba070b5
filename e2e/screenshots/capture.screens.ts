import type { Page } from "@playwright/test";
import {
	captureBoard,
	holdHandle,
	importPhoto,
	openCapture,
	type PickedFile,
	TEXT_FILE,
} from "../support/capturePage";
import { BOARD_PHOTO } from "../support/chromium";
import { getButton } from "../support/entryPage";
import { expect, test } from "../support/fixtures";

/** The sample photo with a flaw drawn into it. */
async function createFlawedPhoto(
	page: Page,
	flaw: "blur" | "glare" | "noBoard",
): Promise<PickedFile> {
	const dataUri = await page.evaluate(
		async ([base64, flaw]) => {
			const photo = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
			const { width, height } = photo;
			const canvas = Object.assign(document.createElement("canvas"), { width, height });
			const context = canvas.getContext("2d") as CanvasRenderingContext2D;
			context.filter = {
				blur: `blur(${width / 170}px)`,
				glare: "brightness(0.85)",
				noBoard: "none",
			}[flaw];
			if (flaw === "noBoard") context.setTransform(3.6, 0, 0, 3.6, -width * 0.72, -height * 1.38);
			context.drawImage(photo, 0, 0);
			if (flaw === "glare") {
				Object.assign(context, { filter: `blur(${width / 60}px)`, fillStyle: "white" });
				context.ellipse(width * 0.64, height * 0.53, width * 0.1, width * 0.07, 0, 0, 2 * Math.PI);
				context.fill();
			}
			return canvas.toDataURL("image/jpeg");
		},
		[BOARD_PHOTO.buffer.toString("base64"), flaw] as const,
	);
	return { ...BOARD_PHOTO, buffer: Buffer.from(dataUri.split(",")[1], "base64") };
}

test("capture without the camera", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "cameraDenied", boardCount: 0 });
	await openCapture(page);
	await captureState("capture-denied");

	await getButton(page, "Close").click();
	await page.evaluate(() => {
		window.adapters.camera.getPermission = async () => "promptable";
	});
	await openCapture(page);
	await captureState("capture-before-prompt");

	await page.evaluate(() => {
		window.adapters.camera.getPermission = async () => "granted";
		window.adapters.camera.Preview = ({ onError }) => void setTimeout(onError);
	});
	await getButton(page, "Continue").click();
	await expect(page.getByText("Camera unavailable")).toBeVisible();
	await captureState("capture-unavailable");
});

test("capture with the camera", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "empty" });
	await openCapture(page);
	await expect(getButton(page, "Take photo")).toBeEnabled();
	await captureState("capture-live");
	await page.getByRole("switch", { name: "Torch" }).click();
	await captureState("capture-torch");
	await importPhoto(page, TEXT_FILE);
	await captureState("capture-unreadable");

	await page.evaluate(() => {
		window.adapters.photoDecoder.decodePhoto = () =>
			new Promise((_resolve, reject) => addEventListener("keydown", reject));
	});
	await getButton(page, "Take photo").click();
	await expect(page.getByText("Finding the board…")).toBeVisible();
	await captureState("adjust-detecting");
	await page.keyboard.press("Shift");
	await captureState("adjust-cannot-open");
});

test("adjust", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "storageFull", boardCount: 4 });
	await captureBoard(page);
	await captureState("adjust-found");
	await holdHandle(page, "Bottom-right", 4, 3);
	await captureState("adjust-dragging");
	await page.mouse.up();
	await page.getByRole("radio", { name: "Original" }).click();
	await getButton(page, "Whole photo").click();
	await captureState("adjust-original-whole-photo");
	await getButton(page, "Board only").click();
	await page.getByRole("radio", { name: "Greyscale" }).click();
	await getButton(page, "Rotate").click();
	await captureState("adjust-greyscale-rotated");
	await holdHandle(page, "Top-left", -60, -60);
	await captureState("adjust-dragging-near-magnifier");
	await page.mouse.up();
	await getButton(page, "Back").click();
	await captureState("adjust-discard");
});

test("adjust while saving", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "storageFull", boardCount: 4 });
	await captureBoard(page);
	await getButton(page, "Save").click();
	await expect(page.getByText("Not enough space")).toBeVisible();
	await captureState("adjust-not-enough-space");
	await page.evaluate(() => {
		window.adapters.documentFiles.getAvailableBytes = () => new Promise(() => {});
	});
	await getButton(page, "Save").click();
	await captureState("adjust-saving");

	await page.reload();
	await expect(page.getByText("Unsaved photo")).toBeVisible({ timeout: 60_000 });
	await captureState("archive-unsaved-photo");
});

test("adjust with a flawed photo", async ({ page, openPreview, captureState }) => {
	await openPreview({ scenario: "empty" });
	await openCapture(page);
	for (const flaw of ["blur", "glare"] as const) {
		await importPhoto(page, await createFlawedPhoto(page, flaw));
		await expect(getButton(page, "Retake")).toBeVisible();
		await captureState(`adjust-${flaw}`);
		await getButton(page, "Retake").click();
		await getButton(page, "Discard").click();
	}
	await importPhoto(page, await createFlawedPhoto(page, "noBoard"));
	await expect(page.getByText("No board found")).toBeVisible();
	await captureState("adjust-no-board");
});
