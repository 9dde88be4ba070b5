import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getContainScale } from "@/domain/geometry/fitSize";
import type { CameraHandle } from "@/platform/camera";
import { useAdapters } from "@/stores/appContext";
import { RADII, SPACING } from "@/theme/tokens";
import type { PhotoIntake } from "../hooks/usePhotoIntake";
import { CaptureControls } from "./CaptureControls";
import { GuideFrame } from "./GuideFrame";
import { MeasuredArea } from "./MeasuredArea";

const SENSOR_SHAPE = { width: 3, height: 4 };

interface LiveCameraProps {
	intake: PhotoIntake;
	notice: ReactNode;
	onError: () => void;
}

export function LiveCamera({ intake, notice, onError }: LiveCameraProps): ReactElement {
	const { Preview } = useAdapters().camera;
	const cameraRef = useRef<CameraHandle>(null);
	const [isReady, setIsReady] = useState(false);
	const [isTorchOn, setIsTorchOn] = useState(false);

	function handleShutter(): void {
		if (cameraRef.current) intake.takePhoto(cameraRef.current);
	}

	return (
		<>
			<MeasuredArea>
				{(areaSize) => {
					const scale = getContainScale(SENSOR_SHAPE, areaSize);
					const size = { width: SENSOR_SHAPE.width * scale, height: SENSOR_SHAPE.height * scale };
					const isInset = size.width < areaSize.width - 1;
					return (
						<>
							<View style={[size, isInset && styles.insetViewfinder]}>
								<Preview
									ref={cameraRef}
									isTorchOn={isTorchOn}
									onReady={() => setIsReady(true)}
									onError={onError}
								/>
								<GuideFrame {...size} />
							</View>
							<View style={styles.notice}>{notice}</View>
						</>
					);
				}}
			</MeasuredArea>
			<CaptureControls
				isCameraReady={isReady}
				isBusy={intake.isBusy}
				isTorchOn={isTorchOn}
				onImport={intake.importPhoto}
				onShutter={handleShutter}
				onToggleTorch={() => setIsTorchOn(!isTorchOn)}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	insetViewfinder: { overflow: "hidden", borderRadius: RADII.card },
	notice: { position: "absolute", top: SPACING.section, left: 0, right: 0 },
});
