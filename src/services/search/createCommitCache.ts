import type { Database } from "@/database/database";

export type CommitCache<Value> = (key: string, load: () => Promise<Value>) => Promise<Value>;

/** Keeps the last loaded value until the next commit, or until another `key` is requested. */
export function createCommitCache<Value>(database: Database): CommitCache<Value> {
	let slot: { key: string; value?: Value } | null = null;
	database.subscribeToCommits(() => {
		slot = null;
	});

	return async (key, load) => {
		if (slot?.key !== key) slot = { key };
		// A commit during `load` detaches this slot, so its stale value is never read again.
		const requestedSlot = slot;
		requestedSlot.value ??= await load();
		return requestedSlot.value;
	};
}
