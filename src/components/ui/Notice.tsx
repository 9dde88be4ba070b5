import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { ColorName } from "@/theme/tokens";
import { Card } from "./Card";
import { type IconComponent, IconTile } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** At the default text size. The actions wrap below rather than make the text narrower. */
const MIN_CONTENT_WIDTH = 170;

interface NoticeProps extends PropsWithChildren {
	icon?: IconComponent;
	iconColor?: ColorName;
	/** Replaces the icon tile, for a spinner or a thumbnail. */
	leading?: ReactNode;
	title: string;
	message?: string;
}

/** A status card that screen readers announce. Its children are its actions, which wrap below when narrow. */
export function Notice({
	icon,
	iconColor,
	leading,
	title,
	message,
	children,
}: NoticeProps): ReactElement {
	const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
	useAnnouncement(title);
	return (
		<Card role="status" style={styles.card}>
			<View style={[styles.content, { flexBasis }]}>
				{leading ?? (icon && <IconTile icon={icon} color={iconColor} />)}
				<View style={styles.texts}>
					<Text variant="bodyStrong">{title}</Text>
					{message !== undefined && (
						<Text variant="caption" color="textSecondary">
							{message}
						</Text>
					)}
				</View>
			</View>
			{children && <View style={styles.actions}>{children}</View>}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "flex-end",
		gap: 8,
		paddingVertical: 12,
		paddingHorizontal: 14,
	},
	content: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 12 },
	texts: { flex: 1, gap: 1 },
	actions: { flexDirection: "row", alignItems: "center", gap: 2 },
});
