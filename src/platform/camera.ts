import type { ComponentType, Ref } from "react";

/** "denied" means that only the system settings can grant it; otherwise the app may prompt. */
export type CameraPermission = "granted" | "promptable" | "denied";

export interface CameraHandle {
	/** Resolves to the URI of a temporary file. */
	takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
	ref: Ref<CameraHandle>;
	isTorchOn: boolean;
	onReady: () => void;
	onError: () => void;
}

export interface Camera {
	getPermission(): Promise<CameraPermission>;
	requestPermission(): Promise<CameraPermission>;
	/** Fills its parent, which must be 3:4: iOS crops photos to the preview. Unmounting stops the camera. */
	Preview: ComponentType<CameraPreviewProps>;
}
