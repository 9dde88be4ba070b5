import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { Card } from "./Card";

export function Divider(): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return <View style={styles.divider} />;
}

/** A card that puts a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return (
		<Card style={styles.group}>
			{Children.map(Children.toArray(children), (row, index) => (
				<>
					{index > 0 && <Divider />}
					{row}
				</>
			))}
		</Card>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	group: { paddingVertical: 0 },
	divider: { height: 1, backgroundColor: colors.border },
}));
