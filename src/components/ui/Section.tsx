import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

interface SectionProps extends PropsWithChildren {
	label: string;
	/** A counter or a small button at the end of the label's line. */
	accessory?: ReactNode;
}

const LABEL_LINE_HEIGHT = 15;

export function Section({ label, accessory, children }: SectionProps): ReactElement {
	return (
		<View style={styles.section}>
			<View style={styles.header}>
				<Text role="heading" variant="label" color="textSecondary" style={styles.label}>
					{label}
				</Text>
				{accessory && <View style={styles.accessory}>{accessory}</View>}
			</View>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: 10 },
	header: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 4, zIndex: 1 },
	label: { flex: 1 },
	// A 44 pt button overflows the line instead of pushing the content down.
	accessory: {
		minHeight: 44,
		marginVertical: (LABEL_LINE_HEIGHT - 44) / 2,
		justifyContent: "center",
	},
});
