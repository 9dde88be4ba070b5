import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { TagBadge } from "@/components/labels/TagBadge";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { EntrySummary } from "@/domain/archiveQuery";
import { formatDay } from "@/i18n/formatDate";
import { EntryByline } from "./EntryByline";
import { EntryCell } from "./EntryCell";

export const CARD_GAP = 12;
const VISIBLE_TAG_COUNT = 2;

interface EntryCardProps {
	entry: EntrySummary;
	style?: StyleProp<ViewStyle>;
	onOpen: (entryId: string) => void;
}

export function EntryCard({ entry, style, onOpen }: EntryCardProps): ReactElement {
	const { t } = useTranslation();
	return (
		<EntryCell
			entry={entry}
			style={[styles.card, style]}
			thumbnailStyle={styles.thumbnail}
			onOpen={onOpen}
		>
			<Text variant="bodyStrong" numberOfLines={1}>
				{entry.title}
			</Text>
			<EntryByline category={entry.category} date={formatDay(entry.createdAt)} />
			<View style={styles.footer}>
				{entry.ocrStatus === "pending" ? (
					<>
						<Icon icon={ScanText} size={14} color="accentText" />
						<Text
							variant="captionStrong"
							color="accentText"
							numberOfLines={1}
							style={styles.status}
						>
							{t("common.recognising")}
						</Text>
					</>
				) : (
					entry.tagNames
						.slice(0, VISIBLE_TAG_COUNT)
						.map((name) => <TagBadge key={name} name={name} />)
				)}
			</View>
		</EntryCell>
	);
}

const styles = StyleSheet.create({
	card: { gap: 3, paddingHorizontal: CARD_GAP / 2, paddingTop: 2, paddingBottom: 14 },
	thumbnail: { marginBottom: 6 },
	status: { flexShrink: 1 },
	footer: { flexDirection: "row", alignItems: "center", gap: 4, marginTop: 2 },
});
