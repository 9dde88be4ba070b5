import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TagBadge } from "@/components/labels/TagBadge";
import { HighlightedText } from "@/components/ui/HighlightedText";
import type { SearchResult } from "@/domain/archiveQuery";
import { formatShortDate } from "@/i18n/formatDate";
import { SPACING } from "@/theme/tokens";
import { EntryByline } from "./EntryByline";
import { EntryCell } from "./EntryCell";

interface ResultRowProps {
	result: SearchResult;
	onOpen: (entryId: string) => void;
}

export function ResultRow({ result, onOpen }: ResultRowProps): ReactElement {
	const { entry, snippet, matchedTagNames } = result;
	const hasMatchedTags = matchedTagNames.length > 0;
	const tagNames = hasMatchedTags ? matchedTagNames.slice(0, 2) : entry.tagNames.slice(0, 1);
	return (
		<EntryCell
			entry={entry}
			boxes={result.boxes}
			style={styles.row}
			thumbnailStyle={styles.thumbnail}
			onOpen={onOpen}
		>
			<View style={styles.texts}>
				<HighlightedText
					variant="rowStrong"
					text={entry.title}
					ranges={result.titleRanges}
					numberOfLines={2}
				/>
				{snippet.text !== "" && (
					<HighlightedText variant="small" color="textSecondary" numberOfLines={2} {...snippet} />
				)}
				<View style={styles.labels}>
					<EntryByline
						category={entry.category}
						isCategoryHighlighted={result.isCategoryMatched}
						date={formatShortDate(entry.createdAt)}
					/>
					{tagNames.map((name) => (
						<TagBadge key={name} name={name} isHighlighted={hasMatchedTags} />
					))}
				</View>
			</View>
		</EntryCell>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "flex-start",
		gap: 14,
		paddingHorizontal: SPACING.gutter,
		paddingBottom: SPACING.gutter,
	},
	thumbnail: { width: "35%", maxWidth: 180 },
	texts: { flex: 1, gap: 3, paddingTop: 2 },
	labels: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 6,
		rowGap: 4,
		marginTop: 3,
	},
});
