import { CameraView, Camera as ExpoCamera } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import type { Camera, CameraPreviewProps } from "../camera";
import { mapCameraPermission } from "./cameraPermission";

function ExpoCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps): ReactElement {
	const cameraView = useRef<CameraView>(null);

	useImperativeHandle(ref, () => ({
		async takePhoto() {
			// `exif` and `skipProcessing` stay off: either leaves Android's pixels unrotated.
			const photo = await cameraView.current?.takePictureAsync({ quality: 0.95 });
			if (!photo) throw new Error("takePictureAsync returned no photo");
			return photo.uri;
		},
	}));

	return (
		<CameraView
			ref={cameraView}
			style={StyleSheet.absoluteFill}
			facing="back"
			ratio="4:3"
			enableTorch={isTorchOn}
			onCameraReady={onReady}
			onMountError={onError}
		/>
	);
}

export const expoCamera: Camera = {
	getPermission: async () => mapCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
	requestPermission: async () =>
		mapCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
	Preview: ExpoCameraPreview,
};
