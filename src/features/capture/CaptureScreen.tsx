import { type StaticScreenProps, useIsFocused, useNavigation } from "@react-navigation/native";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { Notice } from "@/components/ui/Notice";
import { screenStyles } from "@/components/ui/Screen";
import { UnreadablePhotoError } from "@/services/scans/draftService";
import { CAMERA_COLORS } from "@/theme/tokens";
import { CameraBlocked } from "./components/CameraBlocked";
import { DarkScreen } from "./components/DarkScreen";
import { LiveCamera } from "./components/LiveCamera";
import { useCameraAccess } from "./hooks/useCameraAccess";
import { usePhotoIntake } from "./hooks/usePhotoIntake";

function IntakeFailure({ error }: { error: Error }): ReactElement {
	const { t } = useTranslation();
	const kind = error instanceof UnreadablePhotoError ? "unreadable" : "captureFailed";
	return (
		<View style={screenStyles.column}>
			<Notice
				icon={ImageOff}
				iconColor="danger"
				title={t(`capture.${kind}Title`)}
				message={t(`capture.${kind}Message`)}
			/>
		</View>
	);
}

export function CaptureScreen(_props: StaticScreenProps<undefined>): ReactElement {
	const { t } = useTranslation();
	const navigation = useNavigation();
	// The camera and its torch stop while Adjust covers this screen.
	const isFocused = useIsFocused();
	const { status, reportError, resolveBlock } = useCameraAccess();
	const intake = usePhotoIntake();
	const notice = intake.error && <IntakeFailure error={intake.error} />;

	return (
		<DarkScreen style={styles.screen}>
			<NavigationHeader title={t("capture.title")} exit="close" onExit={navigation.goBack} />
			{status === "granted" && isFocused && (
				<LiveCamera intake={intake} notice={notice} onError={reportError} />
			)}
			{status !== "granted" && status !== undefined && (
				<>
					{notice}
					<CameraBlocked block={status} intake={intake} onResolve={resolveBlock} />
				</>
			)}
		</DarkScreen>
	);
}

const styles = StyleSheet.create({ screen: { backgroundColor: CAMERA_COLORS.background } });
