import { useMutation, useMutationState } from "@tanstack/react-query";
import type { AiResultKind } from "@/domain/models";
import { useServices, useSettingsStore } from "@/stores/appContext";

export interface AiRequest {
	isPending: boolean;
	error: Error | null;
	send(): void;
}

/** A request outlives the screen, so returning to the entry shows its progress or failure. */
export function useAiRequest(entryId: string, kind: AiResultKind): AiRequest {
	const { ai } = useServices();
	const settingsStore = useSettingsStore();
	const mutationKey = ["aiRequest", entryId, kind];
	const { mutate } = useMutation({
		mutationKey,
		mutationFn: () => ai.requestResult(entryId, kind, () => settingsStore.getState().isAiEnabled),
		meta: { showsOwnError: true },
	});
	const latestState = useMutationState({ filters: { mutationKey } }).at(-1);
	return {
		isPending: latestState?.status === "pending",
		error: latestState?.error ?? null,
		send: mutate,
	};
}
