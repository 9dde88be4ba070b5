import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useFloatingBarClearance } from "@/components/ui/FloatingBar";
import { Screen, screenStyles } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { useAdapters } from "@/stores/appContext";
import { AiSection } from "./components/AiSection";
import { AppSection } from "./components/AppSection";
import { BackupSection } from "./components/BackupSection";
import { DefaultLookSection } from "./components/DefaultLookSection";

export function SettingsScreen(): ReactElement {
	const { t } = useTranslation();
	const { appVersion } = useAdapters();
	const paddingBottom = useFloatingBarClearance();
	return (
		<Screen>
			<ScrollView contentContainerStyle={[screenStyles.column, { paddingBottom }]}>
				<TitleHeader title={t("common.tabs.Settings")} subtitle={t("settings.subtitle")} />
				<BackupSection />
				<DefaultLookSection />
				<AiSection />
				<AppSection />
				<Text variant="label" color="textSecondary" style={styles.version}>
					{t("settings.version", { version: appVersion })}
				</Text>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ version: { textAlign: "center" } });
