import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import type { BoardRequest } from "@/api/aiClient";

export interface FakeReply {
	/** 200 by default. */
	status?: number;
	/** Sent as it is. By default, the canned JSON of the requested path. */
	body?: string;
	/** Delays the reply until this promise resolves. */
	delayUntil?: Promise<unknown>;
}

export const CANNED_SUMMARY = "A list of household errands: call the plumber and pay the rent.";
export const CANNED_TODOS = ["call plumber", "pay rent"];

export const SERVER_ERROR_REPLY: FakeReply = { status: 500, body: '{"code":"internal_error"}' };
export const MALFORMED_REPLY: FakeReply = { body: '{"summary": "cut o' };
export const STALLED_REPLY: FakeReply = { delayUntil: new Promise(() => {}) };

export function createJsonReply(value: unknown): FakeReply {
	return { body: JSON.stringify(value) };
}

export interface RecordedRequest {
	path: string;
	headers: IncomingHttpHeaders;
	body: BoardRequest;
}

export interface FakeAiServer {
	url: string;
	requests: RecordedRequest[];
	/** Each request takes one queued reply. With none queued, it gets the canned JSON. */
	queueReplies(...replies: FakeReply[]): void;
	/** Queues a canned reply that is sent once the returned function is called. */
	queueDelayedReply(): () => void;
	/** Resolves when the next request has been recorded. */
	waitForRequest(): Promise<unknown>;
	close(): Promise<void>;
}

/** The preview calls from another origin. */
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*", "Access-Control-Allow-Headers": "*" };

/** Listens on a free loopback port. */
export async function startFakeAiServer(): Promise<FakeAiServer> {
	const requests: RecordedRequest[] = [];
	const queuedReplies: FakeReply[] = [];

	const server = createServer(async (request, response) => {
		if (request.method === "OPTIONS") return void response.writeHead(204, CORS_HEADERS).end();
		const { url: path = "", headers } = request;
		requests.push({ path, headers, body: (await json(request)) as BoardRequest });
		const cannedValue =
			path === "/ai/todos" ? { todos: CANNED_TODOS } : { summary: CANNED_SUMMARY };
		const reply = { ...createJsonReply(cannedValue), ...queuedReplies.shift() };
		server.emit("requestRecorded");
		await reply.delayUntil;
		response.writeHead(reply.status ?? 200, {
			...CORS_HEADERS,
			"Content-Type": "application/json",
		});
		response.end(reply.body);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");

	return {
		url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
		requests,
		queueReplies: (...replies) => void queuedReplies.push(...replies),
		queueDelayedReply() {
			let sendReply = (): void => {};
			queuedReplies.push({
				delayUntil: new Promise<void>((resolve) => {
					sendReply = resolve;
				}),
			});
			return sendReply;
		},
		waitForRequest: () => once(server, "requestRecorded"),
		async close() {
			server.close().closeAllConnections();
			await once(server, "close");
		},
	};
}
