import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { PropsWithChildren, ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { RADII, SIZES } from "@/theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface FieldFrameProps extends PropsWithChildren {
	isFocused: boolean;
	errorMessage?: string | null;
	style?: StyleProp<ViewStyle>;
}

/** The box around an input, with its error underneath. */
export function FieldFrame({
	isFocused,
	errorMessage,
	style,
	children,
}: FieldFrameProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	useAnnouncement(errorMessage);
	return (
		<View style={styles.field}>
			<View
				style={[styles.frame, isFocused && styles.focused, !!errorMessage && styles.invalid, style]}
			>
				{children}
			</View>
			{!!errorMessage && (
				<View role="alert" accessible style={styles.error}>
					<Icon icon={CircleAlert} size={15} color="danger" />
					<Text variant="caption" color="danger" style={styles.errorText}>
						{errorMessage}
					</Text>
				</View>
			)}
		</View>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	field: { gap: 8 },
	frame: {
		minHeight: SIZES.control,
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	focused: { borderColor: colors.accentText },
	invalid: { borderColor: colors.danger },
	error: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: 4 },
	errorText: { flex: 1 },
}));
