import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { THUMBNAIL_ASPECT_RATIO } from "@/components/entries/ScanImage";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES, SPACING } from "@/theme/tokens";
import { CARD_GAP } from "./EntryCard";

const ROW_COUNT = 3;

export function GridSkeleton({ columnCount }: { columnCount: number }): ReactElement {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const cardIndexes = Array.from({ length: columnCount * ROW_COUNT }, (_, index) => index);
	return (
		<View accessible role="progressbar" aria-label={t("common.loading")} style={styles.grid}>
			{cardIndexes.map((cardIndex) => (
				<View key={cardIndex} style={[styles.card, { width: `${100 / columnCount}%` }]}>
					<View style={styles.thumbnail} />
					<View style={[styles.line, { width: "70%" }]} />
					<View style={[styles.line, { width: "45%" }]} />
				</View>
			))}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	grid: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "flex-start",
		overflow: "hidden",
		paddingTop: SIZES.touchTarget,
		paddingHorizontal: SPACING.gutter - CARD_GAP / 2,
		opacity: 0.6,
	},
	card: { gap: 10, paddingHorizontal: CARD_GAP / 2, paddingBottom: 36 },
	thumbnail: {
		aspectRatio: THUMBNAIL_ASPECT_RATIO,
		borderRadius: RADII.card,
		backgroundColor: colors.border,
	},
	line: { height: 12, borderRadius: RADII.round, backgroundColor: colors.border },
}));
