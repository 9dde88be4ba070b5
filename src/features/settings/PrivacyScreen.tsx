import Camera from "lucide-react-native/icons/camera";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MicOff from "lucide-react-native/icons/mic-off";
import ScanText from "lucide-react-native/icons/scan-text";
import Server from "lucide-react-native/icons/server";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { ArticleScreen } from "./components/ArticleScreen";

const SECTIONS = [
	{ label: "storedSection", topics: ["archive", "systemBackup", "recognition"] },
	{ label: "sentSection", topics: ["exports", "ai", "server"] },
	{ label: "accessSection", topics: ["camera", "otherAccess"] },
] as const;

const TOPIC_ICONS = {
	archive: Smartphone,
	systemBackup: CloudOff,
	recognition: ScanText,
	exports: Share,
	ai: Sparkles,
	server: Server,
	camera: Camera,
	otherAccess: MicOff,
};

export function PrivacyScreen(): ReactElement {
	const { t } = useTranslation();
	return (
		<ArticleScreen title={t("settings.privacy.title")} subtitle={t("settings.privacy.subtitle")}>
			<Notice
				icon={ShieldCheck}
				iconColor="success"
				title={t("settings.privacy.headline")}
				message={t("settings.privacy.summary")}
			/>
			{SECTIONS.map(({ label, topics }) => (
				<Section key={label} label={t(`settings.privacy.${label}`)}>
					<RowGroup>
						{topics.map((topic) => (
							<View key={topic} style={styles.topic}>
								<Row
									icon={TOPIC_ICONS[topic]}
									title={t(`settings.privacy.topics.${topic}.title`)}
								/>
								<Text color="textSecondary">{t(`settings.privacy.topics.${topic}.text`)}</Text>
							</View>
						))}
					</RowGroup>
				</Section>
			))}
		</ArticleScreen>
	);
}

const styles = StyleSheet.create({ topic: { paddingTop: 6, paddingBottom: 16 } });
