import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { CAMERA_COLORS, RADII, SIZES } from "@/theme/tokens";

/** A line of text that stays readable over any picture. Its child is an icon. */
export function StatusPill({
	label,
	children,
}: PropsWithChildren<{ label: string }>): ReactElement {
	return (
		<View style={styles.pill}>
			{children}
			<Text variant="smallStrong" style={styles.label}>
				{label}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	pill: {
		minHeight: SIZES.chip,
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingHorizontal: 14,
		borderRadius: RADII.round,
		backgroundColor: CAMERA_COLORS.pill,
	},
	label: { flexShrink: 1, textAlign: "center" },
});
