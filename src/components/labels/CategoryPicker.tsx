import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useCategories } from "@/stores/archiveQueries";
import { Chip } from "../ui/Chip";
import { Section } from "../ui/Section";
import { CategorySheet } from "./CategorySheet";

/** A longer list would push the fields below the picker out of view. */
const COLLAPSED_CATEGORY_COUNT = 6;

interface CategoryPickerProps {
	categoryId: string | null;
	onChange: (categoryId: string | null) => void;
}

/** A chip for each category and one that creates a category. Tapping the chosen chip clears it. */
export function CategoryPicker({ categoryId, onChange }: CategoryPickerProps): ReactElement {
	const { t } = useTranslation();
	const categories = useCategories() ?? [];
	const [isCreating, setIsCreating] = useState(false);
	const [isExpanded, setIsExpanded] = useState(false);
	// The chip that expands the list takes as much room as one category.
	const isCollapsed = !isExpanded && categories.length > COLLAPSED_CATEGORY_COUNT + 1;
	const visibleCategories = categories.filter(
		({ id }, index) => !isCollapsed || index < COLLAPSED_CATEGORY_COUNT || id === categoryId,
	);

	function startCreating(): void {
		Keyboard.dismiss();
		setIsCreating(true);
	}

	return (
		<Section label={t("labels.category")}>
			<View style={styles.chips}>
				{visibleCategories.map(({ id, name, colour }) => (
					<Chip
						key={id}
						role="radio"
						label={name}
						dotColor={colour}
						isSelected={id === categoryId}
						onPress={() => onChange(id === categoryId ? null : id)}
					/>
				))}
				{isCollapsed && (
					<Chip
						label={t("labels.moreCategories", {
							count: categories.length - visibleCategories.length,
						})}
						trailingIcon={ChevronDown}
						onPress={() => setIsExpanded(true)}
					/>
				)}
				<Chip
					label={t(categories.length > 0 ? "labels.newCategoryShort" : "labels.newCategory")}
					aria-label={t("labels.newCategory")}
					icon={Plus}
					isDashed
					onPress={startCreating}
				/>
			</View>
			{isCreating && (
				<CategorySheet onCreate={({ id }) => onChange(id)} onClose={() => setIsCreating(false)} />
			)}
		</Section>
	);
}

const styles = StyleSheet.create({
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -4 },
});
