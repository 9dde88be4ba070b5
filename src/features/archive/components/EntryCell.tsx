import type { PropsWithChildren, ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { ScanImage } from "@/components/entries/ScanImage";
import { CheckIndicator } from "@/components/ui/indicators";
import { Touchable } from "@/components/ui/Touchable";
import type { EntrySummary } from "@/domain/archiveQuery";
import type { Box } from "@/domain/models";
import { useArchiveView } from "@/stores/appContext";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { BOARD_COLORS, RADII } from "@/theme/tokens";

interface EntryCellProps extends PropsWithChildren {
	entry: EntrySummary;
	/** Words to highlight on the thumbnail. */
	boxes?: readonly Box[];
	style: StyleProp<ViewStyle>;
	thumbnailStyle?: StyleProp<ViewStyle>;
	onOpen: (entryId: string) => void;
}

/**
 * A thumbnail followed by `children`, whose text is also its label. It opens the entry, or toggles
 * it in selection mode.
 */
export function EntryCell({
	entry,
	boxes,
	style,
	thumbnailStyle,
	onOpen,
	children,
}: EntryCellProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	// Undefined outside selection mode.
	const isSelected = useArchiveView((view) => view.selectedIds?.has(entry.id));
	const toggleSelection = useArchiveView((view) => view.toggleSelection);
	const isSelecting = isSelected !== undefined;

	return (
		<Touchable
			role={isSelecting ? "checkbox" : "button"}
			aria-checked={isSelected}
			haptic={isSelecting ? "selection" : "light"}
			onPress={() => (isSelecting ? toggleSelection(entry.id) : onOpen(entry.id))}
			onLongPress={() => toggleSelection(entry.id)}
			style={style}
		>
			<View style={thumbnailStyle}>
				<ScanImage entry={entry} boxes={boxes} />
				{isSelecting && (
					<View style={[StyleSheet.absoluteFill, styles.overlay, isSelected && styles.selected]}>
						<View style={styles.indicator}>
							<CheckIndicator isChecked={isSelected} shape="circle" />
						</View>
					</View>
				)}
			</View>
			{children}
		</Touchable>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	overlay: {
		alignItems: "flex-end",
		padding: 7,
		borderRadius: RADII.card,
		borderWidth: 2.5,
		borderColor: "transparent",
	},
	selected: { borderColor: colors.accent },
	indicator: { borderRadius: RADII.round, backgroundColor: BOARD_COLORS.surface },
}));
