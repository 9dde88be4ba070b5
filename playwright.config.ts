import path from "node:path";
import { defineConfig, type PlaywrightTestConfig } from "@playwright/test";
import { EXPO_ENVIRONMENT } from "./dev/scripts/expoEnvironment";
import { chromiumLaunchOptions } from "./e2e/support/chromium";
import { API_URL, PREVIEW_URL } from "./e2e/support/serverUrls";

const [width, height] = (process.env.SCREENSHOT_VIEWPORT ?? "390x844").split("x").map(Number);

// Workers inherit the variable, so each run has one directory and concurrent runs do not collide.
process.env.TEST_RUN_ID ??= String(process.pid);

const SERVERS: PlaywrightTestConfig["webServer"] = [
	{
		name: "preview",
		command: `npm run export -w dev && npm run serve -w dev -- --port ${new URL(PREVIEW_URL).port}`,
		url: PREVIEW_URL,
		env: EXPO_ENVIRONMENT,
		timeout: 600_000,
	},
	{
		name: "server",
		command: "npm run start:e2e --prefix server",
		url: `${API_URL}/health`,
		env: { PORT: new URL(API_URL).port },
	},
];

export default defineConfig({
	outputDir: path.join("test-results", process.env.TEST_RUN_ID),
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	workers: process.env.PREVIEW_URL ? 1 : 2,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	webServer: process.env.PREVIEW_URL ? undefined : SERVERS,
	use: {
		baseURL: PREVIEW_URL,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: "en-GB",
		permissions: ["camera", "clipboard-read", "clipboard-write"],
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
		launchOptions: chromiumLaunchOptions,
	},
	projects: [
		{ name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
		...(["light", "dark"] as const).map((colorScheme) => ({
			name: `screenshots-${colorScheme}`,
			testDir: "e2e/screenshots",
			testMatch: "*.screens.ts",
			use: { colorScheme, viewport: { width, height }, deviceScaleFactor: 2 },
		})),
	],
});
