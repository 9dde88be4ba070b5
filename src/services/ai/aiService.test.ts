import type { AiResultKind, Entry } from "@/domain/models";
import { decodeImage, getImageSize, withDisposal } from "@/imaging/skiaImages";
import { addAiResults, createBackupBytes, restoreBytes } from "@/test/backupFixtures";
import { openTestArchive, type TestArchive } from "@/test/testArchive";
import {
	CANNED_SUMMARY,
	CANNED_TODOS,
	createJsonReply,
	type FakeAiServer,
	MALFORMED_REPLY,
	SERVER_ERROR_REPLY,
	startFakeAiServer,
} from "../../../dev/fakeAiServer";
import { OfflineError } from "./aiService";

let server: FakeAiServer;
let archive: TestArchive;
let entry: Entry;

beforeEach(async () => {
	server = await startFakeAiServer();
	archive = await openTestArchive();
	archive.adapters.apiUrl = server.url;
	entry = await archive.addEntry({ ocrText: "call plumber\npay rent" });
});
afterEach(() => server.close());

const requestResult = (kind: AiResultKind, isAiEnabled = () => true) =>
	archive.services.ai.requestResult(entry.id, kind, isAiEnabled);
const listResults = () => archive.services.ai.listResults(entry.id);

async function requestTodos(texts: string[] = CANNED_TODOS) {
	server.queueReplies(createJsonReply({ todos: texts }));
	await requestResult("todos");
	return (await listResults())[0].todos;
}

describe("a request", () => {
	it("carries only the text and the image", async () => {
		await requestResult("summary");

		expect(server.requests[0].body).toEqual({
			ocrText: "call plumber\npay rent",
			image: expect.stringMatching(/^\/9j\//),
		});
	});

	it("carries the image at a long edge of 1,200 px", async () => {
		entry = await archive.addEntry({ width: 1600, height: 2400 });

		await requestResult("summary");

		const bytes = new Uint8Array(Buffer.from(server.requests[0].body.image, "base64"));
		const size = withDisposal((track) =>
			getImageSize(track(decodeImage(archive.adapters.graphics, bytes))),
		);
		expect(size).toEqual({ width: 800, height: 1200 });
	});

	it("is not sent while AI is off", async () => {
		await requestResult("summary", () => false);

		expect(server.requests).toEqual([]);
	});

	it("is not sent while offline", async () => {
		archive.adapters.network.isOffline = async () => true;

		await expect(requestResult("summary")).rejects.toThrow(OfflineError);
		expect(server.requests).toEqual([]);
	});

	it("is reported as offline when the connection is lost before the retry", async () => {
		server.queueReplies(SERVER_ERROR_REPLY);
		archive.adapters.network.isOffline = async () => server.requests.length > 0;

		await expect(requestResult("summary")).rejects.toThrow(OfflineError);
	});

	it("succeeds on the retry after a 500", async () => {
		server.queueReplies(SERVER_ERROR_REPLY);

		await requestResult("summary");

		expect(await listResults()).toMatchObject([{ summaryText: CANNED_SUMMARY }]);
	});

	it("is retried only once", async () => {
		server.queueReplies(SERVER_ERROR_REPLY, SERVER_ERROR_REPLY);

		await expect(requestResult("summary")).rejects.toThrow("500");
		expect(server.requests).toHaveLength(2);
	});

	it("is not retried after AI was turned off", async () => {
		server.queueReplies(SERVER_ERROR_REPLY);

		await requestResult("summary", () => server.requests.length === 0);

		expect(server.requests).toHaveLength(1);
	});

	it("stores nothing when its entry is deleted before the reply", async () => {
		const sendReply = server.queueDelayedReply();
		const request = requestResult("todos");
		await server.waitForRequest();

		await archive.services.entries.deleteEntries([entry.id]);
		sendReply();
		await request;

		expect(await listResults()).toEqual([]);
	});

	it("keeps ticked to-dos that a restore stored before the reply", async () => {
		await addAiResults(archive, entry.id, "Errands.", [{ text: "buy milk", done: true }]);
		const backupBytes = await createBackupBytes(archive);
		const expected = await listResults();
		await archive.services.ai.deleteTodo(expected[1].todos[0].id);
		const sendReply = server.queueDelayedReply();
		const request = requestResult("todos");
		await server.waitForRequest();

		await restoreBytes(archive, backupBytes);
		sendReply();
		await request;

		expect(await listResults()).toEqual(expected);
	});

	it.each([
		["a malformed reply", MALFORMED_REPLY],
		["a blank summary", createJsonReply({ summary: " \n" })],
		["a refusal", { status: 422 }],
	])("keeps the previous result after %s", async (_name, reply) => {
		await requestResult("summary");
		const previousResults = await listResults();
		server.queueReplies(reply);

		await expect(requestResult("summary")).rejects.toThrow();
		expect(await listResults()).toEqual(previousResults);
	});
});

describe("a result", () => {
	it("replaces only the previous one of its kind", async () => {
		await requestResult("summary");
		await requestResult("todos");
		server.queueReplies(createJsonReply({ todos: ["buy milk"] }));

		await requestResult("todos");

		expect(await listResults()).toMatchObject([
			{ summaryText: CANNED_SUMMARY },
			{ todos: [{ text: "buy milk", done: false }] },
		]);
	});

	it("keeps the first 50 to-dos in order", async () => {
		const texts = Array.from({ length: 60 }, (_, index) => `task ${index}`);

		expect((await requestTodos(texts)).map(({ text }) => text)).toEqual(texts.slice(0, 50));
	});

	it("cuts a to-do to 200 characters", async () => {
		expect(await requestTodos(["😀".repeat(201)])).toMatchObject([{ text: "😀".repeat(200) }]);
	});

	it("drops blank to-dos", async () => {
		expect(await requestTodos([" ", "\u0000", "pay rent"])).toMatchObject([{ text: "pay rent" }]);
	});

	it("records that no to-dos were found", async () => {
		expect(await requestTodos([])).toEqual([]);
	});
});

describe("a to-do", () => {
	it("is ticked, which marks its result as edited", async () => {
		const [todo] = await requestTodos();

		await archive.services.ai.toggleTodo(todo.id);

		expect(await listResults()).toMatchObject([
			{ edited: true, todos: [{ done: true }, { done: false }] },
		]);
	});

	it("is renamed, which marks its result as edited", async () => {
		const [todo] = await requestTodos(["call plumber"]);

		await archive.services.ai.renameTodo(todo.id, " call  electrician ");

		expect(await listResults()).toMatchObject([
			{ edited: true, todos: [{ text: "call electrician" }] },
		]);
	});

	it("is deleted, which marks its result as edited", async () => {
		const [todo] = await requestTodos();

		await archive.services.ai.deleteTodo(todo.id);

		expect(await listResults()).toMatchObject([{ edited: true, todos: [{ text: "pay rent" }] }]);
	});

	it("cannot be renamed to blank text", async () => {
		const [todo] = await requestTodos();

		await expect(archive.services.ai.renameTodo(todo.id, " ")).rejects.toMatchObject({
			code: "todoEmpty",
		});
	});
});
