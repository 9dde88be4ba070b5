import { type ReactElement, useEffect, useImperativeHandle, useState } from "react";
import type { Camera, CameraPermission, CameraPreviewProps } from "@/platform/camera";
import { drawDeskPhoto } from "../samples/drawDeskPhoto";

let photoUriPromise: Promise<string> | undefined;

function getPhotoUri(): Promise<string> {
	photoUriPromise ??= drawDeskPhoto().then(URL.createObjectURL);
	return photoUriPromise;
}

function DeskPreview({ ref, isTorchOn, onReady }: CameraPreviewProps): ReactElement {
	const [photoUri, setPhotoUri] = useState<string>();
	useImperativeHandle(ref, () => ({ takePhoto: getPhotoUri }));
	useEffect(() => {
		getPhotoUri().then(setPhotoUri);
	}, []);

	const filter = isTorchOn ? "brightness(1.2)" : "none";
	return (
		<img
			alt=""
			src={photoUri}
			onLoad={onReady}
			style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover", filter }}
		/>
	);
}

/** Shows and photographs one drawn board on a desk. */
export function createDeskCamera(permission: CameraPermission): Camera {
	return {
		getPermission: async () => permission,
		requestPermission: async () => permission,
		Preview: DeskPreview,
	};
}
