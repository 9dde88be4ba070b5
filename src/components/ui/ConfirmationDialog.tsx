import * as AlertDialog from "@rn-primitives/alert-dialog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ColorSchemeContext } from "@/theme/themeContext";
import { type ColorScheme, RADII, SPACING, THEMES } from "@/theme/tokens";
import { Button } from "./Button";
import { Text } from "./Text";

export interface Confirmation {
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel?: string;
	isDestructive?: boolean;
}

interface ConfirmationDialogProps extends Confirmation {
	/** That of the screen that asked, which a portal would otherwise lose. */
	scheme: ColorScheme;
	onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
	title,
	message,
	confirmLabel,
	cancelLabel,
	isDestructive,
	scheme,
	onAnswer,
}: ConfirmationDialogProps): ReactElement {
	const { t } = useTranslation();
	const { colors, shadows } = THEMES[scheme];
	const { top, bottom } = useSafeAreaInsets();
	const paddingVertical = Math.max(top, bottom, SPACING.section);
	const dialogStyle = StyleSheet.flatten([
		styles.dialog,
		{ backgroundColor: colors.background, borderColor: colors.border, boxShadow: shadows.floating },
	]);

	return (
		<AlertDialog.Root open onOpenChange={() => onAnswer(false)}>
			<AlertDialog.Portal>
				<ColorSchemeContext value={scheme}>
					<View
						style={[
							StyleSheet.absoluteFill,
							styles.scrim,
							{ backgroundColor: colors.scrim, paddingVertical },
						]}
					>
						{/* If it were flattened, VoiceOver's escape gesture would not reach it. */}
						<AlertDialog.Content aria-modal collapsable={false} style={dialogStyle}>
							<ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
								<AlertDialog.Title asChild>
									<Text variant="heading" numberOfLines={4}>
										{title}
									</Text>
								</AlertDialog.Title>
								<AlertDialog.Description asChild>
									<Text color="textSecondary">{message}</Text>
								</AlertDialog.Description>
							</ScrollView>
							<View style={styles.actions}>
								<Button
									label={cancelLabel ?? t("common.cancel")}
									variant="secondary"
									onPress={() => onAnswer(false)}
									style={styles.action}
								/>
								<Button
									label={confirmLabel}
									variant={isDestructive ? "danger" : "primary"}
									onPress={() => onAnswer(true)}
									style={styles.action}
								/>
							</View>
						</AlertDialog.Content>
					</View>
				</ColorSchemeContext>
			</AlertDialog.Portal>
		</AlertDialog.Root>
	);
}

const styles = StyleSheet.create({
	scrim: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.section },
	dialog: {
		width: "100%",
		maxWidth: 400,
		maxHeight: "100%",
		padding: SPACING.section,
		borderRadius: RADII.sheet,
		borderWidth: 1,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	texts: { gap: 8 },
	actions: { flexDirection: "row", flexWrap: "wrap", gap: 10, marginTop: SPACING.section },
	action: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", minHeight: 50 },
});
