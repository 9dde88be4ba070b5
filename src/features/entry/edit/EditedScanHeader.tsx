import { useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { ScanImage } from "@/components/entries/ScanImage";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { Entry } from "@/domain/models";
import { formatDateTime } from "@/i18n/formatDate";
import { RADII } from "@/theme/tokens";

interface EditedScanHeaderProps {
	entry: Entry;
	isNewScan: boolean;
}

/** The thumbnail, which opens full screen so that the text can be checked against the board. */
export function EditedScanHeader({ entry, isNewScan }: EditedScanHeaderProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	useAnnouncement(isNewScan ? `${t("entry.savedTitle")}. ${t("entry.savedMessage")}` : null);

	function openViewer(): void {
		Keyboard.dismiss();
		navigation.navigate("ImageViewer", { entryId: entry.id });
	}

	return (
		<View style={styles.header}>
			<Touchable aria-label={t("entry.viewFullScreen")} onPress={openViewer}>
				<ScanImage entry={entry} style={styles.thumbnail} />
			</Touchable>
			<View style={styles.texts}>
				<View style={styles.titleLine}>
					{isNewScan && <Icon icon={CircleCheck} size={18} color="success" />}
					<Text variant="bodyStrong" style={styles.title}>
						{isNewScan ? t("entry.savedTitle") : formatDateTime(entry.createdAt)}
					</Text>
				</View>
				<Text variant="caption" color="textSecondary">
					{t(isNewScan ? "entry.savedMessage" : "entry.compareHint")}
				</Text>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 14 },
	thumbnail: { width: 112, borderRadius: RADII.tile },
	texts: { flex: 1, gap: 3 },
	titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
	title: { flex: 1 },
});
