import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { StorageFullError } from "@/domain/errors";
import type { AiResultKind } from "@/domain/models";
import { OfflineError } from "@/services/ai/aiService";
import { ProgressNotice } from "../ProgressNotice";
import type { AiRequest } from "./useAiRequest";

interface AiRequestNoticeProps {
	kind: AiResultKind;
	request: AiRequest;
	onRetry: () => void;
}

export function AiRequestNotice({
	kind,
	request: { isPending, error },
	onRetry,
}: AiRequestNoticeProps): ReactElement | null {
	const { t } = useTranslation();
	if (isPending) {
		return <ProgressNotice title={t(`ai.${kind}.working`)} message={t("ai.workingMessage")} />;
	}
	if (!error) return null;

	const retryButton = <Button label={t("common.tryAgain")} variant="pill" onPress={onRetry} />;
	if (error instanceof OfflineError) {
		return (
			<Notice icon={WifiOff} title={t("ai.offlineTitle")} message={t("ai.offlineMessage")}>
				{retryButton}
			</Notice>
		);
	}
	return (
		<Notice
			icon={CircleAlert}
			iconColor="danger"
			title={t(error instanceof StorageFullError ? "common.notEnoughSpace" : "ai.failedTitle")}
			message={t("ai.failedMessage")}
		>
			{retryButton}
		</Notice>
	);
}
