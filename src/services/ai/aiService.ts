import type { ServiceContext } from "../serviceContext";

export type AiService = object;

export function createAiService(_context: ServiceContext): AiService {
	return {};
}
