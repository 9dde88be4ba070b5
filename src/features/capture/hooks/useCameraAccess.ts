import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { CameraPermission } from "@/platform/camera";
import { useAdapters } from "@/stores/appContext";

export type CameraBlock = Exclude<CameraPermission, "granted"> | "unavailable";

interface CameraAccess {
	/** Undefined until the permission is known. */
	status: CameraBlock | "granted" | undefined;
	reportError(): void;
	/** Prompts, opens the system settings or restarts the camera, whichever `status` needs. */
	resolveBlock(): void;
}

export function useCameraAccess(): CameraAccess {
	const { camera, systemSettings } = useAdapters();
	const [hasFailed, setHasFailed] = useState(false);
	const { data: permission, refetch } = useQuery({
		queryKey: ["cameraPermission"],
		queryFn: () => camera.getPermission(),
		staleTime: 0,
	});
	const resolving = useMutation({
		async mutationFn() {
			if (permission === "promptable") await camera.requestPermission();
			if (permission === "denied") await systemSettings.openAppSettings();
			setHasFailed(false);
			await refetch();
		},
	});

	// The user may come back from the system settings with a new answer.
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") refetch();
		});
		return () => subscription.remove();
	}, [refetch]);

	return {
		status: hasFailed && permission === "granted" ? "unavailable" : permission,
		reportError: () => setHasFailed(true),
		resolveBlock: () => resolving.mutate(),
	};
}
