import type { ServiceContext } from "../serviceContext";

export interface DraftService {
	recoverDrafts(): Promise<void>;
	/** Newest first. */
	listDrafts(): Promise<{ id: string; photoPath: string; createdAt: number }[]>;
	discardDraft(draftId: string): Promise<void>;
}

export function createDraftService(_context: ServiceContext): DraftService {
	return {
		recoverDrafts: async () => {},
		listDrafts: async () => [],
		discardDraft: async () => {},
	};
}
