import type { ReactElement } from "react";
import { Text as NativeText } from "react-native";
import type { TextRange } from "@/domain/archiveQuery";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { Text, type TextProps } from "./Text";

interface HighlightedTextProps extends Omit<TextProps, "children"> {
	text: string;
	/** Sorted and not overlapping. */
	ranges: readonly TextRange[];
}

export function HighlightedText({ text, ranges, ...props }: HighlightedTextProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return (
		<Text {...props}>
			{ranges.flatMap(({ start, end }, index) => [
				text.slice(ranges[index - 1]?.end ?? 0, start),
				<NativeText key={start} style={styles.highlight} testID="text-highlight">
					{text.slice(start, end)}
				</NativeText>,
			])}
			{text.slice(ranges.at(-1)?.end ?? 0)}
		</Text>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	highlight: {
		backgroundColor: colors.searchHighlight,
		color: colors.textPrimary,
		borderRadius: 4,
	},
}));
