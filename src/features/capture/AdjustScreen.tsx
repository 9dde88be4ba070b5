import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import ImageOff from "lucide-react-native/icons/image-off";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { screenStyles } from "@/components/ui/Screen";
import { isWholePhoto } from "@/domain/geometry/cropCorners";
import { CAMERA_COLORS } from "@/theme/tokens";
import { AdjustNotice } from "./components/AdjustNotice";
import { CropEditor } from "./components/CropEditor";
import { CropToolbar } from "./components/CropToolbar";
import { DarkScreen } from "./components/DarkScreen";
import { EnhanceModePicker } from "./components/EnhanceModePicker";
import { MeasuredArea } from "./components/MeasuredArea";
import { useDraftEditor } from "./hooks/useDraftEditor";
import { useDraftSaving } from "./hooks/useDraftSaving";
import { createStageLayout } from "./stageGeometry";

export function AdjustScreen({ route }: StaticScreenProps<{ draftId: string }>): ReactElement {
	return (
		<DarkScreen>
			<AdjustContent key={route.params.draftId} draftId={route.params.draftId} />
		</DarkScreen>
	);
}

function AdjustContent({ draftId }: { draftId: string }): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const editor = useDraftEditor(draftId);
	const { photoUri, photoSize, preview, crop, adjustments, changeAdjustments } = editor;
	// A photo that failed to open stays a draft, since the failure may pass.
	const { isSaving, saveError, saveScan } = useDraftSaving(draftId, !editor.hasFailed);
	const retakePhoto = (): void => navigation.dispatch(StackActions.popTo("Capture"));

	if (editor.hasFailed) {
		return (
			<>
				<NavigationHeader title={t("capture.adjust.title")} onExit={navigation.goBack} />
				<ScrollView contentContainerStyle={screenStyles.scrollContent}>
					<EmptyState
						icon={ImageOff}
						title={t("capture.adjust.openFailedTitle")}
						message={t("capture.adjust.openFailedMessage")}
					>
						<Button label={t("common.tryAgain")} onPress={editor.retryLoading} />
						<Button label={t("capture.adjust.retake")} variant="secondary" onPress={retakePhoto} />
					</EmptyState>
				</ScrollView>
			</>
		);
	}

	return (
		<View style={[screenStyles.root, isSaving && styles.locked]}>
			<NavigationHeader title={t("capture.adjust.title")} onExit={navigation.goBack}>
				<IconButton
					icon={RotateCw}
					label={t("capture.adjust.rotate")}
					onPress={() => changeAdjustments({ quarterTurns: crop.quarterTurns + 1 })}
				/>
			</NavigationHeader>
			<MeasuredArea style={styles.stage}>
				{(stageSize) =>
					photoUri && (
						<CropEditor
							photoUri={photoUri}
							crop={crop}
							layout={createStageLayout(stageSize, photoSize)}
							isEditable={photoSize !== undefined}
							onChange={(corners) => changeAdjustments({ corners })}
						/>
					)
				}
			</MeasuredArea>
			<ScrollView
				style={styles.panel}
				contentContainerStyle={[screenStyles.column, styles.controls]}
			>
				<AdjustNotice
					saveError={saveError}
					problem={preview?.problem ?? null}
					onRetake={retakePhoto}
				/>
				<CropToolbar
					status={editor.detectionStatus}
					isWholePhoto={isWholePhoto(crop.corners)}
					onToggleWholePhoto={editor.toggleWholePhoto}
				/>
				<EnhanceModePicker
					selectedMode={adjustments.enhanceMode}
					preview={preview}
					onSelect={(enhanceMode) => changeAdjustments({ enhanceMode })}
				/>
			</ScrollView>
			<View style={screenStyles.column}>
				<Button
					label={t(isSaving ? "capture.adjust.saving" : "common.save")}
					isBusy={isSaving}
					onPress={() => saveScan(adjustments)}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	locked: { pointerEvents: "none" },
	stage: { backgroundColor: CAMERA_COLORS.background },
	/** With large text or a notice on a small phone, it scrolls rather than hide the photo. */
	panel: { flexGrow: 0, maxHeight: "40%", marginBottom: 10 },
	controls: { gap: 10, paddingTop: 12, paddingBottom: 2 },
});
