import {
	CommonActions,
	StackActions,
	type StaticScreenProps,
	useNavigation,
} from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/Button";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/components/ui/Screen";
import { useIsLargeText } from "@/components/ui/useIsLargeText";
import type { EntryDetail } from "@/domain/models";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { SPACING } from "@/theme/tokens";
import { EntryFallback } from "./EntryFallback";
import { EditedScanHeader } from "./edit/EditedScanHeader";
import { EntryFields } from "./edit/EntryFields";
import { useEntryForm } from "./edit/useEntryForm";
import { useFormExit } from "./edit/useFormExit";
import { useEntry } from "./useEntry";

/** Between the caret and the keyboard: the footer, and a row of tag suggestions or an error. */
const CARET_CLEARANCE = 160;

export function EntryEditScreen({
	route,
}: StaticScreenProps<{ entryId: string; isNewScan?: boolean }>): ReactElement {
	const { entryId, isNewScan = false } = route.params;
	const entry = useEntry(entryId);
	if (!entry) return <EntryFallback isLoading={entry === undefined} />;
	return <EntryEditor key={entry.id} entry={entry} isNewScan={isNewScan} />;
}

interface EntryEditorProps {
	entry: EntryDetail;
	isNewScan: boolean;
}

function EntryEditor({ entry, isNewScan }: EntryEditorProps): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const styles = useThemedStyles(themedStyles);
	const bottomInset = useSafeAreaInsets().bottom;
	const isLargeText = useIsLargeText();
	const form = useEntryForm(entry);
	const { isSaving, saveAndNavigate } = useFormExit(form);
	const openDetailAction = isNewScan
		? StackActions.replace("EntryDetail", { entryId: entry.id })
		: CommonActions.goBack();

	return (
		<Screen>
			<NavigationHeader title={t("entry.editTitle")} exit="close" onExit={navigation.goBack} />
			<KeyboardAwareScrollView bottomOffset={CARET_CLEARANCE} keyboardShouldPersistTaps="handled">
				<View style={[screenStyles.column, styles.fields]}>
					<EditedScanHeader entry={entry} isNewScan={isNewScan} />
					<EntryFields form={form} ocrStatus={entry.ocrStatus} />
				</View>
			</KeyboardAwareScrollView>
			<KeyboardStickyView offset={{ opened: bottomInset }}>
				<View style={[styles.footer, { paddingBottom: bottomInset }]}>
					<View style={[screenStyles.column, styles.actions]}>
						{isNewScan && (
							<Button
								label={t("entry.scanAnother")}
								variant="secondary"
								icon={isLargeText ? undefined : Camera}
								disabled={isSaving}
								onPress={() => saveAndNavigate(StackActions.replace("Capture"))}
								style={styles.action}
							/>
						)}
						<Button
							label={t("common.save")}
							isBusy={isSaving}
							onPress={() => saveAndNavigate(openDetailAction)}
							style={styles.action}
						/>
					</View>
				</View>
			</KeyboardStickyView>
		</Screen>
	);
}

const themedStyles = createThemedStyles(({ colors }) => ({
	fields: { paddingTop: 4, paddingBottom: SPACING.section },
	footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
	actions: { flexDirection: "row", gap: 10, paddingVertical: 10 },
	action: { flex: 1, paddingHorizontal: 8 },
}));
