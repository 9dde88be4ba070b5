import { expect, test } from "../support/fixtures";

/** Runs in the page. After start-up, each read of the entries runs `window.interceptRead` instead. */
function interceptEntryReads(adapters) {
	const { openSqlConnection } = adapters;
	adapters.openSqlConnection = async () => {
		const connection = await openSqlConnection();
		const query = (sql, parameters) =>
			sql.includes("thumb_path") && !sql.includes("'pending'")
				? window.interceptRead()
				: connection.query(sql, parameters);
		return { ...connection, query };
	};
}

test("splash", async ({ openPreview, captureState }) => {
	await openPreview({
		scenario: "empty",
		configureAdapters: (adapters) => {
			adapters.openSqlConnection = () => new Promise(() => {});
		},
	});
	await captureState("start-up-splash");
});

test("database cannot open", async ({ page, openPreview, captureState }) => {
	await openPreview({
		scenario: "empty",
		configureAdapters: (adapters) => {
			adapters.openSqlConnection = () => Promise.reject(new Error("SQLITE_CANTOPEN"));
		},
	});
	await expect(page.getByText("Couldn't open your archive")).toBeVisible();
	await captureState("start-up-cannot-open");
});

test("archive loading", async ({ page, openPreview, captureState }) => {
	await page.addInitScript("window.interceptRead = () => new Promise(() => {})");
	await openPreview({ boardCount: 1, configureAdapters: interceptEntryReads });
	await expect(page.getByRole("progressbar")).toBeVisible();
	await captureState("archive-loading");
});

test("unexpected error", async ({ page, openPreview, captureState, expectedErrors }) => {
	expectedErrors.push(/SQLITE_IOERR/);
	await page.addInitScript(
		"window.interceptRead = () => Promise.reject(new Error('SQLITE_IOERR'))",
	);
	await openPreview({ boardCount: 1, configureAdapters: interceptEntryReads });
	await expect(page.getByText("Something went wrong")).toBeVisible();
	await captureState("start-up-unexpected-error");
});
