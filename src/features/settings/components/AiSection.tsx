import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AiConsentSheet } from "@/components/ai/AiConsentSheet";
import { SwitchIndicator } from "@/components/ui/indicators";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/stores/appContext";

export function AiSection(): ReactElement {
	const { t } = useTranslation();
	const [isAskingConsent, setIsAskingConsent] = useState(false);
	const isAiEnabled = useSettings((settings) => settings.isAiEnabled);
	const updateSettings = useSettings((settings) => settings.updateSettings);

	function toggleAi(): void {
		if (isAiEnabled) updateSettings({ isAiEnabled: false });
		else setIsAskingConsent(true);
	}

	return (
		<Section label={t("settings.aiSection")}>
			<RowGroup>
				<Row
					role="switch"
					icon={Sparkles}
					title={t("settings.aiSwitch")}
					isChecked={isAiEnabled}
					trailing={<SwitchIndicator isOn={isAiEnabled} />}
					onPress={toggleAi}
				/>
				<Text variant="caption" color="textSecondary" style={styles.note}>
					{t("ai.privacyNote")}
				</Text>
			</RowGroup>
			{isAskingConsent && <AiConsentSheet onClose={() => setIsAskingConsent(false)} />}
		</Section>
	);
}

const styles = StyleSheet.create({ note: { paddingVertical: 12 } });
