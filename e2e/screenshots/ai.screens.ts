import { CANNED_SUMMARY, createJsonReply, MALFORMED_REPLY } from "../../dev/fakeAiServer";
import { getButton, openEntry, test } from "../support/entryPage";

test("AI panel", async ({ page, openPreview, captureState, fakeAiServer }) => {
	async function capturePanel(name: string, visibleText: string) {
		await page.getByText(visibleText).waitFor();
		await getButton(page, "Extract to-dos").evaluate((button) => button.scrollIntoView());
		await captureState(name);
	}

	await openPreview({ boardCount: 2, apiUrl: fakeAiServer.url });
	await openEntry(page, "Buy milk");
	await getButton(page, "Summarise").click();
	await captureState("ai-off");

	const sendReply = fakeAiServer.queueDelayedReply();
	await getButton(page, "Turn on").click();
	await capturePanel("ai-working", "Summarising…");
	sendReply();
	await capturePanel("ai-summary", CANNED_SUMMARY);

	fakeAiServer.queueReplies(
		createJsonReply({ todos: [] }),
		MALFORMED_REPLY,
		createJsonReply({ todos: ["Buy milk", "Call plumber", "Pay rent"] }),
	);
	await getButton(page, "Extract to-dos").click();
	await capturePanel("ai-none-found", "No to-dos found");
	await getButton(page, "Extract to-dos").click();
	await capturePanel("ai-failed", "Couldn't process, try again");
	await getButton(page, "Try again").click();
	await page.getByRole("checkbox", { name: "Buy milk" }).click();
	await capturePanel("ai-todos", "1 of 3 done");

	await page.context().setOffline(true);
	await getButton(page, "Summarise").click();
	await capturePanel("ai-offline", "Needs a connection");
	await getButton(page, "Extract to-dos").click();
	await captureState("ai-replace-todos");
	await getButton(page, "Cancel").click();
	await getButton(page, "Edit or delete Call plumber").click();
	await captureState("ai-edit-todo");
});
