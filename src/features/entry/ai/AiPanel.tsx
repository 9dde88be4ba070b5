import ListChecks from "lucide-react-native/icons/list-checks";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AiConsentSheet } from "@/components/ai/AiConsentSheet";
import { Button } from "@/components/ui/Button";
import { AI_RESULT_KINDS, type AiResultKind } from "@/domain/models";
import { useSettings } from "@/stores/appContext";
import { AiRequestNotice } from "./AiRequestNotice";
import { SummarySection } from "./SummarySection";
import { TodoSection } from "./TodoSection";
import { useAiPanel } from "./useAiPanel";

const ICON_BY_KIND = { summary: Sparkles, todos: ListChecks };

export function AiPanel({ entryId }: { entryId: string }): ReactElement | null {
	const { t } = useTranslation();
	const { isLoading, results, requests, confirmAndSend } = useAiPanel(entryId);
	const isAiEnabled = useSettings((settings) => settings.isAiEnabled);
	const [kindAwaitingConsent, setKindAwaitingConsent] = useState<AiResultKind | null>(null);
	const requestResult = isAiEnabled ? confirmAndSend : setKindAwaitingConsent;
	if (isLoading) return null;

	function hasSection(kind: AiResultKind): boolean {
		return results[kind] !== undefined || requests[kind].isPending || requests[kind].error !== null;
	}

	function renderNotice(kind: AiResultKind): ReactElement {
		return (
			<AiRequestNotice kind={kind} request={requests[kind]} onRetry={() => requestResult(kind)} />
		);
	}

	return (
		<>
			{hasSection("todos") && (
				<TodoSection result={results.todos} isReplacing={requests.todos.isPending}>
					{renderNotice("todos")}
				</TodoSection>
			)}
			{hasSection("summary") && (
				<SummarySection summaryText={results.summary?.summaryText ?? null}>
					{renderNotice("summary")}
				</SummarySection>
			)}
			<View style={styles.buttons}>
				{AI_RESULT_KINDS.map((kind) => (
					<Button
						key={kind}
						label={t(`ai.${kind}.request`)}
						variant="secondary"
						icon={ICON_BY_KIND[kind]}
						disabled={requests[kind].isPending}
						onPress={() => requestResult(kind)}
						style={styles.button}
					/>
				))}
			</View>
			{kindAwaitingConsent && (
				<AiConsentSheet
					onTurnOn={() => confirmAndSend(kindAwaitingConsent)}
					onClose={() => setKindAwaitingConsent(null)}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: -8 },
	button: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
});
