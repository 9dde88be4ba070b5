import type { Page } from "@playwright/test";
import type { PreviewOptions } from "../../dev/previewOptions";
import { API_URL, PREVIEW_URL } from "./serverUrls";

export interface OpenPreviewOptions extends Partial<PreviewOptions> {
	/** Runs in the page before each start-up, so it cannot use the test's variables. */
	configureAdapters?: Window["configureAdapters"];
}

/** An iPhone's status bar and home indicator. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const START_TIMEOUT_MS = 80_000;

/** Resolves once the archive is seeded and the app has started rendering. */
export async function loadPreview(page: Page, options: OpenPreviewOptions = {}): Promise<void> {
	const { configureAdapters, ...parameters } = { apiUrl: API_URL, ...options };
	if (configureAdapters) {
		await page.addInitScript(`window.configureAdapters = ${configureAdapters};`);
	}
	// A Metro preview would otherwise reload the page whenever a source file changes.
	await page.routeWebSocket(/\/(hot|message)$/, () => {});
	const session = await page.context().newCDPSession(page);
	await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });

	const url = new URL(PREVIEW_URL);
	for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
	await page.goto(url.href, { timeout: START_TIMEOUT_MS });
	await Promise.race([
		page.waitForFunction(() => "adapters" in window, null, { timeout: START_TIMEOUT_MS }),
		page.waitForEvent("pageerror", { timeout: 0 }).then((error) => Promise.reject(error)),
	]);
}
