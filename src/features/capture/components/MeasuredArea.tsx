import { type ReactElement, type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { Size } from "@/domain/geometry/quad";

interface MeasuredAreaProps {
	style?: StyleProp<ViewStyle>;
	children: (size: Size) => ReactNode;
}

/** Takes the free space, and centres children that depend on its size. */
export function MeasuredArea({ style, children }: MeasuredAreaProps): ReactElement {
	const [size, setSize] = useState<Size | null>(null);
	return (
		<View
			testID="measured-area"
			onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
			style={[styles.area, style]}
		>
			{size && size.height > 0 && children({ width: size.width, height: size.height })}
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
