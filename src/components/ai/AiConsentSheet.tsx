import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSettings } from "@/stores/appContext";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Sheet } from "../ui/Sheet";

interface AiConsentSheetProps {
	/** Called after AI has been turned on. */
	onTurnOn?: () => void;
	onClose: () => void;
}

/** Shows the privacy note and offers to turn AI on. */
export function AiConsentSheet({ onTurnOn, onClose }: AiConsentSheetProps): ReactElement {
	const { t } = useTranslation();
	const updateSettings = useSettings((settings) => settings.updateSettings);

	function turnOnAi(): void {
		updateSettings({ isAiEnabled: true });
		onClose();
		onTurnOn?.();
	}

	return (
		<Sheet title={t("ai.turnOnTitle")} subtitle={t("ai.turnOnSubtitle")} onClose={onClose}>
			<Notice
				icon={ShieldCheck}
				iconColor="success"
				title={t("ai.privacyNote")}
				message={t("ai.turnOffHint")}
			/>
			<Button label={t("ai.turnOn")} onPress={turnOnAi} />
			<Button label={t("ai.notNow")} variant="secondary" onPress={onClose} />
		</Sheet>
	);
}
