import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/tokens";
import { Text } from "./Text";

interface TitleHeaderProps extends PropsWithChildren {
	title: string;
	subtitle: string;
}

/** The large title of a tab, for use inside the screen's gutters. Its children are its buttons. */
export function TitleHeader({ title, subtitle, children }: TitleHeaderProps): ReactElement {
	return (
		<View style={styles.header}>
			<View style={styles.titles}>
				<Text role="heading" variant="screenTitle">
					{title}
				</Text>
				<Text variant="label" color="textSecondary" style={styles.subtitle}>
					{subtitle}
				</Text>
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingTop: 14,
		paddingLeft: SPACING.titleGutter - SPACING.gutter,
	},
	titles: { flex: 1, gap: 3 },
	subtitle: { minHeight: 15 },
});
