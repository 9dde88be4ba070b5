import type { ReactElement } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useTransitionStyle } from "@/theme/motion";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII } from "@/theme/tokens";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const ANNOUNCEMENT_STEP_PERCENT = 25;

interface ProgressBarProps {
	/** What is happening, such as "Page 3 of 12". */
	label: string;
	/** 0 to 1. */
	fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	const transitionStyle = useTransitionStyle("width");
	const percent = Math.round(fraction * 100);
	useAnnouncement(`${percent - (percent % ANNOUNCEMENT_STEP_PERCENT)}%`);

	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			style={styles.container}
		>
			<View style={styles.labels}>
				<Text variant="bodyStrong" style={styles.label}>
					{label}
				</Text>
				<Text variant="monoLarge" color="textSecondary">{`${percent}%`}</Text>
			</View>
			<View style={styles.track}>
				<Animated.View style={[styles.fill, transitionStyle, { width: `${percent}%` }]} />
			</View>
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	container: { gap: 10 },
	labels: { flexDirection: "row", alignItems: "center", gap: 8 },
	label: { flex: 1 },
	track: { borderRadius: RADII.round, backgroundColor: colors.surfaceSecondary },
	fill: { height: 8, borderRadius: RADII.round, backgroundColor: colors.accent },
}));
