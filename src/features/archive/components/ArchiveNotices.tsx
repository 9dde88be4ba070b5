import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { BackupReminder } from "@/components/backup/BackupReminder";
import { DraftNotice } from "@/components/drafts/DraftNotice";
import { useArchiveView } from "@/stores/appContext";

export function ArchiveNotices({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
	const isSelecting = useArchiveView((view) => view.selectedIds !== null);
	if (isSelecting) return null;
	return (
		<View style={[styles.notices, style]}>
			{/* The gap after this empty view separates the notices from the chips only when there are any. */}
			<View />
			<DraftNotice />
			<BackupReminder />
		</View>
	);
}

const styles = StyleSheet.create({ notices: { gap: 8 } });
