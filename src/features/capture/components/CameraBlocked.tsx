import CameraOff from "lucide-react-native/icons/camera-off";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import type { CameraBlock } from "../hooks/useCameraAccess";
import type { PhotoIntake } from "../hooks/usePhotoIntake";

interface CameraBlockedProps {
	block: CameraBlock;
	intake: PhotoIntake;
	onResolve: () => void;
}

export function CameraBlocked({ block, intake, onResolve }: CameraBlockedProps): ReactElement {
	const { t } = useTranslation();
	return (
		<ScrollView contentContainerStyle={styles.content}>
			<EmptyState
				icon={block === "promptable" ? undefined : CameraOff}
				title={t(`capture.blocked.${block}.title`)}
				message={t(`capture.blocked.${block}.message`)}
			>
				<Button label={t(`capture.blocked.${block}.action`)} onPress={onResolve} />
				<Button
					label={t("capture.importPhoto")}
					variant="secondary"
					icon={ImageIcon}
					isBusy={intake.isBusy}
					onPress={intake.importPhoto}
				/>
			</EmptyState>
		</ScrollView>
	);
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
