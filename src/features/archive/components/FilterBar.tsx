import ChevronDown from "lucide-react-native/icons/chevron-down";
import Hash from "lucide-react-native/icons/hash";
import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type CategoryFilter, EMPTY_FILTER, isFilterActive } from "@/domain/archiveQuery";
import { useArchiveView } from "@/stores/appContext";
import { useCategories, useTags } from "@/stores/archiveQueries";
import { SPACING } from "@/theme/tokens";
import { TagFilterSheet } from "./TagFilterSheet";

interface CategoryOption {
	value: CategoryFilter;
	label: string;
	colour?: string;
}

const ALL_CATEGORIES = EMPTY_FILTER.category;

function getOptionKey(value: CategoryFilter): string {
	return value.kind === "category" ? value.categoryId : value.kind;
}

export function FilterBar(): ReactElement {
	const { t } = useTranslation();
	const filter = useArchiveView((view) => view.filter);
	const setFilter = useArchiveView((view) => view.setFilter);
	const categories = useCategories() ?? [];
	const tags = useTags() ?? [];
	const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);

	const options: CategoryOption[] = [
		{ value: ALL_CATEGORIES, label: t("archive.allCategories") },
		...categories.map(
			({ id, name, colour }): CategoryOption => ({
				value: { kind: "category", categoryId: id },
				label: name,
				colour,
			}),
		),
		{ value: { kind: "uncategorised" }, label: t("common.uncategorised") },
	];
	const selectedOption = options.find(
		({ value }) => getOptionKey(value) === getOptionKey(filter.category),
	);
	const activeNames = [
		...(selectedOption && filter.category.kind !== "all" ? [selectedOption.label] : []),
		...tags.filter(({ id }) => filter.tagIds.includes(id)).map(({ name }) => `#${name}`),
	];

	function openTagSheet(): void {
		Keyboard.dismiss();
		setIsTagSheetOpen(true);
	}

	function toggleCategory(option: CategoryOption): void {
		setFilter({ ...filter, category: option === selectedOption ? ALL_CATEGORIES : option.value });
	}

	return (
		<View>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.chips}
			>
				<Chip
					label={t("archive.tags")}
					icon={Hash}
					trailingIcon={ChevronDown}
					count={filter.tagIds.length || undefined}
					isSelected={filter.tagIds.length > 0}
					onPress={openTagSheet}
				/>
				{options.map((option) => (
					<Chip
						key={getOptionKey(option.value)}
						role="radio"
						label={option.label}
						dotColor={option.colour}
						isSelected={option === selectedOption}
						onPress={() => toggleCategory(option)}
					/>
				))}
			</ScrollView>
			{isFilterActive(filter) && (
				<View style={styles.summary}>
					<Icon icon={ListFilter} size={16} color="textSecondary" />
					<Text variant="smallStrong" numberOfLines={1} style={styles.names}>
						{activeNames.join(" · ")}
					</Text>
					<Button
						label={t("archive.clear")}
						aria-label={t("archive.clearFilters")}
						variant="link"
						onPress={() => setFilter(EMPTY_FILTER)}
					/>
				</View>
			)}
			{isTagSheetOpen && <TagFilterSheet onClose={() => setIsTagSheetOpen(false)} />}
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { gap: 8, paddingHorizontal: SPACING.gutter },
	summary: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		marginBottom: -4,
		paddingLeft: SPACING.titleGutter,
		paddingRight: SPACING.gutter,
	},
	names: { flex: 1 },
});
