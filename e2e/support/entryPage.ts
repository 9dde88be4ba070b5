import type { Locator, Page } from "@playwright/test";
import { type FakeAiServer, startFakeAiServer } from "../../dev/fakeAiServer";
import { test as previewTest } from "./fixtures";

export const test = previewTest.extend<{ fakeAiServer: FakeAiServer }>({
	// biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
	async fakeAiServer({}, use) {
		const server = await startFakeAiServer();
		await use(server);
		await server.close();
	},
});

export function getButton(page: Page, name: string | RegExp): Locator {
	return page.getByRole("button", { name, exact: true });
}

/** Opens the card or search result whose title starts with `title`. */
export async function openEntry(page: Page, title: string): Promise<void> {
	await getButton(page, new RegExp(`^${title}`)).click();
	await getButton(page, "Summarise").waitFor();
}

export async function chooseMenuItem(page: Page, title: string): Promise<void> {
	await getButton(page, "More").click();
	await getButton(page, new RegExp(`^${title}`)).click();
}

export async function saveNewScan(page: Page): Promise<void> {
	await getButton(page, "Capture board").first().click();
	await getButton(page, "Take photo").click();
	await getButton(page, "Save").click();
	await page.getByText("Saved to your archive").waitFor();
}

/** For `configureAdapters`: starts the app with AI already turned on. */
export const enableAi: NonNullable<Window["configureAdapters"]> = (adapters) => {
	const settings = { state: { isAiEnabled: true }, version: 0 };
	adapters.keyValueStorage.setItem("settings", JSON.stringify(settings));
};
