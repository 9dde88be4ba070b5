import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "@/components/ui/OverlayProvider";
import type { AiResultWithTodos } from "@/database/aiResultRepository";
import type { AiResultKind } from "@/domain/models";
import { useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { type AiRequest, useAiRequest } from "./useAiRequest";

interface AiPanelState {
	isLoading: boolean;
	results: Record<AiResultKind, AiResultWithTodos | undefined>;
	requests: Record<AiResultKind, AiRequest>;
	/** Asks first when the reply would replace to-dos that the user has changed. */
	confirmAndSend(kind: AiResultKind): Promise<void>;
}

export function useAiPanel(entryId: string): AiPanelState {
	const { t } = useTranslation();
	const { ai } = useServices();
	const requestConfirmation = useConfirmation();
	const requests = {
		summary: useAiRequest(entryId, "summary"),
		todos: useAiRequest(entryId, "todos"),
	};
	const { data: storedResults, isPending: isLoading } = useQuery({
		queryKey: [ARCHIVE_KEY, "aiResults", entryId],
		queryFn: () => ai.listResults(entryId),
	});
	const results = {
		summary: storedResults?.find(({ kind }) => kind === "summary"),
		todos: storedResults?.find(({ kind }) => kind === "todos"),
	};

	async function confirmAndSend(kind: AiResultKind): Promise<void> {
		const result = results[kind];
		if (result?.edited && result.todos.length > 0) {
			const isConfirmed = await requestConfirmation({
				title: t("ai.replaceTodosTitle"),
				message: t("ai.replaceTodosMessage"),
				confirmLabel: t("ai.replace"),
				isDestructive: true,
			});
			if (!isConfirmed) return;
		}
		requests[kind].send();
	}

	return { isLoading, results, requests, confirmAndSend };
}
