import {
	CANNED_SUMMARY,
	CANNED_TODOS,
	createJsonReply,
	type FakeAiServer,
	MALFORMED_REPLY,
	SERVER_ERROR_REPLY,
	STALLED_REPLY,
	startFakeAiServer,
} from "../../dev/fakeAiServer";
import { type AiClientOptions, createAiClient, isTransientError } from "./aiClient";

const BOARD = { ocrText: "call plumber", image: "/9j/" };
let server: FakeAiServer;

beforeEach(async () => {
	server = await startFakeAiServer();
});
afterEach(() => server.close());

function createClient(options: Partial<AiClientOptions> = {}) {
	return createAiClient({ apiUrl: server.url, isHttpAllowed: true, ...options });
}

function catchSummaryError(options?: Partial<AiClientOptions>) {
	return createClient(options)
		.createSummary(BOARD)
		.then(
			() => Promise.reject(new Error("Expected createSummary to reject")),
			(error: unknown) => error,
		);
}

it("returns the summary", async () => {
	expect(await createClient().createSummary(BOARD)).toEqual({ summary: CANNED_SUMMARY });
});

it("returns the to-dos", async () => {
	expect(await createClient().extractTodos(BOARD)).toEqual({ todos: CANNED_TODOS });
});

it("sends no header that could identify the user", async () => {
	await createClient().createSummary(BOARD);

	expect(Object.keys(server.requests[0].headers).sort()).toEqual([
		"accept",
		"accept-encoding",
		"connection",
		"content-length",
		"content-type",
		"host",
		"user-agent",
	]);
});

it("sends nothing over HTTP outside development", async () => {
	await expect(createClient({ isHttpAllowed: false }).createSummary(BOARD)).rejects.toThrow(
		"apiUrl",
	);
	expect(server.requests).toEqual([]);
});

it("fails permanently when no address is configured", async () => {
	expect(isTransientError(await catchSummaryError({ apiUrl: "" }))).toBe(false);
});

it("ends a stalled request at the timeout, as a transient error", async () => {
	server.queueReplies(STALLED_REPLY);

	expect(isTransientError(await catchSummaryError({ timeoutMs: 200 }))).toBe(true);
});

it("treats a 500 as transient", async () => {
	server.queueReplies(SERVER_ERROR_REPLY);

	expect(isTransientError(await catchSummaryError())).toBe(true);
});

it.each([
	["a 429", { status: 429 }],
	["malformed JSON", MALFORMED_REPLY],
	["JSON of another shape", createJsonReply({ summary: 7 })],
	["an empty body", { body: "" }],
])("treats %s as a permanent error", async (_name, reply) => {
	server.queueReplies(reply);

	expect(isTransientError(await catchSummaryError())).toBe(false);
});
