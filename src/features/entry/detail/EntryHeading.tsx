import { StackActions, useNavigation } from "@react-navigation/native";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TagBadge } from "@/components/labels/TagBadge";
import { Chip } from "@/components/ui/Chip";
import { HighlightedText } from "@/components/ui/HighlightedText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ArchiveFilter, CategoryFilter } from "@/domain/archiveQuery";
import type { EntryDetail } from "@/domain/models";
import { findHighlightRanges } from "@/domain/search/findHighlightRanges";
import { formatDateTime } from "@/i18n/formatDate";
import { useArchiveView } from "@/stores/appContext";
import { SIZES, SPACING } from "@/theme/tokens";

interface EntryHeadingProps {
	entry: EntryDetail;
	searchText: string;
}

/** The title, the date, and the category and tags, each of which filters the archive. */
export function EntryHeading({ entry, searchText }: EntryHeadingProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const showGrid = useArchiveView((view) => view.showGrid);
	const { title, category, tags } = entry;
	const dateText = formatDateTime(entry.createdAt);
	const categoryName = category?.name ?? t("common.uncategorised");
	const categoryFilter: CategoryFilter = category
		? { kind: "category", categoryId: category.id }
		: { kind: "uncategorised" };

	function showFilteredArchive(filter: Partial<ArchiveFilter>): void {
		showGrid(filter);
		navigation.dispatch(StackActions.popTo("Tabs", { screen: "Archive" }));
	}

	return (
		<View style={styles.heading}>
			<HighlightedText
				role="heading"
				variant="heading"
				text={title}
				ranges={findHighlightRanges(title, searchText)}
			/>
			{dateText !== title && (
				<Text variant="label" color="textSecondary">
					{dateText}
				</Text>
			)}
			<View style={styles.labels}>
				<Chip
					label={categoryName}
					aria-label={t("entry.showCategory", { name: categoryName })}
					dotColor={category?.colour}
					icon={category ? undefined : Inbox}
					onPress={() => showFilteredArchive({ category: categoryFilter })}
				/>
				{tags.map(({ id, name }) => (
					<Touchable
						key={id}
						aria-label={t("entry.showTag", { name })}
						onPress={() => showFilteredArchive({ tagIds: [id] })}
						style={styles.tag}
					>
						<TagBadge
							name={name}
							size="large"
							isHighlighted={findHighlightRanges(`#${name}`, searchText).length > 0}
						/>
					</Touchable>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { gap: 4, marginVertical: -4, paddingHorizontal: SPACING.titleGutter - SPACING.gutter },
	labels: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 8,
		marginTop: 2,
	},
	tag: {
		maxWidth: "100%",
		minWidth: SIZES.touchTarget,
		minHeight: SIZES.touchTarget,
		paddingVertical: 3,
		flexDirection: "row",
		alignItems: "center",
	},
});
