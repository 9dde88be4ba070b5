import ImageIcon from "lucide-react-native/icons/image";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Spinner } from "@/components/ui/Spinner";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { createThemedStyles, useThemedStyles } from "@/theme/themeContext";
import { CAMERA_COLORS, RADII, SPACING } from "@/theme/tokens";

interface SideControlProps extends Omit<TouchableProps, "children"> {
	icon: IconComponent;
	label: string;
}

function SideControl({ icon, label, ...props }: SideControlProps): ReactElement {
	const styles = useThemedStyles(themedStyles);
	const isOn = props["aria-checked"] === true;
	return (
		<Touchable {...props} aria-label={label} style={styles.sideControl}>
			<View style={[styles.disc, isOn && styles.litDisc]}>
				<Icon icon={icon} size={22} color={isOn ? "background" : "textPrimary"} />
			</View>
			<Text variant="cameraLabel" style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

interface CaptureControlsProps {
	isCameraReady: boolean;
	isBusy: boolean;
	isTorchOn: boolean;
	onImport: () => void;
	onShutter: () => void;
	onToggleTorch: () => void;
}

export function CaptureControls({
	isCameraReady,
	isBusy,
	isTorchOn,
	onImport,
	onShutter,
	onToggleTorch,
}: CaptureControlsProps): ReactElement {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.controls}>
			<SideControl icon={ImageIcon} label={t("capture.importPhoto")} onPress={onImport} />
			<Touchable
				aria-label={t("capture.takePhoto")}
				aria-busy={isBusy}
				disabled={!isCameraReady}
				haptic="medium"
				onPress={onShutter}
				style={styles.shutterRing}
			>
				<View style={styles.shutter}>{isBusy && <Spinner color="background" />}</View>
			</Touchable>
			<SideControl
				icon={Zap}
				label={t("capture.torch")}
				role="switch"
				aria-checked={isTorchOn}
				disabled={!isCameraReady}
				haptic="selection"
				onPress={onToggleTorch}
			/>
		</View>
	);
}

const SHUTTER_SIZE = 78;
const DISC_SIZE = 52;

const themedStyles = createThemedStyles(({ colors }) => {
	const circle = {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.round,
	} as const;
	return {
		controls: {
			width: "100%",
			maxWidth: 440,
			alignSelf: "center",
			flexDirection: "row",
			alignItems: "flex-start",
			gap: 8,
			paddingTop: SPACING.section,
			paddingBottom: SPACING.gutter,
			paddingHorizontal: 8,
		},
		sideControl: {
			flex: 1,
			alignItems: "center",
			gap: 7,
			marginTop: (SHUTTER_SIZE - DISC_SIZE) / 2,
		},
		disc: { ...circle, width: DISC_SIZE, height: DISC_SIZE, backgroundColor: colors.surface },
		litDisc: { backgroundColor: CAMERA_COLORS.foreground },
		label: { textAlign: "center" },
		shutterRing: {
			width: SHUTTER_SIZE,
			height: SHUTTER_SIZE,
			padding: 4,
			borderRadius: RADII.round,
			borderWidth: 2.5,
			borderColor: CAMERA_COLORS.foreground,
		},
		shutter: { ...circle, flex: 1, backgroundColor: CAMERA_COLORS.foreground },
	};
});
