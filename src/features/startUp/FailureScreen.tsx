import DatabaseZap from "lucide-react-native/icons/database-zap";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, screenStyles } from "@/components/ui/Screen";

interface FailureScreenProps {
	kind: "cannotOpen" | "unexpected";
	onRetry: () => void;
}

export function FailureScreen({ kind, onRetry }: FailureScreenProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Screen>
			<ScrollView contentContainerStyle={screenStyles.scrollContent}>
				<EmptyState
					icon={kind === "cannotOpen" ? DatabaseZap : TriangleAlert}
					title={t(`startUp.${kind}Title`)}
					message={t(`startUp.${kind}Message`)}
				>
					<Button label={t("common.tryAgain")} onPress={onRetry} />
				</EmptyState>
			</ScrollView>
		</Screen>
	);
}
