import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionStyle } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII } from "@/theme/tokens";
import { Icon } from "./Icon";

// These only draw a state. The row or card around them is the control.

interface CheckIndicatorProps {
	isChecked: boolean;
	shape?: "square" | "circle";
}

export function CheckIndicator({ isChecked, shape = "square" }: CheckIndicatorProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={[styles.box, shape === "circle" && styles.circle, isChecked && styles.filled]}>
			{isChecked && <Icon icon={Check} size={14} color="onAccent" strokeWidth={2.75} />}
		</View>
	);
}

const KNOB_TRAVEL = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
	const styles = useThemedStyles(themedStyles);
	const transitionStyle = useTransitionStyle("transform");
	return (
		<View style={[styles.track, isOn && styles.filled]}>
			<Animated.View
				style={[
					styles.knob,
					transitionStyle,
					{ transform: [{ translateX: isOn ? KNOB_TRAVEL : 0 }] },
				]}
			/>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors, shadows }) => ({
	box: {
		width: 22,
		height: 22,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 7,
		borderWidth: 1.5,
		borderColor: colors.borderStrong,
	},
	circle: { borderRadius: RADII.round },
	filled: { backgroundColor: colors.accent, borderColor: colors.accent },
	track: { width: 50, padding: 3, borderRadius: RADII.round, backgroundColor: colors.borderStrong },
	knob: {
		width: 24,
		height: 24,
		borderRadius: RADII.round,
		backgroundColor: colors.onAccent,
		boxShadow: shadows.control,
	},
}));
