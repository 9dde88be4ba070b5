import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ColorDot } from "@/components/ui/ColorDot";
import { Text } from "@/components/ui/Text";
import type { Category } from "@/domain/models";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";

interface EntryBylineProps {
	category: Category | null;
	isCategoryHighlighted?: boolean;
	date: string;
}

/** "● WORK · 10 JAN". A long category name is cut short; the date never is. */
export function EntryByline({
	category,
	isCategoryHighlighted,
	date,
}: EntryBylineProps): ReactElement {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.byline}>
			{category && <ColorDot color={category.colour} />}
			<Text
				variant="metadata"
				color={isCategoryHighlighted ? "textPrimary" : "textSecondary"}
				numberOfLines={1}
				style={[styles.category, isCategoryHighlighted && styles.highlighted]}
			>
				{category?.name ?? t("common.uncategorised")}
			</Text>
			<Text variant="metadata" color="textSecondary" style={styles.date}>{`· ${date}`}</Text>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	byline: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
	category: { flexShrink: 1 },
	date: { flexShrink: 0 },
	highlighted: { borderRadius: 4, backgroundColor: colors.searchHighlight },
}));
