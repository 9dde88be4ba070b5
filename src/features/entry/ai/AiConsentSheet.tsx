import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";

interface AiConsentSheetProps {
	onTurnOn: () => void;
	onClose: () => void;
}

export function AiConsentSheet({ onTurnOn, onClose }: AiConsentSheetProps): ReactElement {
	const { t } = useTranslation();
	return (
		<Sheet title={t("ai.turnOnTitle")} subtitle={t("ai.turnOnSubtitle")} onClose={onClose}>
			<Notice
				icon={ShieldCheck}
				iconColor="success"
				title={t("ai.privacyNote")}
				message={t("ai.turnOffHint")}
			/>
			<Button label={t("ai.turnOn")} onPress={onTurnOn} />
			<Button label={t("ai.notNow")} variant="secondary" onPress={onClose} />
		</Sheet>
	);
}
