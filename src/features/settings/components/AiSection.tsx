import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SwitchIndicator } from "@/components/ui/indicators";
import { useConfirmation } from "@/components/ui/OverlayProvider";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useSettings } from "@/stores/appContext";

export function AiSection(): ReactElement {
	const { t } = useTranslation();
	const requestConfirmation = useConfirmation();
	const isAiEnabled = useSettings((settings) => settings.isAiEnabled);
	const updateSettings = useSettings((settings) => settings.updateSettings);

	async function toggleAi(): Promise<void> {
		if (isAiEnabled) return updateSettings({ isAiEnabled: false });
		const hasConsent = await requestConfirmation({
			title: t("ai.turnOnTitle"),
			message: t("ai.privacyNote"),
			confirmLabel: t("ai.turnOn"),
			cancelLabel: t("ai.notNow"),
		});
		updateSettings({ isAiEnabled: hasConsent });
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
		</Section>
	);
}

const styles = StyleSheet.create({ note: { paddingVertical: 12 } });
