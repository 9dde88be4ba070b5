import axios from "axios";
import { z } from "zod";
import type { DeviceAdapters } from "@/platform/deviceAdapters";
import type { components, paths } from "./generated/schema";

const REQUEST_TIMEOUT_MS = 30_000;

type Schemas = components["schemas"];
export type BoardRequest = Schemas["BoardRequest"];

const SUMMARY_SCHEMA: z.ZodType<Schemas["SummaryResponse"]> = z.object({ summary: z.string() });
const TODOS_SCHEMA: z.ZodType<Schemas["TodosResponse"]> = z.object({ todos: z.array(z.string()) });

export interface AiClientOptions extends Pick<DeviceAdapters, "apiUrl" | "isHttpAllowed"> {
	timeoutMs?: number;
}

/** Each call is one HTTP request. It rejects unless the reply is 2xx and has the documented shape. */
export interface AiClient {
	createSummary(board: BoardRequest): Promise<Schemas["SummaryResponse"]>;
	extractTodos(board: BoardRequest): Promise<Schemas["TodosResponse"]>;
}

/** True for a timeout, a network error or a 5xx. A repeat would get any other failure again. */
export function isTransientError(error: unknown): boolean {
	return axios.isAxiosError(error) && (!error.response || error.response.status >= 500);
}

export function createAiClient({
	apiUrl,
	isHttpAllowed,
	timeoutMs = REQUEST_TIMEOUT_MS,
}: AiClientOptions): AiClient {
	// React Native's XMLHttpRequest sends cookies unless told not to.
	const httpClient = axios.create({ baseURL: apiUrl, withCredentials: false });
	const allowedUrlPattern = isHttpAllowed ? /^https?:\/\//i : /^https:\/\//i;

	async function postBoard<Reply>(
		path: keyof paths,
		board: BoardRequest,
		replySchema: z.ZodType<Reply>,
	): Promise<Reply> {
		if (!allowedUrlPattern.test(apiUrl)) {
			throw new Error(`apiUrl "${apiUrl}" does not match ${allowedUrlPattern}`);
		}
		// On iOS axios's own `timeout` measures idle time only, so a slow reply would never end.
		const controller = new AbortController();
		const timer = setTimeout(() => controller.abort(), timeoutMs);
		try {
			const response = await httpClient.post(path, board, { signal: controller.signal });
			return replySchema.parse(response.data);
		} finally {
			clearTimeout(timer);
		}
	}

	return {
		createSummary: (board) => postBoard("/ai/summary", board, SUMMARY_SCHEMA),
		extractTodos: (board) => postBoard("/ai/todos", board, TODOS_SCHEMA),
	};
}
