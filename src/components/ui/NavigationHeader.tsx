import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "@/theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

interface NavigationHeaderProps extends PropsWithChildren {
	title?: string;
	/** "close" is for a screen that is a task rather than a step deeper. */
	exit?: "back" | "close";
	onExit: () => void;
}

/** The top bar of a pushed screen. Its children are the buttons at its end. */
export function NavigationHeader({
	title,
	exit = "back",
	onExit,
	children,
}: NavigationHeaderProps): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={styles.header}>
			<IconButton
				icon={exit === "back" ? ArrowLeft : X}
				label={t(`common.${exit}`)}
				onPress={onExit}
			/>
			<View style={styles.titleArea}>
				{title !== undefined && (
					<Text role="heading" variant="subheading" numberOfLines={1}>
						{title}
					</Text>
				)}
			</View>
			<View style={styles.actions}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		paddingTop: 10,
		paddingBottom: 12,
		paddingHorizontal: SPACING.gutter,
	},
	titleArea: { flex: 1, alignItems: "center" },
	actions: { minWidth: SIZES.iconButton, flexDirection: "row", justifyContent: "flex-end", gap: 8 },
});
