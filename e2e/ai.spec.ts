import { CANNED_SUMMARY, MALFORMED_REPLY, STALLED_REPLY } from "../dev/fakeAiServer";
import { chooseMenuItem, enableAi, getButton, openEntry, test } from "./support/entryPage";
import { expect } from "./support/fixtures";

test("acceptance check 8: the real server extracts two unticked to-dos", async ({
	page,
	openPreview,
}) => {
	await openPreview({ boardCount: 2, configureAdapters: enableAi });
	await openEntry(page, "Buy milk");
	await getButton(page, "Edit").click();
	await page.getByRole("textbox", { name: "Recognised text" }).fill("call plumber / pay rent");
	await getButton(page, "Save").click();

	await getButton(page, "Extract to-dos").click();

	await expect(page.getByRole("checkbox", { checked: false })).toHaveText([
		/call plumber/i,
		/pay rent/i,
	]);
});

test("acceptance check 9: offline, Summarise needs a connection and stores nothing", async ({
	page,
	openPreview,
	fakeAiServer,
}) => {
	await openPreview({ boardCount: 2, apiUrl: fakeAiServer.url, configureAdapters: enableAi });
	await openEntry(page, "Buy milk");
	await page.context().setOffline(true);

	await getButton(page, "Summarise").click();

	await expect(page.getByText("Needs a connection")).toBeVisible();
	await page.context().setOffline(false);
	await page.reload();
	await openEntry(page, "Buy milk");
	await expect(page.getByRole("heading", { name: "Summary" })).toHaveCount(0);
	expect(fakeAiServer.requests).toEqual([]);
});

test("nothing is sent until the user has seen the privacy note and turned AI on", async ({
	page,
	openPreview,
	fakeAiServer,
}) => {
	await openPreview({ boardCount: 2, apiUrl: fakeAiServer.url });
	await openEntry(page, "Buy milk");

	await getButton(page, "Extract to-dos").click();
	await expect(page.getByText("are not kept, and are not used for training.")).toBeVisible();
	await getButton(page, "Not now").click();
	await getButton(page, "Summarise").click();
	await getButton(page, "Turn on").click();

	await expect(page.getByText(CANNED_SUMMARY)).toBeVisible();
	expect(fakeAiServer.requests.map(({ path }) => path)).toEqual(["/ai/summary"]);
});

test.describe("with AI on", () => {
	test.beforeEach(async ({ page, openPreview, fakeAiServer }) => {
		await openPreview({ boardCount: 2, apiUrl: fakeAiServer.url, configureAdapters: enableAi });
		await openEntry(page, "Sprint plan");
	});

	test("a malformed reply shows a failure and keeps the previous summary", async ({
		page,
		fakeAiServer,
	}) => {
		fakeAiServer.queueReplies(MALFORMED_REPLY);

		await getButton(page, "Summarise").click();

		await expect(page.getByText("Couldn't process, try again")).toBeVisible();
		await expect(page.getByText("The sprint has two goals")).toBeVisible();
	});

	test("a request is retried after 30 seconds without a reply", async ({ page, fakeAiServer }) => {
		await page.clock.install();
		fakeAiServer.queueReplies(STALLED_REPLY);
		await Promise.all([fakeAiServer.waitForRequest(), getButton(page, "Summarise").click()]);

		await page.clock.fastForward(30_000);

		await expect(page.getByText(CANNED_SUMMARY)).toBeVisible();
	});

	test("a request goes on after the user leaves the entry", async ({ page, fakeAiServer }) => {
		const sendReply = fakeAiServer.queueDelayedReply();
		await getButton(page, "Summarise").click();

		await getButton(page, "Back").click();
		await openEntry(page, "Sprint plan");
		await expect(page.getByText("Summarising…")).toBeVisible();
		sendReply();

		await expect(page.getByText(CANNED_SUMMARY)).toBeVisible();
	});

	test("deleting the entry during a request leaves the archive working", async ({
		page,
		fakeAiServer,
	}) => {
		const sendReply = fakeAiServer.queueDelayedReply();
		await getButton(page, "Summarise").click();
		await chooseMenuItem(page, "Delete");
		await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();
		await expect(page.getByText("Scan deleted")).toBeVisible();

		const response = page.waitForResponse(/\/ai\/summary$/);
		sendReply();
		await response;

		await openEntry(page, "Buy milk");
		await expect(page.getByText(CANNED_SUMMARY)).toHaveCount(0);
	});

	test("ticked to-dos are replaced only after confirmation", async ({ page, fakeAiServer }) => {
		await page.getByRole("checkbox", { name: "Fix login" }).click();
		await page.getByText("1 of 3 done").waitFor();

		await getButton(page, "Extract to-dos").click();
		await getButton(page, "Cancel").click();
		await getButton(page, "Extract to-dos").click();
		await getButton(page, "Replace").click();

		await expect(page.getByRole("checkbox")).toHaveText(["call plumber", "pay rent"]);
		expect(fakeAiServer.requests).toHaveLength(1);
	});

	test("closing an edited to-do asks before discarding it", async ({ page }) => {
		await getButton(page, "Edit or delete Ship export").click();
		await page.getByRole("textbox", { name: "To-do" }).fill("Ship PDF export");

		await getButton(page, "Close").click();

		await expect(page.getByRole("alertdialog")).toContainText("Discard your changes?");
	});

	test("Copy gives the to-dos as they were ticked, edited and deleted", async ({ page }) => {
		await page.getByRole("checkbox", { name: "Fix login" }).click();
		await getButton(page, "Edit or delete Ship export").click();
		await page.getByRole("textbox", { name: "To-do" }).fill("Ship PDF export");
		await getButton(page, "Save").click();
		await getButton(page, "Edit or delete Prepare Friday's demo").click();
		await getButton(page, "Delete").click();
		await page.getByText("1 of 2 done").waitFor();

		await getButton(page, "Copy to-dos").click();

		await expect
			.poll(() => page.evaluate(() => navigator.clipboard.readText()))
			.toBe("- [x] Fix login\n- [ ] Ship PDF export");
	});
});
