import path from "node:path";
import { test as baseTest, expect } from "@playwright/test";
import { findSeriousViolations, findSmallTargets } from "./accessibility";
import { loadPreview, type OpenPreviewOptions } from "./previewPage";

/** Longer than the app's animations, which run in JavaScript where Playwright cannot end them. */
const ANIMATION_TIMEOUT_MS = 600;

interface Fixtures {
	/** Push a pattern for each console error that the test causes on purpose. Any other fails it. */
	expectedErrors: RegExp[];
	openPreview(options?: OpenPreviewOptions): Promise<void>;
	/** Saves NAME-light.png or NAME-dark.png. Fails on a serious axe violation or a small target. */
	captureState(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
	expectedErrors: [
		async ({ context }, use) => {
			const errors: string[] = [];
			const patterns: RegExp[] = [];
			context.on("weberror", (webError) => errors.push(String(webError.error().stack)));
			context.on("console", (message) => {
				if (message.type() === "error") errors.push(message.text());
			});
			await use(patterns);
			const unexpectedErrors = errors.filter(
				(text) => !patterns.some((pattern) => pattern.test(text)),
			);
			expect(unexpectedErrors, "console and page errors").toEqual([]);
		},
		{ auto: true },
	],

	openPreview: ({ page }, use) => use((options) => loadPreview(page, options)),

	captureState: ({ page, colorScheme }, use, testInfo) =>
		use(async (name) => {
			const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? testInfo.outputDir;
			await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
			await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`) });
			expect.soft(await findSeriousViolations(page), `accessibility of "${name}"`).toEqual([]);
			expect.soft(await findSmallTargets(page), `touch targets of "${name}"`).toEqual([]);
		}),
});

export { expect };
