import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useFloatingBarClearance } from "@/components/ui/FloatingBar";
import { TitleHeader } from "@/components/ui/TitleHeader";
import { SPACING } from "@/theme/tokens";
import { ArchiveNotices } from "./ArchiveNotices";

export function EmptyArchive({ onRestore }: { onRestore: () => void }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const paddingBottom = useFloatingBarClearance();
	return (
		<ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
			<TitleHeader title={t("archive.title")} subtitle={t("common.scanCount", { count: 0 })} />
			<ArchiveNotices />
			<EmptyState title={t("archive.emptyTitle")} message={t("archive.emptyMessage")}>
				<Button
					label={t("common.captureBoard")}
					icon={Camera}
					onPress={() => navigation.navigate("Capture")}
				/>
				<Button label={t("archive.restore")} variant="link" onPress={onRestore} />
			</EmptyState>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: 4, paddingHorizontal: SPACING.gutter },
});
