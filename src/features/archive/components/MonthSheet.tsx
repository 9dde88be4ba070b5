import { useQuery } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { getYear } from "date-fns/getYear";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsLargeText } from "@/components/ui/useIsLargeText";
import type { ArchiveMonth } from "@/domain/archiveQuery";
import { useArchiveView, useServices } from "@/stores/appContext";
import { ARCHIVE_KEY } from "@/stores/queryClient";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII } from "@/theme/tokens";

interface MonthSheetProps {
	/** The start of the month whose heading was tapped. */
	currentMonth?: number;
	onClose: () => void;
}

export function MonthSheet({ currentMonth, onClose }: MonthSheetProps): ReactElement | null {
	const { t } = useTranslation();
	const { browse } = useServices();
	const filter = useArchiveView((view) => view.filter);
	const setMonthCursor = useArchiveView((view) => view.setMonthCursor);
	const styles = useThemedStyles(themedStyles);
	const columnCount = useIsLargeText() ? 2 : 3;
	const { data: months } = useQuery({
		queryKey: [ARCHIVE_KEY, "months", filter],
		queryFn: () => browse.listMonths(filter),
		gcTime: 0,
	});
	if (!months) return null;
	const years = [...new Set(months.map(({ startsAt }) => getYear(startsAt)))];

	function jumpToMonth({ cursor }: ArchiveMonth): void {
		onClose();
		setMonthCursor(cursor);
	}

	function renderMonth(month: ArchiveMonth): ReactElement {
		const scanCount = t("common.scanCount", { count: month.entryCount });
		const isCurrent = month.startsAt === currentMonth;
		return (
			<View key={month.startsAt} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
				<Touchable
					aria-label={`${format(month.startsAt, "yyyy MMM")}, ${scanCount}`}
					onPress={() => jumpToMonth(month)}
					style={[styles.month, isCurrent && styles.currentMonth]}
				>
					<Text variant="rowStrong" color={isCurrent ? "accentText" : "textPrimary"}>
						{format(month.startsAt, "MMM")}
					</Text>
					<Text variant="caption" color="textSecondary">
						{scanCount}
					</Text>
				</Touchable>
			</View>
		);
	}

	return (
		<Sheet title={t("archive.jumpToMonth")} onClose={onClose}>
			{years.map((year) => (
				<Section key={year} label={String(year)}>
					<View style={styles.months}>
						{months.filter(({ startsAt }) => getYear(startsAt) === year).map(renderMonth)}
					</View>
				</Section>
			))}
		</Sheet>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	months: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
	cell: { padding: 4 },
	month: {
		flexGrow: 1,
		paddingVertical: 11,
		paddingHorizontal: 14,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	currentMonth: { borderColor: colors.accentText },
}));
