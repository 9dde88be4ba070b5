import type { ServiceContext } from "../serviceContext";

export interface RecognitionService {
	/** Starts working through the pending entries in the background. */
	processPendingEntries(): void;
	/** Sets the entry to pending and lets the result overwrite edited text. Ask the user first. */
	rescanText(entryId: string): Promise<void>;
	/** Resolves when the queue is empty. */
	waitUntilIdle(): Promise<void>;
}

export function createRecognitionService(_context: ServiceContext): RecognitionService {
	return {
		processPendingEntries: () => {},
		rescanText: async () => {},
		waitUntilIdle: async () => {},
	};
}
