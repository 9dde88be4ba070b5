import type { CameraPermission } from "../camera";

/** The fields of Expo's `PermissionResponse` that decide what the app may do next. */
interface PermissionState {
	granted: boolean;
	canAskAgain: boolean;
}

/** iOS never prompts again after one denial; Android stops after two. */
export function mapCameraPermission({ granted, canAskAgain }: PermissionState): CameraPermission {
	if (granted) return "granted";
	return canAskAgain ? "promptable" : "denied";
}
