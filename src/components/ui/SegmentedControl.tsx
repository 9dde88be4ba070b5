import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionStyle } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES } from "@/theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
	label: string;
	options: readonly { value: Value; label: string }[];
	value: Value;
	onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
	label,
	options,
	value,
	onChange,
}: SegmentedControlProps<Value>): ReactElement {
	const styles = useThemedStyles(themedStyles);
	const transitionStyle = useTransitionStyle("left");
	const segmentPercent = 100 / options.length;
	const selectedIndex = options.findIndex((option) => option.value === value);

	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			<View style={styles.segments}>
				<Animated.View
					style={[
						styles.thumb,
						transitionStyle,
						{ width: `${segmentPercent}%`, left: `${selectedIndex * segmentPercent}%` },
					]}
				/>
				{options.map((option) => (
					<Touchable
						key={option.value}
						role="radio"
						aria-label={option.label}
						aria-checked={option.value === value}
						haptic="selection"
						onPress={() => onChange(option.value)}
						style={styles.segment}
					>
						<Text
							variant="smallStrong"
							color={option.value === value ? "textPrimary" : "textSecondary"}
							numberOfLines={1}
							adjustsFontSizeToFit
						>
							{option.label}
						</Text>
					</Touchable>
				))}
			</View>
		</View>
	);
}

const TRACK_INSET = 4;

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	track: {
		paddingHorizontal: TRACK_INSET,
		borderRadius: RADII.control,
		backgroundColor: colors.surfaceSecondary,
	},
	segments: { flexDirection: "row" },
	thumb: {
		position: "absolute",
		top: TRACK_INSET,
		bottom: TRACK_INSET,
		borderRadius: RADII.control - TRACK_INSET,
		backgroundColor: colors.surface,
		boxShadow: shadows.control,
	},
	segment: {
		flex: 1,
		minHeight: SIZES.iconButton,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 4,
	},
}));
